import {Pressable, View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import type {Section} from './sections';
import {RefundCount, WebOrderCount} from './SectionCounts';

interface SectionButtonProps {
  section: Section;
  isActive: boolean;
  className: string;
  onPress: () => void;
}

export function SectionButton({section, isActive, className, onPress}: SectionButtonProps) {
  const color = isActive ? 'onPrimary' : 'textSecondary';
  return (
    <Pressable
      role="link"
      aria-label={section.label}
      aria-selected={isActive}
      onPress={onPress}
      className={`items-center justify-center gap-1 rounded-control active:opacity-70 ${isActive ? 'bg-primary' : ''} ${className}`}>
      <View>
        <Icon name={section.icon} size={24} color={color} />
        {section.route === 'Online' && <WebOrderCount />}
        {section.route === 'Returns' && <RefundCount />}
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {section.label}
      </Text>
    </Pressable>
  );
}
