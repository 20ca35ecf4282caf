import {Pressable} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {CONTROL_CLASS, FieldFrame, type FieldProps} from './FieldFrame';

interface PressableFieldProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Shows a value that is chosen in a sheet or dialog. */
export function PressableField({valueText, icon = 'chevron-down', onPress, ...fieldProps}: PressableFieldProps) {
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        className={`${CONTROL_CLASS} flex-row items-center gap-2 active:opacity-70 ${fieldProps.error ? 'border-danger' : 'border-border'}`}>
        <Text numberOfLines={1} className="flex-1">
          {valueText}
        </Text>
        <Icon name={icon} color="textSecondary" />
      </Pressable>
    </FieldFrame>
  );
}
