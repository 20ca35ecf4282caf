import {ConflictError} from '../common/errors.js';
import {calculateLineTotal} from '../domain/pricing.js';
import type {Shop} from '../shops/shop.entity.js';
import type {LockedTitles} from '../stock/stock.service.js';
import type {ReservedLine} from './reservations.service.js';
import type {SaleLine} from './sale-line.entity.js';
import type {SaleLineInput} from './sales.schemas.js';

interface SaleLineContext {
  saleId: string;
  shop: Shop;
  titles: LockedTitles;
  /** A queued sale has already happened, so its prices and tax rates stand. */
  isQueued: boolean;
  /** The prices agreed in a reservation stand too. */
  reservedLines: ReservedLine[];
}

export function buildSaleLines(
  inputs: SaleLineInput[],
  {saleId, shop, titles, isQueued, reservedLines}: SaleLineContext,
): SaleLine[] {
  return inputs.map((input, lineIndex) => {
    const title = titles.getTitle(input.titleId);
    const isAgreedPrice = reservedLines.some(line => line.titleId === title.id && line.unitPrice === input.unitPrice);
    const listPrice = title.openPrice || isAgreedPrice ? input.unitPrice : title.priceMinor;
    if (!isQueued && input.unitPrice !== listPrice) {
      const message = `unitPrice ${input.unitPrice} differs from priceMinor ${listPrice} of Title ${title.id}`;
      throw new ConflictError('PRICE_CHANGED', message, {titleId: title.id, title: title.title, priceMinor: listPrice});
    }
    const chargedTaxRatePct = isQueued ? input.taxRatePct : undefined;
    return {
      ...input,
      id: crypto.randomUUID(),
      saleId,
      lineIndex,
      title: title.title,
      listPrice,
      unitCost: title.costMinor,
      taxRatePct: chargedTaxRatePct ?? title.taxRatePct ?? shop.taxRatePct,
      lineTotal: calculateLineTotal(input),
      returnedQty: 0,
    };
  });
}
