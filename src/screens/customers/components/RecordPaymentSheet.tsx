import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {ACCOUNT_PAYMENT_METHODS, type AccountPaymentMethod} from '#domain/accounts';
import {LIMITS} from '#domain/limits';
import {formatDecimal, parseMoney} from '#domain/money';
import {TENDER_LABELS} from '#domain/sales';
import {Banner} from '../../../components/Banner';
import {ChipGroup} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useRecordAccountPaymentMutation, type Customer} from '../../../services/api';
import {createMoneySchema, createTextSchema} from '../../../utils/fieldSchemas';
import {useAccountPayment} from '../useAccountPayment';

const TENDER_OPTIONS = ACCOUNT_PAYMENT_METHODS.map(value => ({value, label: TENDER_LABELS[value]}));

const SUBMIT_LABELS: Record<AccountPaymentMethod, string> = {
  cash: 'Record cash',
  card: 'Charge card',
  transfer: 'Record transfer',
};

export function RecordPaymentSheet({customer, onClose}: {customer: Customer; onClose: () => void}) {
  const {currency} = useShop();
  const {formatMoney} = useFormatters();
  const showToast = useToast();
  const [recordAccountPayment] = useRecordAccountPaymentMutation();
  const [tender, setTender] = useState<AccountPaymentMethod>('cash');
  const {runPayment, cardSheet, failureMessage} = useAccountPayment(payment => {
    showToast(`Payment of ${formatMoney(payment.amount)} recorded`);
    onClose();
  });
  const {control, ...formStatus} = useAppForm({
    schema: z.object({
      amount: createMoneySchema(currency).refine(amount => amount > 0, 'Enter the amount paid.'),
      reference: createTextSchema(LIMITS.shortTextLength),
    }),
    defaultValues: {
      amount: customer.balanceMinor > 0 ? formatDecimal(customer.balanceMinor, currency) : '',
      reference: '',
    },
    onSubmit: values =>
      runPayment(request =>
        recordAccountPayment({id: customer.id, recordAccountPaymentBody: {...request, ...values, tender}}).unwrap(),
      ),
  });
  const newBalance = customer.balanceMinor - (parseMoney(useWatch({control, name: 'amount'}), currency) ?? 0);

  return (
    <FormSheet
      title="Record payment"
      subtitle={customer.name}
      onClose={onClose}
      form={formStatus}
      submitLabel={SUBMIT_LABELS[tender]}>
      <ChipGroup options={TENDER_OPTIONS} value={tender} onChange={setTender} />
      <FormTextField
        control={control}
        name="amount"
        kind="decimal"
        label={`Amount (${currency})`}
        hint={`Leaves ${formatMoney(Math.abs(newBalance))} ${newBalance < 0 ? 'in credit' : 'to pay'}.`}
        selectTextOnFocus
      />
      <FormTextField control={control} name="reference" label="Reference (optional)" hint="Shown on their statement." />
      <Banner message={failureMessage} />
      {cardSheet}
    </FormSheet>
  );
}
