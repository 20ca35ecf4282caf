import {useState} from 'react';
import {z} from 'zod';
import {PAYOUT_METHODS, type PayoutMethod} from '#domain/accounts';
import {LIMITS} from '#domain/limits';
import {formatDecimal} from '#domain/money';
import {TENDER_LABELS} from '#domain/sales';
import {ChipGroup} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {usePayOutCreditMutation, type Customer} from '../../../services/api';
import {createMoneySchema, createTextSchema} from '../../../utils/fieldSchemas';
import {useAccountPayment} from '../useAccountPayment';

const TENDER_OPTIONS = PAYOUT_METHODS.map(value => ({value, label: TENDER_LABELS[value]}));

const WORDING: Record<PayoutMethod, {hint: string; submitLabel: string}> = {
  cash: {hint: 'The cash comes out of this till.', submitLabel: 'Pay out cash'},
  transfer: {hint: 'Send it from your bank yourself.', submitLabel: 'Record transfer'},
};

export function PayOutCreditSheet({customer, onClose}: {customer: Customer; onClose: () => void}) {
  const {currency} = useShop();
  const {formatMoney} = useFormatters();
  const showToast = useToast();
  const [payOutCredit] = usePayOutCreditMutation();
  const [tender, setTender] = useState<PayoutMethod>('cash');
  const {runPayment} = useAccountPayment(payment => {
    showToast(`${formatMoney(-payment.amount)} paid out`);
    onClose();
  });
  const {control, ...formStatus} = useAppForm({
    schema: z.object({
      amount: createMoneySchema(currency).refine(amount => amount > 0, 'Enter the amount to pay out.'),
      reference: createTextSchema(LIMITS.shortTextLength),
    }),
    defaultValues: {amount: formatDecimal(-customer.balanceMinor, currency), reference: ''},
    onSubmit: values =>
      runPayment(request =>
        payOutCredit({id: customer.id, payOutCreditBody: {...request, ...values, tender}}).unwrap(),
      ),
  });

  return (
    <FormSheet
      title="Pay out credit"
      subtitle={customer.name}
      onClose={onClose}
      form={formStatus}
      submitLabel={WORDING[tender].submitLabel}>
      <ChipGroup options={TENDER_OPTIONS} value={tender} onChange={setTender} />
      <FormTextField
        control={control}
        name="amount"
        kind="decimal"
        label={`Amount (${currency})`}
        hint={WORDING[tender].hint}
        selectTextOnFocus
      />
      <FormTextField control={control} name="reference" label="Reference (optional)" hint="Shown on their statement." />
    </FormSheet>
  );
}
