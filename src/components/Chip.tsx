import {Pressable} from 'react-native';
import type {ColorToken} from '../theme/ThemeScope';
import {formatNumber} from '../utils/text';
import {Icon, type IconName} from './Icon';
import {ScrollingRow} from './ScrollingRow';
import {Text} from './Text';

interface ChipProps {
  label: string;
  /** The accessible name, where `label` is abbreviated. */
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({label, accessibilityLabel, icon, iconColor, isSelected = false, onPress}: ChipProps) {
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-text bg-text' : 'border-border bg-surface'}`}>
      {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
      <Text variant="bodyMedium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Adds each option's count to its label, once `counts` has loaded. */
export function appendCounts<Value extends string>(
  options: readonly {value: Value; label: string}[],
  counts: Record<NoInfer<Value>, number> | undefined,
) {
  return options.map(({value, label}) => ({value, label: counts ? `${label} ${formatNumber(counts[value])}` : label}));
}

interface ChipGroupProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice, such as a list's filter, in one row that scrolls sideways. */
export function ChipGroup<Value>({options, value, onChange}: ChipGroupProps<Value>) {
  return (
    <ScrollingRow selectedIndex={options.findIndex(option => option.value === value)}>
      {options.map((option, optionIndex) => (
        <Chip
          key={optionIndex}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollingRow>
  );
}
