import {Screen} from '../../components/shell/Screen';

export function CustomersScreen() {
  return <Screen title="Customers">{null}</Screen>;
}
