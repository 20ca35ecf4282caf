import {BadRequestError, ConflictError} from '../common/errors.js';
import {sumBy} from '../domain/money.js';
import type {PaymentDraft} from '../payments/build-payment.js';
import type {Sale} from './sale.entity.js';
import type {PaymentInput} from './sales.schemas.js';

/** The fields of a new sale that only a customer, an order or a void sets. */
export const SALE_DEFAULTS = {
  customerId: null,
  orderReference: '',
  webOrderId: null,
  reservationKind: null,
  reservationId: null,
  refundDue: 0,
  voidedAt: null,
  voidedBy: null,
  voidApprovedBy: null,
  voidReason: '',
} satisfies Partial<Sale>;

export function convertToDraft(input: PaymentInput) {
  const {clientId, tender, amount, tendered, isPending, reference, processorRef, cardName, cardLastFour} = input;
  return {
    clientId,
    tender,
    amount,
    reference,
    ...(tender === 'card' && {processorRef, cardName, cardLastFour}),
    tendered: tender === 'cash' ? Math.max(tendered ?? amount, amount) : null,
    status: tender === 'card' && isPending ? 'pending' : 'succeeded',
  } satisfies PaymentDraft;
}

export function assertNoOverpayment(amount: number, amountDue: number): void {
  if (amount > amountDue) throw new BadRequestError('OVERPAYMENT', `amount ${amount} exceeds amount due ${amountDue}`);
}

/** A device's clock may run fast, but nothing is recorded in the future. */
export function clampToNow(time: Date | undefined): Date {
  const now = new Date();
  return time && time < now ? time : now;
}

export function assertNoPendingPayment({id, payments}: Sale): void {
  if (payments.some(payment => payment.status === 'pending')) {
    throw new ConflictError('PAYMENT_PENDING', `Sale ${id} has a pending card payment`);
  }
}

export function assertOpen({id, status}: Sale): void {
  if (status !== 'open') throw new ConflictError('SALE_CLOSED', `Sale ${id} has status ${status}, not open`);
}

export function getSoldQty({lines}: Sale, titleId: string): number {
  return sumBy(lines, line => (line.titleId === titleId ? line.qty : 0));
}
