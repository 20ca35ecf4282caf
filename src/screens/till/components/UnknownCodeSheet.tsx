import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {HardwareScanner} from '../../../components/scanner/HardwareScanner';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useScanToBasket} from '../../../hooks/useScanToBasket';

export function UnknownCodeSheet({code, onClose}: {code: string; onClose: () => void}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const scanToBasket = useScanToBasket();

  function createTitle() {
    onClose();
    navigation.navigate('AddTitle', {code, addsToBasket: true});
  }

  return (
    <Sheet
      title="Not in your inventory"
      subtitle={code}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button variant="secondary" className="flex-1" label="Skip" onPress={onClose} />
          <Button className="flex-1" label="Create title" disabledReason={offlineReason} onPress={createTitle} />
        </View>
      }>
      <View>
        <Text color="textSecondary">This item is not in the basket. Create it now and it goes straight in.</Text>
        <HardwareScanner onScan={scannedCode => scannedCode !== code && scanToBasket(scannedCode)} />
      </View>
    </Sheet>
  );
}
