import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {HardwareScanner} from './scanner/HardwareScanner';
import {Text} from './Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_CLASS =
  'flex-1 items-center justify-center rounded-control border border-border bg-surface active:bg-surfaceElevated';

interface KeypadProps {
  digits: string;
  onChange: (digits: string) => void;
  maxLength?: number;
  hasDoubleZero?: boolean;
  keyHeight?: number;
}

/** Enters digits without a text field and discards scans, so that a hardware scanner cannot type into an amount. */
export function Keypad({digits, onChange, maxLength = 9, hasDoubleZero = true, keyHeight = 56}: KeypadProps) {
  const renderKey = (key: string) => (
    <Pressable
      key={key}
      role="button"
      onPress={() => onChange((digits + key).slice(0, maxLength))}
      className={KEY_CLASS}
      style={{minHeight: keyHeight}}>
      <Text variant="title">{key}</Text>
    </Pressable>
  );
  return (
    <View className="gap-2.5">
      <HardwareScanner />
      {DIGIT_ROWS.map(row => (
        <View key={row[0]} className="flex-row gap-2.5">
          {row.map(renderKey)}
        </View>
      ))}
      <View className="flex-row gap-2.5">
        {hasDoubleZero ? renderKey('00') : <View className="flex-1 border border-transparent" />}
        {renderKey('0')}
        <Pressable
          role="button"
          aria-label="Delete digit"
          onPress={() => onChange(digits.slice(0, -1))}
          onLongPress={() => onChange('')}
          className={KEY_CLASS}>
          <Icon name="backspace-outline" size={24} />
        </Pressable>
      </View>
    </View>
  );
}
