import {useState} from 'react';
import {TextInput, View} from 'react-native';
import type {BarcodeViewProps, Camera, CameraPermission} from '../../src/platform/Camera';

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

export function createFakeCamera(permission: CameraPermission): Camera {
  return {
    BarcodeView: FakeBarcodeView,
    requestPermission: async () => permission,
    checkPermission: async () => permission,
  };
}
