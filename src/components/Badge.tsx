import {View} from 'react-native';
import {TONES, type Tone} from '../theme/tones';
import {Text} from './Text';

export interface StatusBadge {
  label: string;
  tone: Tone;
}

export function Badge({label, tone = 'neutral'}: {label: string; tone?: Tone}) {
  const {backgroundClass, color} = TONES[tone];
  return (
    <View className={`rounded-badge px-2.5 py-1 ${backgroundClass}`}>
      <Text variant="caption" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
