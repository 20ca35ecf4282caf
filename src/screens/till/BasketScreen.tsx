import {Pane} from '../../components/shell/Pane';
import type {RouteProps} from '../../navigation/types';
import {BasketPanel} from './components/BasketPanel';
import {BasketPrompts} from './components/BasketPrompts';

/** The basket on a phone, where it does not fit beside the search. */
export function BasketScreen({navigation}: RouteProps<'Basket'>) {
  return (
    <Pane className="flex-1 bg-surface">
      <BasketPanel onBack={() => navigation.goBack()} />
      <BasketPrompts />
    </Pane>
  );
}
