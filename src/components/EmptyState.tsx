import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/tones';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, tone = 'primary', children}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconTile icon={icon} tone={tone} size={80} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" className="max-w-[340px] text-center">
          {message}
        </Text>
      ) : null}
      {children && <View className="mt-3 flex-row flex-wrap justify-center gap-3">{children}</View>}
    </View>
  );
}
