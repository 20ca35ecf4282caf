import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, View} from 'react-native';
import {useTheme} from '../../theme/ThemeScope';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {CONTROL_CLASS, FieldFrame, type FieldProps} from './FieldFrame';
import {PressableField} from './PressableField';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectFieldProps<Value extends string = string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Returns the options for a record of labels, in its order. */
export function createOptions<Value extends string>(labels: Record<Value, string>): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({value, label: labels[value]}));
}

export function getOptionLabel(options: readonly SelectOption[], value: string): string {
  return options.find(option => option.value === value)?.label ?? 'Choose';
}

/** Covers the drawn field, so that a tap opens the platform's own menu. */
const OVERLAY_STYLE = {position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0} as const;

/** A choice among a few options. iOS's picker is a wheel, so there it opens in a sheet. */
export function SelectField<Value extends string>({options, value, onChange, ...fieldProps}: SelectFieldProps<Value>) {
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = getOptionLabel(options, value);
  const pickerProps = {
    accessibilityLabel: fieldProps.label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map(option => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS === 'ios') {
    const closeSheet = () => setIsOpen(false);
    return (
      <>
        <PressableField {...fieldProps} valueText={valueText} onPress={() => setIsOpen(true)} />
        {isOpen && (
          <Sheet title={fieldProps.label} onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
            <Picker {...pickerProps} itemStyle={{color: colors.text}} />
          </Sheet>
        )}
      </>
    );
  }
  return (
    <FieldFrame {...fieldProps}>
      <View
        className={`${CONTROL_CLASS} flex-row items-center gap-2 ${fieldProps.error ? 'border-danger' : 'border-border'}`}>
        <Text aria-hidden numberOfLines={1} className="flex-1">
          {valueText}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
        <Picker {...pickerProps} prompt={fieldProps.label} style={OVERLAY_STYLE} />
      </View>
    </FieldFrame>
  );
}
