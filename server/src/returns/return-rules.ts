import {ConflictError, NotFoundError} from '../common/errors.js';
import {calculateLineRefunds, getDefaultRestock, getReturnableQty} from '../domain/returns.js';
import type {Sale} from '../sales/sale.entity.js';
import type {ReturnLine} from './return-line.entity.js';
import type {CreateReturnBody} from './returns.schemas.js';

function assertReturnable(sale: Sale, inputs: CreateReturnBody['lines']): void {
  if (sale.status !== 'paid') {
    throw new ConflictError('SALE_NOT_RETURNABLE', `Sale ${sale.id} has status ${sale.status}, not paid`);
  }
  for (const {saleLineId, qty} of inputs) {
    const saleLine = sale.lines.find(line => line.id === saleLineId);
    if (!saleLine) throw new NotFoundError('SaleLine', saleLineId);
    const returnableQty = getReturnableQty(saleLine);
    if (qty > returnableQty) {
      const message = `qty ${qty} exceeds the returnable qty ${returnableQty} of SaleLine ${saleLineId}`;
      throw new ConflictError('RETURN_QTY_EXCEEDED', message, {title: saleLine.title, returnableQty});
    }
  }
}

/** Prices the requested lines. Throws if the sale is not paid or a quantity exceeds what is left. */
export function buildReturnLines(returnId: string, sale: Sale, {lines, reason}: CreateReturnBody): ReturnLine[] {
  assertReturnable(sale, lines);
  const inputsByLineId = new Map(lines.map(line => [line.saleLineId, line]));
  return calculateLineRefunds(sale.lines, line => inputsByLineId.get(line.id)?.qty ?? 0).map(refund => ({
    ...refund,
    returnId,
    saleLineId: refund.saleLine.id,
    restock: inputsByLineId.get(refund.saleLine.id)?.restock ?? getDefaultRestock(reason),
  }));
}
