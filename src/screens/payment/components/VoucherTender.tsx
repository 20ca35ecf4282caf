import {useState} from 'react';
import {View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {useFormatters} from '../../../hooks/useFormatters';
import {AmountKeypad} from './AmountKeypad';
import {AmountTile} from './AmountTile';
import type {TenderProps} from './TenderProps';

/** A voucher gives no change: it pays at most `amount`. */
export function VoucherTender({amount, isSubmitting, onSubmit}: TenderProps) {
  const {formatMoney} = useFormatters();
  const [digits, setDigits] = useState('');
  const [reference, setReference] = useState('');
  const [isReferenceMissing, setIsReferenceMissing] = useState(false);
  const voucherValue = digits === '' ? amount : Number(digits);
  const usedAmount = Math.min(voucherValue, amount);

  function submitVoucher() {
    setIsReferenceMissing(reference.trim() === '');
    if (reference.trim() !== '') onSubmit({tender: 'voucher', amount: usedAmount, reference});
  }

  return (
    <>
      <View className="flex-row gap-3">
        <AmountTile label="Voucher value" amount={voucherValue} />
        <AmountTile
          label={voucherValue < amount ? 'Still to pay' : 'Left on voucher'}
          amount={Math.abs(voucherValue - amount)}
          tone={voucherValue < amount ? 'warning' : 'success'}
        />
      </View>
      <TextField
        kind="code"
        label="Voucher number"
        returnKeyType="done"
        maxLength={LIMITS.shortTextLength}
        error={isReferenceMissing ? 'Enter the number printed on the voucher.' : undefined}
        value={reference}
        onChangeText={setReference}
      />
      <AmountKeypad digits={digits} onChange={setDigits} />
      <Button
        size="large"
        label={`Take ${formatMoney(usedAmount)} by voucher`}
        isLoading={isSubmitting}
        isDisabled={usedAmount === 0}
        onPress={submitVoucher}
      />
    </>
  );
}
