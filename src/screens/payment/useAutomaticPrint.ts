import {useEffect, useEffectEvent, useRef} from 'react';
import type {Receipt} from '#domain/receipt';
import {useReceiptPrinter} from '../../hooks/useReceiptPrinter';
import {useAppSelector} from '../../hooks/useStore';

const RECEIPT_NO_TIMEOUT_MS = 2_000;

/** Prints once, if the till prints every sale: when the receipt number arrives, at a timeout, or on unmount. */
export function useAutomaticPrint(receipt: Receipt, hasReceiptNo: boolean): void {
  const {printReceipt} = useReceiptPrinter();
  const printsEverySale = useAppSelector(state => state.devices.printer?.printsEverySale);
  const isPrintedRef = useRef(false);
  const printOnce = useEffectEvent(() => {
    if (printsEverySale && !isPrintedRef.current) void printReceipt(receipt);
    isPrintedRef.current = true;
  });

  useEffect(() => {
    const timer = setTimeout(() => printOnce(), hasReceiptNo ? 0 : RECEIPT_NO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasReceiptNo]);
  useEffect(() => () => printOnce(), []);
}
