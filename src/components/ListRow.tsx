import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {Text, type TextVariant} from './Text';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  /** Drops the side padding, for a row that is not inside a card. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  leading,
  trailing,
  isSelected,
  isFlush,
  onPress,
}: ListRowProps) {
  const {isRowStacked} = useLayout();
  const maxLineCount = isRowStacked ? 4 : 2;
  const className = `min-h-14 flex-row items-center gap-3 ${isFlush ? 'py-2' : 'px-4 py-3'} ${isSelected ? 'bg-primaryContainer' : ''}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant={titleVariant} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isRowStacked && trailing ? (
          <View className="flex-row flex-wrap items-center justify-end gap-3 pt-1">{trailing}</View>
        ) : null}
      </View>
      {!isRowStacked && trailing}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      className={`${className} active:bg-surfaceElevated`}>
      {content}
    </Pressable>
  );
}
