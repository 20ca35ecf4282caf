import {View} from 'react-native';
import type {ColorToken} from '../theme/ThemeScope';
import {Figure} from './Figure';
import {Text} from './Text';

interface StatTileProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** One figure in a `flex-row` of them. */
export function StatTile({label, value, color}: StatTileProps) {
  return (
    <View accessible aria-label={`${label} ${value}`} className="flex-1 gap-0.5 rounded-control bg-surfaceElevated p-3">
      <Text variant="footnote" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Figure value={value} color={color} />
    </View>
  );
}
