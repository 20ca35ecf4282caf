import {useState} from 'react';
import {View} from 'react-native';
import {formatWholeMoney} from '#domain/money';
import {Button} from '../../../components/Button';
import {Keypad} from '../../../components/Keypad';
import {getQuickAmounts} from '../../../features/checkout/quickAmounts';
import {useLayout} from '../../../hooks/useLayout';
import {useSaleQueue} from '../../../hooks/useSaleQueue';
import {useShop} from '../../../hooks/useSession';
import {MAX_QUEUED_SALE_COUNT} from '../../../sync/SaleQueue';
import {AmountTile} from './AmountTile';

interface CashTenderProps {
  amountDue: number;
  isSubmitting: boolean;
  onSubmit: (tendered: number) => void;
}

/** Until an amount is entered, the cash given is the exact amount due. */
export function CashTender({amountDue, isSubmitting, onSubmit}: CashTenderProps) {
  const {currency} = useShop();
  const {isPhone} = useLayout();
  const isQueueFull = useSaleQueue().entries.length >= MAX_QUEUED_SALE_COUNT;
  const [entry, setEntry] = useState<{digits: string; quickAmount?: number}>({digits: ''});
  const tendered = entry.quickAmount ?? (entry.digits === '' ? amountDue : Number(entry.digits));
  const isShort = tendered < amountDue;

  return (
    <>
      <View className="flex-row gap-3">
        <AmountTile label="Cash given" amount={tendered} />
        <AmountTile
          label={isShort ? 'Still to pay' : 'Change'}
          amount={Math.abs(tendered - amountDue)}
          tone={isShort ? 'warning' : 'success'}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="tinted" className="grow" label="Exact" onPress={() => setEntry({digits: ''})} />
        {getQuickAmounts(amountDue, currency)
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
      <Keypad digits={entry.digits} onChange={digits => setEntry({digits})} keyHeight={isPhone ? 52 : 68} />
      <Button
        size="large"
        label="Complete sale"
        isLoading={isSubmitting}
        isDisabled={isShort}
        disabledReason={
          isQueueFull ? `${MAX_QUEUED_SALE_COUNT} sales are waiting. Reconnect before taking more cash.` : undefined
        }
        onPress={() => onSubmit(tendered)}
      />
    </>
  );
}
