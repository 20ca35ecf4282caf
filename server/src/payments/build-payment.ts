import type {Tender} from '../domain/sales.js';
import type {Payment} from './payment.entity.js';

/** What a group of payments belongs to, and who takes them, where and when. */
export type PaymentSource = Pick<Payment, 'shopId' | 'staffId'> &
  Partial<Pick<Payment, 'saleId' | 'returnId' | 'webOrderId' | 'customerId' | 'tillId' | 'at'>>;

export type PaymentDraft = Pick<Payment, 'tender' | 'amount'> &
  Partial<Omit<Payment, keyof PaymentSource | 'id' | 'sequenceNo' | 'sale'>>;

/** A card payment starts as pending, and any other as succeeded, unless `draft.status` is given. */
export function buildPayment(source: PaymentSource, draft: PaymentDraft): Payment {
  const id = crypto.randomUUID();
  return {
    id,
    shopId: source.shopId,
    clientId: draft.clientId ?? id,
    saleId: source.saleId ?? null,
    returnId: source.returnId ?? null,
    webOrderId: source.webOrderId ?? null,
    customerId: source.customerId ?? null,
    refundedPaymentId: draft.refundedPaymentId ?? null,
    tender: draft.tender,
    isOnline: draft.isOnline ?? false,
    amount: draft.amount,
    tendered: draft.tendered ?? null,
    status: draft.status ?? (draft.tender === 'card' ? 'pending' : 'succeeded'),
    processorRef: draft.processorRef ?? null,
    cardName: draft.cardName ?? null,
    cardLastFour: draft.cardLastFour ?? null,
    reference: draft.reference ?? '',
    message: draft.message ?? '',
    staffId: source.staffId,
    tillId: source.tillId ?? null,
    at: source.at ?? new Date(),
  };
}

/** Returns the draft that gives the positive `amount` of `payment` back, by default in the same tender. */
export function buildRefundDraft(payment: Payment, amount: number, tender: Tender = payment.tender): PaymentDraft {
  const {id, isOnline, processorRef, cardName, cardLastFour, reference} = payment;
  const tenderDetails = tender === payment.tender ? {isOnline, processorRef, cardName, cardLastFour, reference} : {};
  return {tender, amount: -amount, refundedPaymentId: id, ...tenderDetails};
}
