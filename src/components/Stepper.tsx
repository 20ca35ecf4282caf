import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface StepperProps {
  /** Names what is counted, for the accessible labels. */
  label: string;
  value: number;
  min?: number;
  max?: number;
  /** Shows a bin at 1, because 0 removes the row. */
  isRemovable?: boolean;
  onChange: (value: number) => void;
  onPressValue?: () => void;
}

const BUTTON_CLASS = 'min-h-11 min-w-11 items-center justify-center active:opacity-60';

export function Stepper({label, value, min = 0, max = Infinity, isRemovable, onChange, onPressValue}: StepperProps) {
  const isRemoving = isRemovable && value === 1;
  return (
    <View className="flex-row items-center rounded-control bg-primaryContainer">
      <Pressable
        role="button"
        aria-label={isRemoving ? `Remove ${label}` : `One fewer ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        className={`${BUTTON_CLASS} ${value <= min ? 'opacity-30' : ''}`}>
        <Icon name={isRemoving ? 'trash-can-outline' : 'minus'} color="primaryText" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Quantity of ${label}: ${value}`}
        disabled={!onPressValue}
        onPress={onPressValue}
        className={BUTTON_CLASS}>
        <Text variant="strong" isTabular>
          {value}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`One more ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        className={`${BUTTON_CLASS} ${value >= max ? 'opacity-30' : ''}`}>
        <Icon name="plus" color="primaryText" />
      </Pressable>
    </View>
  );
}
