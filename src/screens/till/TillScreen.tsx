import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {Pane} from '../../components/shell/Pane';
import {Screen} from '../../components/shell/Screen';
import {useLayout} from '../../hooks/useLayout';
import {useScanToBasket} from '../../hooks/useScanToBasket';
import {ReaderChip} from '../devices/components/ReaderChip';
import {SpecialOrdersButton} from '../ordering/specialOrders/SpecialOrdersButton';
import {useResumePayment} from '../payment/useResumePayment';
import {BasketBar} from './components/BasketBar';
import {BasketPanel} from './components/BasketPanel';
import {BasketPrompts} from './components/BasketPrompts';
import {ParkedBasketsChip} from './components/ParkedBasketsChip';
import {TitleSearch} from './components/TitleSearch';

export function TillScreen() {
  const {isPhone, isWide} = useLayout();
  useResumePayment();
  const scanToBasket = useScanToBasket();
  const basketPane = (
    <Pane className={`border-l border-border bg-surface ${isWide ? 'w-[34%] min-w-[380px]' : 'w-[46%]'}`}>
      <BasketPanel />
    </Pane>
  );
  return (
    <Screen
      title="Till"
      actions={
        <>
          <ReaderChip />
          <ParkedBasketsChip />
          <SpecialOrdersButton />
        </>
      }
      trailingPane={!isPhone && basketPane}>
      <TitleSearch />
      {isPhone && <BasketBar />}
      <BasketPrompts />
      <HardwareScanner onScan={scanToBasket} />
    </Screen>
  );
}
