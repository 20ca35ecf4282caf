import {useState} from 'react';
import {View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {CameraFrame} from './CameraFrame';
import {createReadFilter} from './createReadFilter';

/** The viewfinder, or why there is none. `onScan` is called once each time a barcode is presented. */
export function CameraScanner({onScan}: {onScan: (code: string) => void}) {
  const {camera} = useServices();
  const [isNewRead] = useState(createReadFilter);
  return (
    <CameraFrame purpose="to scan barcodes" alternative="You can still type the number.">
      <camera.BarcodeView onRead={code => isNewRead(code) && onScan(code)} />
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <View className="h-40 max-h-[70%] w-4/5 max-w-[380px] rounded-card border-2 border-accent" />
      </View>
    </CameraFrame>
  );
}
