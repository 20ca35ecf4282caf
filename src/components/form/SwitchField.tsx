import {Pressable, View} from 'react-native';
import {Text} from '../Text';
import type {FieldProps} from './FieldFrame';

export interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which makes it a large target. */
export function SwitchField({label, hint, error, value, onChange, isDisabled}: SwitchFieldProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={error ?? hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-4 active:opacity-70">
      <View className="flex-1">
        <Text variant="bodyMedium">{label}</Text>
        {(error ?? hint) ? (
          <Text variant="footnote" color={error ? 'danger' : 'textSecondary'}>
            {error ?? hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-primary' : 'items-start bg-borderStrong'} ${isDisabled ? 'opacity-40' : ''}`}>
        <View className="h-6 w-6 rounded-full bg-onPrimary" />
      </View>
    </Pressable>
  );
}
