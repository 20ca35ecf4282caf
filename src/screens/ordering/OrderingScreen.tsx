import {Screen} from '../../components/shell/Screen';

export function OrderingScreen() {
  return <Screen title="Ordering">{null}</Screen>;
}
