import {useState} from 'react';
import {View} from 'react-native';
import {scaleAmount} from '#domain/money';
import {SALE_TENDERS} from '#domain/sales';
import {Button} from '../../../components/Button';
import {SectionLabel} from '../../../components/SectionLabel';
import {useFormatters} from '../../../hooks/useFormatters';
import {AmountKeypad} from './AmountKeypad';
import {AmountTile} from './AmountTile';
import {MethodTiles, type PaymentMethod} from './MethodTiles';

const SHARES = [
  {label: 'Half', divisor: 2},
  {label: 'A third', divisor: 3},
  {label: 'A quarter', divisor: 4},
];

interface SplitEntry {
  digits: string;
  shareAmount?: number;
}

function getEntryAmount({digits, shareAmount}: SplitEntry): number {
  return shareAmount ?? Number(digits);
}

interface SplitTenderProps {
  amountDue: number;
  onAmountChange: (amount: number) => void;
  onSelect: (method: PaymentMethod) => void;
}

export function SplitTender({amountDue, onAmountChange, onSelect}: SplitTenderProps) {
  const {formatMoney} = useFormatters();
  const [entry, setEntry] = useState<SplitEntry>({digits: ''});
  const amount = getEntryAmount(entry);
  const isExcessive = amount > amountDue;

  function changeEntry(newEntry: SplitEntry) {
    setEntry(newEntry);
    onAmountChange(getEntryAmount(newEntry));
  }

  return (
    <>
      <View className="flex-row gap-3">
        <AmountTile label="Pay now" amount={amount} />
        <AmountTile
          label={isExcessive ? 'Too much by' : 'Then left'}
          amount={Math.abs(amountDue - amount)}
          tone={isExcessive ? 'danger' : 'primary'}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {SHARES.map(({label, divisor}) => (
          <Button
            key={label}
            variant="tinted"
            className="grow"
            label={label}
            onPress={() => changeEntry({digits: '', shareAmount: scaleAmount(amountDue, 1, divisor)})}
          />
        ))}
      </View>
      <AmountKeypad digits={entry.digits} onChange={digits => changeEntry({digits})} />
      <SectionLabel label={amount === 0 ? 'Enter an amount, then choose' : `Pay ${formatMoney(amount)} by`} />
      <MethodTiles
        methods={SALE_TENDERS}
        labelPrefix={`Pay ${formatMoney(amount)}: `}
        isDisabled={() => amount === 0 || isExcessive}
        onSelect={onSelect}
      />
    </>
  );
}
