import {ACCOUNT_PAYMENT_METHOD_LABELS, type AccountEntryKind} from '#domain/accounts';
import type {AccountEntry} from '../services/api';
import {joinDetails} from './text';

export const ENTRY_KIND_LABELS: Record<AccountEntryKind, string> = {
  sale: 'Sale',
  void: 'Sale cancelled',
  return: 'Return',
  payment: 'Payment',
  opening: 'Balance brought over',
};

/** Returns what identifies an entry, such as `Receipt 1482 · Ref. PO-77`. */
export function formatEntryReferences({sale, method, reference}: AccountEntry): string {
  return joinDetails(
    sale?.receiptNo ? `Receipt ${sale.receiptNo}` : null,
    method && ACCOUNT_PAYMENT_METHOD_LABELS[method],
    reference && `Ref. ${reference}`,
  );
}
