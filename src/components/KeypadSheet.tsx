import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from './Banner';
import {Button} from './Button';
import {Keypad} from './Keypad';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface KeypadSheetProps {
  title: string;
  subtitle?: string;
  /** Shown until the first digit replaces it. */
  initialValue?: number;
  min?: number;
  max: number;
  /** Values that one tap submits. */
  presets?: number[];
  formatValue?: (value: number) => string;
  submitLabel: string;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

/** Asks for one whole number: a quantity, a percentage or an amount in minor units. */
export function KeypadSheet(props: KeypadSheetProps) {
  const {
    title,
    subtitle,
    initialValue = 0,
    min = 0,
    max,
    presets,
    formatValue = String,
    submitLabel,
    onSubmit,
    onClose,
  } = props;
  const [digits, setDigits] = useState<string | null>(null);
  const value = digits === null ? initialValue : Number(digits);
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label={submitLabel} isDisabled={value < min || value > max} onPress={() => onSubmit(value)} />}>
      <Text variant="amount" isTabular aria-live="polite" className="text-center">
        {formatValue(value)}
      </Text>
      <Banner message={value > max ? `The most is ${formatValue(max)}.` : undefined} />
      {presets && (
        <View className="flex-row gap-2">
          {presets.map(preset => (
            <Button
              key={preset}
              variant="tinted"
              className="grow"
              label={formatValue(preset)}
              onPress={() => onSubmit(preset)}
            />
          ))}
        </View>
      )}
      <Keypad digits={digits ?? ''} onChange={setDigits} />
    </Sheet>
  );
}
