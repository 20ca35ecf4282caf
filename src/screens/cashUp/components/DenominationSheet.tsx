import {useState} from 'react';
import {View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {sumBy} from '#domain/money';
import {Button} from '../../../components/Button';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {Money} from '../../../components/Money';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {useFormatters} from '../../../hooks/useFormatters';

export type DenominationCounts = Record<number, number>;

interface DenominationSheetProps {
  denominations: readonly number[];
  counts: DenominationCounts;
  onChange: (counts: DenominationCounts) => void;
  onSubmit: (total: number) => void;
  onClose: () => void;
}

export function DenominationSheet({denominations, counts, onChange, onSubmit, onClose}: DenominationSheetProps) {
  const {formatMoney} = useFormatters();
  const [typedDenomination, setTypedDenomination] = useState<number | null>(null);
  const getCount = (denomination: number) => counts[denomination] ?? 0;
  const total = sumBy(denominations, denomination => denomination * getCount(denomination));

  function setCount(denomination: number, count: number) {
    setTypedDenomination(null);
    onChange({...counts, [denomination]: count});
  }

  return (
    <Sheet
      title="Notes and coins"
      subtitle="Tap a number to type it."
      onClose={onClose}
      footer={<Button label={`Use ${formatMoney(total)}`} onPress={() => onSubmit(total)} />}>
      <View className="gap-1.5">
        {denominations.map(denomination => (
          <View key={denomination} className="flex-row items-center gap-3">
            <Money amount={denomination} className="flex-1" />
            <Stepper
              label={formatMoney(denomination)}
              value={getCount(denomination)}
              max={LIMITS.qty}
              onChange={count => setCount(denomination, count)}
              onPressValue={() => setTypedDenomination(denomination)}
            />
            <Money
              amount={denomination * getCount(denomination)}
              variant="body"
              color="textSecondary"
              className="flex-1 text-right"
            />
          </View>
        ))}
      </View>
      {typedDenomination !== null && (
        <KeypadSheet
          title={`How many of ${formatMoney(typedDenomination)}?`}
          initialValue={getCount(typedDenomination)}
          max={LIMITS.qty}
          submitLabel="Set count"
          onSubmit={count => setCount(typedDenomination, count)}
          onClose={() => setTypedDenomination(null)}
        />
      )}
    </Sheet>
  );
}
