import {Any, type EntityManager, type FindOptionsWhere} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import {getRefundState} from '../domain/returns.js';
import {Payment} from '../payments/payment.entity.js';
import {Return} from './return.entity.js';
import type {ReturnDetail} from './returns.schemas.js';

function buildReturnDetail({sale, staff, approver, lines, ...fields}: Return, payments: Payment[]): ReturnDetail {
  return {
    ...fields,
    ...getRefundState(fields.total, payments),
    receiptNo: sale?.receiptNo ?? null,
    customerId: sale?.customerId ?? null,
    customerName: sale?.customer?.name ?? null,
    staffName: staff?.name ?? '',
    approverName: approver?.name ?? null,
    lines: lines.map(({saleLine: {title, taxRatePct}, ...line}) => ({...line, title, taxRatePct})),
    payments,
  };
}

/** Finds returns, newest first, as `returnSchema` describes them. */
export async function findReturns(manager: EntityManager, where: FindOptionsWhere<Return>): Promise<ReturnDetail[]> {
  const returns = await manager
    .createQueryBuilder(Return, 'saleReturn')
    .innerJoinAndSelect('saleReturn.lines', 'line')
    .innerJoin('line.saleLine', 'saleLine')
    .innerJoin('saleReturn.sale', 'sale')
    .leftJoin('sale.customer', 'customer')
    .innerJoin('saleReturn.staff', 'staff')
    .leftJoin('saleReturn.approver', 'approver')
    .addSelect(['saleLine.title', 'saleLine.taxRatePct', 'sale.receiptNo', 'sale.customerId'])
    .addSelect(['customer.name', 'staff.name', 'approver.name'])
    .where(where)
    .orderBy({'saleReturn.number': 'DESC', 'saleLine.lineIndex': 'ASC'})
    .getMany();
  if (returns.length === 0) return [];
  const payments = await manager.find(Payment, {
    where: {returnId: Any(returns.map(({id}) => id))},
    order: {sequenceNo: 'ASC'},
  });
  return returns.map(saleReturn =>
    buildReturnDetail(
      saleReturn,
      payments.filter(payment => payment.returnId === saleReturn.id),
    ),
  );
}

export async function loadReturn(manager: EntityManager, shopId: string, id: string): Promise<ReturnDetail> {
  const [saleReturn] = await findReturns(manager, {id, shopId});
  if (!saleReturn) throw new NotFoundError('Return', id);
  return saleReturn;
}
