import {useCallback} from 'react';
import {getErrorMessage} from '../services/api/errorMessages';
import {useAppSelector} from './useStore';

/** ISO 4217's code for "no currency". */
const NO_CURRENCY = 'XXX';

/** Returns a function that words any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const currency = useAppSelector(state => state.session.shop?.currency ?? NO_CURRENCY);
  return useCallback(error => getErrorMessage(error, currency), [currency]);
}
