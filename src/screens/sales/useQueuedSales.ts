import {sumBy} from '#domain/money';
import type {ReceiptSale} from '#domain/receipt';
import {getProvisionalReference} from '#domain/sales';
import {getSearchTerms, tokenizeText} from '#domain/search';
import {useSaleQueue} from '../../hooks/useSaleQueue';
import type {SaleSummary} from '../../services/api';

function matchesQuery({clientId, lines}: ReceiptSale, query: string): boolean {
  const words = tokenizeText([getProvisionalReference(clientId), ...lines.map(line => line.title)].join(' '));
  return getSearchTerms(query).every(term => words.some(word => word.startsWith(term)));
}

/** A queued sale has no `id` yet, so its summary uses `clientId`. */
export function summarizeQueuedSale({clientId, createdAt, customerName, lines, payments}: ReceiptSale): SaleSummary {
  return {
    id: clientId,
    clientId,
    createdAt,
    receiptNo: null,
    status: 'paid',
    total: sumBy(lines, line => line.lineTotal),
    refundDue: 0,
    customerName: customerName ?? null,
    firstTitle: lines[0]?.title ?? '',
    lineCount: lines.length,
    itemCount: sumBy(lines, line => line.qty),
    returnedCount: 0,
    tenders: payments.map(payment => payment.tender),
  };
}

/** Returns this device's unsynced sales whose reference or titles match `query`, newest first. */
export function useQueuedSales(query: string): ReceiptSale[] {
  return useSaleQueue()
    .entries.filter(entry => !entry.isSetAside)
    .map(entry => entry.receiptSale)
    .filter(sale => matchesQuery(sale, query))
    .reverse();
}
