import {useState} from 'react';
import {View} from 'react-native';
import {formatWholeMoney} from '#domain/money';
import {Button} from '../../../components/Button';
import {getQuickAmounts} from '../../../features/checkout/quickAmounts';
import {useLayout} from '../../../hooks/useLayout';
import {useSaleQueue} from '../../../hooks/useSaleQueue';
import {useShop} from '../../../hooks/useSession';
import {MAX_QUEUED_SALE_COUNT} from '../../../sync/SaleQueue';
import {AmountKeypad} from './AmountKeypad';
import {AmountTile} from './AmountTile';
import type {TenderProps} from './TenderProps';

/** Until an amount is entered, the cash given is the exact amount due. */
export function CashTender({amount, isPart, isSubmitting, onSubmit}: TenderProps & {isPart: boolean}) {
  const {currency} = useShop();
  const {isPhone} = useLayout();
  const isQueueFull = useSaleQueue().entries.length >= MAX_QUEUED_SALE_COUNT;
  const [entry, setEntry] = useState<{digits: string; quickAmount?: number}>({digits: ''});
  const tendered = entry.quickAmount ?? (entry.digits === '' ? amount : Number(entry.digits));
  const isShort = tendered < amount;

  return (
    <>
      <View className="flex-row gap-3">
        <AmountTile label="Cash given" amount={tendered} />
        <AmountTile
          label={isShort ? 'Still to pay' : 'Change'}
          amount={Math.abs(tendered - amount)}
          tone={isShort ? 'warning' : 'success'}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="tinted" className="grow" label="Exact" onPress={() => setEntry({digits: ''})} />
        {getQuickAmounts(amount, currency)
          .slice(0, isPhone ? 3 : undefined)
          .map(quickAmount => (
            <Button
              key={quickAmount}
              variant="tinted"
              className="grow"
              label={formatWholeMoney(quickAmount, currency)}
              onPress={() => setEntry({digits: '', quickAmount})}
            />
          ))}
      </View>
      <AmountKeypad digits={entry.digits} onChange={digits => setEntry({digits})} />
      <Button
        size="large"
        label={isPart ? 'Take the cash' : 'Complete sale'}
        isLoading={isSubmitting}
        isDisabled={isShort}
        disabledReason={
          isQueueFull ? `${MAX_QUEUED_SALE_COUNT} sales are waiting. Reconnect before taking more cash.` : undefined
        }
        onPress={() => onSubmit({tender: 'cash', amount, tendered})}
      />
    </>
  );
}
