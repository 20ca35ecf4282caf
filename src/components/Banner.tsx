import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BannerProps {
  /** Nothing is shown without one, so an optional error can be passed directly. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Banner({message, tone = 'danger', icon = 'alert-circle-outline', trailing}: BannerProps) {
  const {backgroundClass, color} = TONES[tone];
  if (!message) return null;
  return (
    <View
      role="alert"
      className={`min-h-11 flex-row items-center gap-2.5 rounded-control px-3.5 py-2 ${backgroundClass}`}>
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        {message}
      </Text>
      {trailing}
    </View>
  );
}
