import type {EntityManager} from 'typeorm';
import type {ShopCounter} from './shop-counter.entity.js';

type CounterName = Exclude<keyof ShopCounter, 'shopId'>;

const COLUMN_NAMES: Record<CounterName, string> = {
  receiptNo: 'receipt_no',
  returnNo: 'return_no',
  purchaseOrderNo: 'purchase_order_no',
  supplierReturnNo: 'supplier_return_no',
  webOrderNo: 'web_order_no',
  changeVersion: 'change_version',
};

/** Returns the next number of a series. It locks the shop's counter row until commit: take every other lock first. */
export async function incrementCounter(manager: EntityManager, shopId: string, name: CounterName): Promise<number> {
  const column = COLUMN_NAMES[name];
  const [[{value}]] = await manager.query<[[{value: number}], number]>(
    `UPDATE shop_counter SET ${column} = ${column} + 1 WHERE shop_id = $1 RETURNING ${column} AS value`,
    [shopId],
  );
  return value;
}
