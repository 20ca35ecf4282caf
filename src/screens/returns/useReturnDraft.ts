import {useEffect, useState} from 'react';
import {sumBy} from '#domain/money';
import {allocateRefund, hasTenderChange, isReaderPayment, type RefundMethod} from '#domain/refund-allocation';
import {
  calculateLineRefunds,
  getApprovalReasons,
  getDefaultRestock,
  getReturnableQty,
  type ReturnReason,
} from '#domain/returns';
import {useCardReader} from '../../hooks/useCardReader';
import {useShop} from '../../hooks/useSession';
import type {Customer, SaleDetails, SaleLine} from '../../services/api';

export type ReturnDraft = ReturnType<typeof useReturnDraft>;

interface ReturnChoices {
  qtyByLineId: Record<string, number>;
  /** Only lines that differ from the reason's default. */
  restockByLineId: Record<string, boolean>;
  reason: ReturnReason;
  note: string;
  refundMethod?: RefundMethod;
  customer?: Pick<Customer, 'id' | 'name'>;
}

function useIsReaderUnavailable(isNeeded: boolean): boolean {
  const {reader} = useCardReader();
  const [isUnavailable, setIsUnavailable] = useState(false);
  useEffect(() => {
    if (isNeeded) void reader.checkAvailability().then(({isAvailable}) => setIsUnavailable(!isAvailable));
  }, [isNeeded, reader]);
  return isUnavailable;
}

/** Selects the only returnable copy, if there is just one. */
function getInitialChoices(lines: SaleLine[]): ReturnChoices {
  const initialQty = sumBy(lines, getReturnableQty) === 1 ? 1 : 0;
  const qtyByLineId = Object.fromEntries(lines.map(line => [line.id, initialQty]));
  return {qtyByLineId, restockByLineId: {}, reason: 'unwanted', note: ''};
}

/** Holds what staff choose, and previews the refund with the rules that the server applies. */
export function useReturnDraft({sale, refundSources, saleAgeDays}: SaleDetails) {
  const shop = useShop();
  const [initialChoices] = useState(() => getInitialChoices(sale.lines));
  const [choices, setChoices] = useState(initialChoices);
  const isReaderUnavailable = useIsReaderUnavailable(refundSources.some(isReaderPayment));

  // Another till can return copies meanwhile.
  const getQty = (line: SaleLine) => Math.min(choices.qtyByLineId[line.id] ?? 0, getReturnableQty(line));
  const getRestock = (line: SaleLine) => choices.restockByLineId[line.id] ?? getDefaultRestock(choices.reason);
  const refunds = calculateLineRefunds(sale.lines, getQty);
  const total = sumBy(refunds, refund => refund.amount);
  const refundMethod = choices.refundMethod ?? (isReaderUnavailable ? 'cash' : 'original');
  const allocations = allocateRefund(refundSources, total, refundMethod);
  const isTenderChanged = hasTenderChange(allocations, isReaderUnavailable);

  return {
    choices,
    updateChoices: (changes: Partial<ReturnChoices>) => setChoices(current => ({...current, ...changes})),
    isDirty: choices !== initialChoices,
    getQty,
    getRestock,
    refunds,
    total,
    allocations,
    refundMethod,
    isReaderUnavailable,
    creditedCustomerName: sale.customerName ?? choices.customer?.name,
    approvalReasons: getApprovalReasons(
      {saleAgeDays, saleLines: sale.lines, refundTotal: total, isTenderChanged},
      shop,
    ),
    request: {
      saleId: sale.id,
      reason: choices.reason,
      note: choices.note,
      refundMethod,
      isReaderUnavailable,
      customerId: choices.customer?.id,
      lines: refunds.map(({saleLine, qty}) => ({saleLineId: saleLine.id, qty, restock: getRestock(saleLine)})),
    },
  };
}
