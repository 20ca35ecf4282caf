import {useEffect, useEffectEvent, useRef} from 'react';
import type {Receipt} from '#domain/receipt';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';

const RECEIPT_NO_TIMEOUT_MS = 2_000;

/** Prints once, if the till prints every sale: when the receipt number arrives, at a timeout, or on unmount. */
export function useAutomaticPrint(receipt: Receipt, hasReceiptNo: boolean): void {
  const {finishSale} = useReceiptPrinter();
  const isPrintedRef = useRef(false);
  const printOnce = useEffectEvent(() => {
    // The drawer opened when the cash was taken.
    if (!isPrintedRef.current) void finishSale(receipt, {hasCash: false});
    isPrintedRef.current = true;
  });

  useEffect(() => {
    const timer = setTimeout(() => printOnce(), hasReceiptNo ? 0 : RECEIPT_NO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasReceiptNo]);
  useEffect(() => () => printOnce(), []);
}
