import {Screen} from '../../components/shell/Screen';

export function OnlineScreen() {
  return <Screen title="Online">{null}</Screen>;
}
