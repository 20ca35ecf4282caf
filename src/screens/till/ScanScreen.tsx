import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {CameraScanner} from '../../components/scanner/CameraScanner';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {DarkStatusBar} from '../../components/shell/DarkStatusBar';
import {Header} from '../../components/shell/Header';
import {Pane} from '../../components/shell/Pane';
import {useShopSync} from '../../context/ShopSyncContext';
import {selectBasketTotals, selectItemCount} from '../../features/basket/basketSelectors';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import {ThemeScope} from '../../theme/ThemeScope';
import {formatCount} from '../../utils/text';
import {BasketPrompts} from './components/BasketPrompts';
import {IsbnForm} from './components/IsbnForm';
import {ScanResult} from './components/ScanResult';
import {useAddTitle} from './useAddTitle';

export function ScanScreen({navigation}: RouteProps<'Scan'>) {
  const isFocused = useIsFocused();
  const {catalogue} = useShopSync();
  const addTitle = useAddTitle();
  const itemCount = useAppSelector(selectItemCount);
  const {total} = useAppSelector(selectBasketTotals);
  const {formatMoney} = useFormatters();
  const [lastCode, setLastCode] = useState<string>();

  function addCode(code: string) {
    setLastCode(code);
    const title = catalogue.getSnapshot().index.findByCode(code);
    if (title) addTitle(title);
  }

  return (
    <ThemeScope scheme="dark" className="flex-1">
      <DarkStatusBar />
      <Pane className="flex-1 bg-background">
        <View className="w-full max-w-[720px] flex-1 gap-3 self-center p-4">
          <Header title="Scan" onBack={() => navigation.goBack()}>
            {itemCount > 0 && (
              <Button
                variant="secondary"
                label={`Done · ${formatCount(itemCount, 'item')}`}
                onPress={() => navigation.goBack()}
              />
            )}
          </Header>
          <View className="flex-1">{isFocused && <CameraScanner onScan={addCode} />}</View>
          {lastCode !== undefined && <ScanResult code={lastCode} />}
          <IsbnForm onSubmit={addCode} />
          {itemCount > 0 && (
            <Button
              size="large"
              label={`Pay ${formatMoney(total)}`}
              trailingIcon="chevron-right"
              onPress={() => navigation.replace('Payment')}
            />
          )}
        </View>
      </Pane>
      <BasketPrompts />
      <HardwareScanner onScan={addCode} />
    </ThemeScope>
  );
}
