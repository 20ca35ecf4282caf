import {Pane} from '../../components/shell/Pane';
import {Screen} from '../../components/shell/Screen';
import {useLayout} from '../../hooks/useLayout';
import {BasketBar} from './components/BasketBar';
import {BasketPanel} from './components/BasketPanel';
import {BasketPrompts} from './components/BasketPrompts';
import {TitleSearch} from './components/TitleSearch';

export function TillScreen() {
  const {isPhone, isWide} = useLayout();
  const basketPane = (
    <Pane className={`border-l border-border bg-surface ${isWide ? 'w-[34%] min-w-[380px]' : 'w-[46%]'}`}>
      <BasketPanel />
    </Pane>
  );
  return (
    <Screen title="Till" trailingPane={!isPhone && basketPane}>
      <TitleSearch />
      {isPhone && <BasketBar />}
      <BasketPrompts />
    </Screen>
  );
}
