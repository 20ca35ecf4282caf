import {useMemo} from 'react';
import type {Receipt} from '#domain/receipt';
import {useServices} from '../context/ServicesContext';
import {encodeDrawerPulse, encodeReceipt} from '../services/receiptPrinter/encodeReceipt';
import {sendToPrinter} from '../services/receiptPrinter/sendToPrinter';
import {useErrorMessage} from './useErrorMessage';
import {useAppSelector} from './useStore';
import {useToast} from './useToast';

/** Each function does nothing without the hardware, and never rejects: a failure shows a toast and resolves to false. */
interface ReceiptPrinter {
  hasPrinter: boolean;
  printReceipt: (receipt: Receipt) => Promise<boolean>;
  openCashDrawer: () => Promise<boolean>;
}

export function useReceiptPrinter(): ReceiptPrinter {
  const {openConnection} = useServices();
  const printer = useAppSelector(state => state.devices.printer);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    async function sendJob(encodeJob: () => Uint8Array, failureMessage: string): Promise<boolean> {
      if (!printer) return false;
      try {
        await sendToPrinter(openConnection, printer.address, encodeJob());
        return true;
      } catch (error) {
        showToast(`${failureMessage} ${getErrorMessage(error)}`, 'warning');
        return false;
      }
    }
    const printReceipt = async (receipt: Receipt) =>
      printer !== null && sendJob(() => encodeReceipt(receipt, printer.paperWidthMm), 'The printer didn’t print.');
    const openCashDrawer = async () =>
      Boolean(printer?.hasCashDrawer) && sendJob(encodeDrawerPulse, 'The printer didn’t open the cash drawer.');

    return {hasPrinter: printer !== null, printReceipt, openCashDrawer};
  }, [openConnection, printer, showToast, getErrorMessage]);
}
