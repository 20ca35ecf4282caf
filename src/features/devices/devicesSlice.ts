import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceAddress} from '../../platform/Transport';
import type {PaperWidthMm} from '../../services/receiptPrinter/encodeReceipt';

export interface TerminalSettings {
  address: DeviceAddress;
  password: string;
  terminalId: string;
}

export interface PrinterSettings {
  address: DeviceAddress;
  paperWidthMm: PaperWidthMm;
  printsEverySale: boolean;
  hasCashDrawer: boolean;
}

interface DevicesState {
  /** Null means a standalone card machine. */
  terminal: TerminalSettings | null;
  printer: PrinterSettings | null;
}

const initialState: DevicesState = {terminal: null, printer: null};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    terminalChanged(state, action: PayloadAction<TerminalSettings | null>) {
      state.terminal = action.payload;
    },
    printerChanged(state, action: PayloadAction<PrinterSettings | null>) {
      state.printer = action.payload;
    },
  },
});

export const {terminalChanged, printerChanged} = devicesSlice.actions;
