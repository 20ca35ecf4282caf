import {useState} from 'react';
import {View} from 'react-native';
import {scaleAmount} from '#domain/money';
import {SALE_TENDERS} from '#domain/sales';
import {Button} from '../../../components/Button';
import {useFormatters} from '../../../hooks/useFormatters';
import {AmountKeypad} from './AmountKeypad';
import {AmountTile} from './AmountTile';
import {MethodTiles, type PaymentMethod} from './MethodTiles';

const SHARES = [
  {label: 'Half', divisor: 2},
  {label: 'A third', divisor: 3},
  {label: 'A quarter', divisor: 4},
];

interface SplitTenderProps {
  amountDue: number;
  onSelect: (method: PaymentMethod, amount: number) => void;
}

export function SplitTender({amountDue, onSelect}: SplitTenderProps) {
  const {formatMoney} = useFormatters();
  const [entry, setEntry] = useState<{digits: string; shareAmount?: number}>({digits: ''});
  const amount = entry.shareAmount ?? Number(entry.digits);
  const isExcessive = amount > amountDue;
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
            onPress={() => setEntry({digits: '', shareAmount: scaleAmount(amountDue, 1, divisor)})}
          />
        ))}
      </View>
      <AmountKeypad digits={entry.digits} onChange={digits => setEntry({digits})} />
      <MethodTiles
        methods={SALE_TENDERS}
        labelPrefix={`Pay ${formatMoney(amount)}: `}
        isDisabled={() => amount === 0 || isExcessive}
        onSelect={method => onSelect(method, amount)}
      />
    </>
  );
}
