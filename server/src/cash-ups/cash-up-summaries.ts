import {Any, type EntityManager} from 'typeorm';
import {sumBy} from '../domain/money.js';
import {CashMovement} from './cash-movement.entity.js';
import type {CashUp} from './cash-up.entity.js';
import type {CashUpSummary, TenderTotal} from './cash-ups.schemas.js';

export interface CashUpActivity {
  tenderTotals: (TenderTotal & {cashUpId: string})[];
  movements: CashMovement[];
}

export async function loadActivity(manager: EntityManager, cashUpIds: string[]): Promise<CashUpActivity> {
  const tenderTotals = await manager.query<CashUpActivity['tenderTotals']>(
    `SELECT cash_up.id AS "cashUpId", totals.*
     FROM cash_up CROSS JOIN LATERAL (
       SELECT tender, sum(amount) AS total,
              coalesce(sum(amount) FILTER (WHERE amount > 0 AND customer_id IS NULL), 0) AS sales,
              coalesce(sum(amount) FILTER (WHERE amount < 0 AND customer_id IS NULL), 0) AS refunds,
              coalesce(sum(amount) FILTER (WHERE amount > 0 AND customer_id IS NOT NULL), 0) AS "accountPayments",
              coalesce(sum(amount) FILTER (WHERE amount < 0 AND customer_id IS NOT NULL), 0) AS "accountRefunds"
       FROM payment
       WHERE shop_id = cash_up.shop_id AND till_id = cash_up.till_id AND status = 'succeeded'
         AND at >= opened_at AND at < coalesce(closed_at, 'infinity')
       GROUP BY tender
     ) totals
     WHERE cash_up.id = ANY($1) ORDER BY tender`,
    [cashUpIds],
  );
  const movements = await manager.find(CashMovement, {
    where: {cashUpId: Any(cashUpIds)},
    relations: {staff: true},
    order: {at: 'ASC'},
  });
  return {tenderTotals, movements};
}

/** Computes the totals from the payments each time, because a queued sale can arrive after closing. */
export function summarizeCashUp(cashUp: CashUp, activity: CashUpActivity): CashUpSummary {
  const tenderTotals = activity.tenderTotals.filter(({cashUpId}) => cashUpId === cashUp.id);
  const movements = activity.movements.filter(({cashUpId}) => cashUpId === cashUp.id);
  const paidIn = sumBy(movements, ({amount}) => Math.max(amount, 0));
  const paidOut = sumBy(movements, ({amount}) => Math.min(amount, 0));
  const cashTotal = tenderTotals.find(({tender}) => tender === 'cash')?.total ?? 0;
  const expectedCash = cashUp.openingFloat + cashTotal + paidIn + paidOut;
  return {
    ...cashUp,
    tenderTotals,
    movements,
    paidIn,
    paidOut,
    expectedCash,
    variance: cashUp.countedCash === null ? null : cashUp.countedCash - expectedCash,
    lateCash: expectedCash - (cashUp.expectedCashAtClose ?? expectedCash),
  };
}
