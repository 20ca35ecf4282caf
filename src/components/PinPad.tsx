import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {PIN_LENGTH} from '#domain/staff';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {Keypad} from './Keypad';
import {Text} from './Text';

interface PinPadProps {
  prompt: string;
  /** Called at the sixth digit. A rejection is shown, and the digits are cleared either way. */
  onSubmit: (pin: string) => Promise<unknown>;
}

export function PinPad({prompt, onSubmit}: PinPadProps) {
  const [digits, setDigits] = useState('');
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    (pin: string) => onSubmit(pin).finally(() => setDigits('')),
    {errorDisplay: 'inline'},
  );
  const shownError = digits === '' ? errorMessage : undefined;

  function changeDigits(newDigits: string) {
    if (isRunning) return;
    setDigits(newDigits);
    if (newDigits.length === PIN_LENGTH) void runAction(newDigits);
  }

  return (
    <View className="gap-3">
      <View
        accessible
        aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
        className="h-8 flex-row items-center justify-center gap-4">
        {isRunning ? (
          <ActivityIndicator />
        ) : (
          Array.from({length: PIN_LENGTH}, (_, index) => (
            <View
              key={index}
              className={`h-4 w-4 rounded-full border-2 ${index < digits.length ? 'border-focus bg-focus' : 'border-textSecondary'}`}
            />
          ))
        )}
      </View>
      <Text aria-live="polite" color={shownError ? 'danger' : 'textSecondary'} className="text-center">
        {shownError ?? prompt}
      </Text>
      <Keypad digits={digits} onChange={changeDigits} maxLength={PIN_LENGTH} hasDoubleZero={false} />
    </View>
  );
}
