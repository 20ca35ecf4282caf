import {Pressable, View} from 'react-native';
import {Text} from '../../../components/Text';
import type {Appearance} from '../../../features/preferences/preferencesSlice';
import {ThemeScope} from '../../../theme/ThemeScope';

/** A miniature of a screen in `scheme`. */
function SchemePreview({scheme}: {scheme: 'light' | 'dark'}) {
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <View className="flex-1 gap-1.5 bg-background p-2">
        <View className="flex-1 justify-center gap-1.5 rounded-badge border border-border bg-surface px-1.5">
          <View className="h-1.5 w-3/5 rounded-full bg-text" />
          <View className="h-1.5 w-2/5 rounded-full bg-textSecondary" />
        </View>
        <View className="h-4 rounded-md bg-primary" />
      </View>
    </ThemeScope>
  );
}

interface AppearanceTileProps {
  appearance: Appearance;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AppearanceTile({appearance, label, isSelected, onPress}: AppearanceTileProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 gap-2 active:opacity-70">
      <View className={`rounded-control border-2 p-0.5 ${isSelected ? 'border-focus' : 'border-border'}`}>
        <View className="h-24 flex-row overflow-hidden rounded-[10px]">
          {appearance !== 'dark' && <SchemePreview scheme="light" />}
          {appearance !== 'light' && <SchemePreview scheme="dark" />}
        </View>
      </View>
      <Text variant="label" color={isSelected ? 'primaryText' : 'text'} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
