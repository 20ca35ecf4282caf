import type {ComponentType, Ref} from 'react';
import type {PickedFile} from './Files';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface BarcodeViewProps {
  /** Called repeatedly while a barcode is in view. */
  onRead: (code: string) => void;
}

export interface PhotoCapture {
  takePhoto: () => Promise<PickedFile>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoCapture>;
}

export interface Camera {
  BarcodeView: ComponentType<BarcodeViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission: () => Promise<CameraPermission>;
  checkPermission: () => Promise<CameraPermission>;
}
