import {useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Camera as CameraKitView, type CameraApi} from 'react-native-camera-kit';
import {check, PERMISSIONS, request, RESULTS, type PermissionStatus} from 'react-native-permissions';
import type {BarcodeViewProps, Camera, CameraPermission, PhotoViewProps} from '../Camera';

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

function PhotoView({ref}: PhotoViewProps) {
  const cameraRef = useRef<CameraApi>(null);
  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!cameraRef.current) throw new Error('The camera view is not mounted');
        const {uri, name, size = null} = await cameraRef.current.capture();
        return {name, size, formDataPart: {uri, name, type: 'image/jpeg'}};
      },
    }),
    [],
  );
  return <CameraKitView ref={cameraRef} style={StyleSheet.absoluteFill} resizeMode="contain" />;
}

export const nativeCamera: Camera = {
  BarcodeView,
  PhotoView,
  requestPermission: () => request(CAMERA_PERMISSION).then(convertStatus),
  checkPermission: () => check(CAMERA_PERMISSION).then(convertStatus),
};
