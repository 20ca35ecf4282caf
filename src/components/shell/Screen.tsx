import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {CurrentStaffButton} from './CurrentStaffButton';
import {Header} from './Header';
import {MenuButton} from './MenuButton';
import {Pane} from './Pane';
import {Rail} from './Rail';
import {SwitchStaffSheet} from './SwitchStaffSheet';
import {SyncBanner} from './SyncBanner';

export interface ScreenProps {
  title: string;
  /** Buttons in the header. Make them icon-only on a phone. */
  actions?: ReactNode;
  /** Marks a screen pushed on a section: it has a back button and no menu. */
  onBack?: () => void;
  /** A pane between the rail and the content. */
  leadingPane?: ReactNode;
  /** A pane after the content. */
  trailingPane?: ReactNode;
  /** Centres the header and the content in a column as wide as a form. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The frame of a signed-in screen: rail or menu, header, offline banner, and a padded column for `children`. */
export function Screen({title, actions, onBack, leadingPane, trailingPane, isNarrow, children}: ScreenProps) {
  const {isWide, paddingClass} = useLayout();
  const hasMenu = !isWide && !onBack;
  // Held here because rotation replaces the rail's button with the header's.
  const [isSwitchingStaff, setIsSwitchingStaff] = useState(false);
  const openStaffSwitch = () => setIsSwitchingStaff(true);
  return (
    <View className="flex-1 flex-row bg-background">
      {isWide && <Rail onSwitchStaff={openStaffSwitch} />}
      {leadingPane}
      <Pane className="flex-1">
        <View className={`flex-1 gap-3 pt-4 ${paddingClass} ${isNarrow ? 'w-full max-w-[728px] self-center' : ''}`}>
          <Header title={title} onBack={onBack}>
            {actions}
            {hasMenu && <CurrentStaffButton onPress={openStaffSwitch} />}
            {hasMenu && <MenuButton />}
          </Header>
          <SyncBanner />
          {children}
        </View>
      </Pane>
      {trailingPane}
      {isSwitchingStaff && <SwitchStaffSheet onClose={() => setIsSwitchingStaff(false)} />}
    </View>
  );
}
