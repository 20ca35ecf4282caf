import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const MANAGER_ONLY_HINT = 'Only a manager can change this.';
export const CONTROL_CLASS = 'min-h-12 rounded-control border bg-surface px-3.5';

/** A field's label, with its hint or error below the control. */
export function FieldFrame({label, hint, error, children}: FieldProps & {children: ReactNode}) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle-outline" size={17} color="danger" />
          <Text variant="footnote" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
