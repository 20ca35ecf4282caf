import {useMemo} from 'react';
import {formatMoney} from '#domain/money';
import {formatDate, formatDateTime, formatRelativeTime} from '../utils/dates';
import {useShop} from './useSession';

/** Returns formatters for the shop's currency and time zone. */
export function useFormatters() {
  const {currency, timeZone} = useShop();
  return useMemo(
    () => ({
      formatMoney: (amountMinor: number) => formatMoney(amountMinor, currency),
      formatDate: (time: string) => formatDate(time, timeZone),
      formatDateTime: (time: string) => formatDateTime(time, timeZone),
      formatRelativeTime: (time: string) => formatRelativeTime(time, timeZone),
    }),
    [currency, timeZone],
  );
}
