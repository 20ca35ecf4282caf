import {Screen} from '../../components/shell/Screen';

export function ReportsScreen() {
  return <Screen title="Reports">{null}</Screen>;
}
