import {Platform, StyleSheet} from 'react-native';
import {Camera as CameraKitView} from 'react-native-camera-kit';
import {check, PERMISSIONS, request, RESULTS, type PermissionStatus} from 'react-native-permissions';
import type {BarcodeViewProps, Camera, CameraPermission} from '../Camera';

const CAMERA_PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
/** camera-kit's default of 2 s would delay the next book. */
const SCAN_THROTTLE_MS = 200;

function convertStatus(status: PermissionStatus): CameraPermission {
  if (status === RESULTS.GRANTED) return 'granted';
  return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
}

function BarcodeView({onRead}: BarcodeViewProps) {
  return (
    <CameraKitView
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['ean-13', 'ean-8', 'upc-a', 'code-128']}
      scanThrottleDelay={SCAN_THROTTLE_MS}
      onReadCode={event => onRead(event.nativeEvent.codeStringValue)}
    />
  );
}

export const nativeCamera: Camera = {
  BarcodeView,
  requestPermission: () => request(CAMERA_PERMISSION).then(convertStatus),
  checkPermission: () => check(CAMERA_PERMISSION).then(convertStatus),
};
