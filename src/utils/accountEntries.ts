import type {AccountEntryKind} from '#domain/accounts';
import {TENDER_LABELS} from '#domain/sales';
import type {AccountEntry} from '../services/api';
import {joinDetails} from './text';

const ENTRY_KIND_LABELS: Record<AccountEntryKind, string> = {
  sale: 'Sale',
  void: 'Sale cancelled',
  return: 'Return',
  payment: 'Payment',
  payout: 'Credit paid out',
  opening: 'Balance brought over',
};

export function getEntryLabel({kind, amount}: AccountEntry): string {
  return kind === 'payment' && amount > 0 ? 'Payment reversed' : ENTRY_KIND_LABELS[kind];
}

/** Returns what identifies an entry, such as `Receipt 1482 · Ref. PO-77`. */
export function formatEntryReferences({sale, method, reference}: AccountEntry): string {
  return joinDetails(
    sale?.receiptNo ? `Receipt ${sale.receiptNo}` : null,
    method && TENDER_LABELS[method],
    reference && `Ref. ${reference}`,
  );
}
