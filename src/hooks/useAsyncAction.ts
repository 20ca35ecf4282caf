import {useRef, useState} from 'react';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

/**
 * Wraps `action` for a button: it ignores presses while running and words a failure.
 * Use `errorDisplay: 'inline'` and show `errorMessage` inside a sheet, because a sheet covers toasts.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  {errorDisplay = 'toast'}: {errorDisplay?: 'toast' | 'inline'} = {},
) {
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      if (errorDisplay === 'toast') showToast(getErrorMessage(error), 'danger');
      else setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return {runAction, isRunning, errorMessage};
}
