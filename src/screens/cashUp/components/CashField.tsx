import {useState} from 'react';
import {useController, type Control, type FieldValues, type Path} from 'react-hook-form';
import {LIMITS} from '#domain/limits';
import {Button} from '../../../components/Button';
import {PressableField} from '../../../components/form/PressableField';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {DENOMINATIONS_BY_CURRENCY} from '../../../features/cashUp/denominations';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {DenominationSheet, type DenominationCounts} from './DenominationSheet';

interface CashFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** A field in minor units, which is undefined until it is entered. */
  name: Path<Input>;
  label: string;
  /** Also offers counting note by note. */
  isCountable?: boolean;
}

/** An amount entered on the keypad, so that a barcode scanner cannot type into it. */
export function CashField<Input extends FieldValues, Output>(props: CashFieldProps<Input, Output>) {
  const {control, name, label, isCountable} = props;
  const {field, fieldState} = useController({control, name});
  const {formatMoney} = useFormatters();
  const denominations = DENOMINATIONS_BY_CURRENCY[useShop().currency];
  const [counts, setCounts] = useState<DenominationCounts>({});
  const [openSheet, setOpenSheet] = useState<'keypad' | 'denominations' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const amount: number | undefined = field.value;

  function submitAmount(value: number) {
    field.onChange(value);
    closeSheet();
  }

  return (
    <>
      <PressableField
        label={label}
        icon="dialpad"
        error={fieldState.error?.message}
        valueText={amount === undefined ? 'Enter the amount' : formatMoney(amount)}
        onPress={() => setOpenSheet('keypad')}
      />
      {isCountable && denominations && (
        <Button
          variant="tinted"
          icon="calculator-variant-outline"
          label="Count notes and coins"
          onPress={() => setOpenSheet('denominations')}
        />
      )}
      {openSheet === 'keypad' && (
        <KeypadSheet
          title={label}
          initialValue={amount}
          max={LIMITS.amount}
          formatValue={formatMoney}
          submitLabel="Set amount"
          onSubmit={submitAmount}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'denominations' && denominations && (
        <DenominationSheet
          denominations={denominations}
          counts={counts}
          onChange={setCounts}
          onSubmit={submitAmount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
