import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {ThemeScope} from '../../theme/ThemeScope';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {createReadFilter} from './createReadFilter';
import {useCameraPermission} from './useCameraPermission';

/** The viewfinder, or why there is none. `onScan` is called once each time a barcode is presented. */
export function CameraScanner({onScan}: {onScan: (code: string) => void}) {
  const {camera, openSystemSettings} = useServices();
  const permission = useCameraPermission();
  const [isNewRead] = useState(createReadFilter);

  if (permission === 'denied' || permission === 'unavailable') {
    return (
      <ScrollView contentContainerClassName="grow">
        {permission === 'denied' ? (
          <EmptyState
            icon="camera-off-outline"
            title="The camera is switched off"
            message="Allow Deckle to use the camera in Settings to scan barcodes. You can still type the number.">
            <Button label="Open Settings" onPress={openSystemSettings} />
          </EmptyState>
        ) : (
          <EmptyState icon="camera-off-outline" title="No camera found" message="You can still type the number." />
        )}
      </ScrollView>
    );
  }
  return (
    <ThemeScope scheme="dark" className="flex-1 overflow-hidden rounded-card bg-navigationBackground">
      {permission === 'granted' && <camera.BarcodeView onRead={code => isNewRead(code) && onScan(code)} />}
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <View className="h-40 max-h-[70%] w-4/5 max-w-[380px] rounded-card border-2 border-accent" />
      </View>
    </ThemeScope>
  );
}
