import {Screen} from '../../components/shell/Screen';

export function ReturnsScreen() {
  return <Screen title="Returns">{null}</Screen>;
}
