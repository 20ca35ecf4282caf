import {useImperativeHandle, useState} from 'react';
import {Image, TextInput, View} from 'react-native';
import type {BarcodeViewProps, Camera, CameraPermission, PhotoViewProps} from '../../src/platform/Camera';

/** Three horizontal bands, as a PNG of 2 by 3 pixels. */
const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAADCAIAAAA2iEnWAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAGUlEQVQImWOQs4qXs4pnuLLe/Mp6cwYIDwBCkwZR5ZRDIQAAAABJRU5ErkJggg==';

/** Reports whatever is typed into it, five times, as a camera does while a barcode stays in view. */
function FakeBarcodeView({onRead}: BarcodeViewProps) {
  const [code, setCode] = useState('');
  function reportCode() {
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) onRead(code);
    setCode('');
  }
  return (
    <View className="flex-1 items-center justify-center bg-navigationBackground">
      <TextInput
        aria-label="Simulated camera"
        placeholder="Simulated camera: type a barcode"
        placeholderTextColor="#A3B1C6"
        className="w-72 p-3 text-center font-regular text-15 text-text"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={reportCode}
      />
    </View>
  );
}

async function takeFakePhoto() {
  const blob = await (await fetch(PHOTO_URI)).blob();
  return {name: 'photo.png', size: blob.size, formDataPart: blob};
}

function FakePhotoView({ref}: PhotoViewProps) {
  useImperativeHandle(ref, () => ({takePhoto: takeFakePhoto}), []);
  return (
    <Image aria-label="Simulated camera picture" source={{uri: PHOTO_URI}} resizeMode="contain" style={{flex: 1}} />
  );
}

export function createFakeCamera(permission: CameraPermission): Camera {
  return {
    BarcodeView: FakeBarcodeView,
    PhotoView: FakePhotoView,
    requestPermission: async () => permission,
    checkPermission: async () => permission,
  };
}
