import type {ComponentType} from 'react';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface BarcodeViewProps {
  /** Called repeatedly while a barcode is in view. */
  onRead: (code: string) => void;
}

export interface Camera {
  BarcodeView: ComponentType<BarcodeViewProps>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission: () => Promise<CameraPermission>;
  checkPermission: () => Promise<CameraPermission>;
}
