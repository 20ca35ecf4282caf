import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope, useTheme} from '../../theme/ThemeScope';
import {Logo} from '../Logo';
import {CurrentStaffButton} from './CurrentStaffButton';
import {SectionButton} from './SectionButton';
import {useSections} from './sections';

export function Rail({onSwitchStaff}: {onSwitchStaff: () => void}) {
  const {sections, activeRoute, openSection} = useSections();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={{
        backgroundColor: colors.navigationBackground,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}>
      <ThemeScope scheme="dark" className="w-[88px] flex-1 items-center gap-3 py-4">
        <Logo />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerClassName="gap-1">
          {sections.map(section => (
            <SectionButton
              key={section.route}
              section={section}
              isActive={section.route === activeRoute}
              className="h-[60px] w-[76px]"
              onPress={() => openSection(section.route)}
            />
          ))}
        </ScrollView>
        <CurrentStaffButton onPress={onSwitchStaff} />
      </ThemeScope>
    </View>
  );
}
