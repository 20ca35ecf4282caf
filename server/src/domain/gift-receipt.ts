import type {Receipt} from './receipt.ts';

/** Returns `receipt` without prices, discounts or payments. Its barcode still finds the sale. */
export function convertToGiftReceipt(receipt: Receipt): Receipt {
  return {
    ...receipt,
    heading: receipt.heading.replace('Receipt', 'Gift receipt'),
    itemRows: receipt.itemRows.map(({label}) => ({label, amount: ''})),
    totalRow: null,
    detailRows: [],
  };
}
