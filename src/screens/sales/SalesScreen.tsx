import {Screen} from '../../components/shell/Screen';

export function SalesScreen() {
  return <Screen title="Sales">{null}</Screen>;
}
