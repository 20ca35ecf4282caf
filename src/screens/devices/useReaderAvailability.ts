import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {CardTerminal, ReaderAvailability} from '../../services/cardReader/CardReader';

const CHECK_INTERVAL_MS = 300_000;

/** Checks `terminal` when the screen gains focus, and periodically while it has it. Undefined until the first answer. */
export function useReaderAvailability(terminal: CardTerminal) {
  const [availability, setAvailability] = useState<ReaderAvailability>();
  const checkReader = useCallback(async () => {
    const result = await terminal.checkAvailability();
    setAvailability(result);
    return result;
  }, [terminal]);

  useFocusEffect(
    useCallback(() => {
      void checkReader();
      const timer = setInterval(checkReader, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [checkReader]),
  );
  return {availability, checkReader};
}
