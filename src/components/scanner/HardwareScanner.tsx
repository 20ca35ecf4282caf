import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {TextInput} from 'react-native';
import {useIsTopLayer} from '../SheetLayer';

/** No event reports that another text field has lost focus, so that is polled. */
const FOCUS_POLL_INTERVAL_MS = 200;
const HIDDEN_STYLE = {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0} as const;

interface HardwareScannerProps {
  /** Without it, scans are discarded, which keeps their Enter from pressing a button. */
  onScan?: (code: string) => void;
}

function focusIfIdle(input: TextInput | null): void {
  if (!TextInput.State.currentlyFocusedInput()) input?.focus();
}

function ScannerField({onScan}: HardwareScannerProps) {
  const inputRef = useRef<TextInput>(null);
  const [scanCount, setScanCount] = useState(0);

  useEffect(() => {
    focusIfIdle(inputRef.current);
    const timer = setInterval(() => focusIfIdle(inputRef.current), FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // The native field ignores `clear` until React has rendered its last keystroke, which can arrive together with Enter.
  useEffect(() => {
    if (scanCount > 0) inputRef.current?.clear();
  }, [scanCount]);

  function submitText(text: string) {
    setScanCount(count => count + 1);
    if (text.trim() !== '') onScan?.(text.trim());
  }

  return (
    <TextInput
      ref={inputRef}
      testID={onScan && 'hardware-scanner'}
      aria-label="Barcode reader input"
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      blurOnSubmit={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      style={HIDDEN_STYLE}
      // The field that takes the focus, if any, is known only after this event.
      onBlur={() => setTimeout(() => focusIfIdle(inputRef.current))}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
    />
  );
}

/**
 * Receives a USB or Bluetooth scanner in keyboard mode, through an invisible field that holds the focus whenever no
 * other text field does. It pauses while another screen or a sheet covers it.
 */
export function HardwareScanner({onScan}: HardwareScannerProps) {
  const isScreenFocused = useIsFocused();
  const isTopLayer = useIsTopLayer();
  return isScreenFocused && isTopLayer ? <ScannerField onScan={onScan} /> : null;
}
