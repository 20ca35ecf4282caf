import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {Pane} from '../../components/shell/Pane';
import {useScanToBasket} from '../../hooks/useScanToBasket';
import type {RouteProps} from '../../navigation/types';
import {BasketPanel} from './components/BasketPanel';
import {BasketPrompts} from './components/BasketPrompts';

/** The basket on a phone, where it does not fit beside the search. */
export function BasketScreen({navigation}: RouteProps<'Basket'>) {
  const scanToBasket = useScanToBasket();
  return (
    <Pane className="flex-1 bg-surface">
      <BasketPanel onBack={() => navigation.goBack()} />
      <BasketPrompts />
      <HardwareScanner onScan={scanToBasket} />
    </Pane>
  );
}
