import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {AccountPaymentMethod} from '#domain/accounts';
import {LIMITS} from '#domain/limits';
import {formatDecimal, parseMoney} from '#domain/money';
import {TENDER_LABELS} from '#domain/sales';
import {Banner} from '../../../components/Banner';
import {ChipGroup} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import type {Payment, RecordAccountPaymentBody} from '../../../services/api';
import {createMoneySchema, createTextSchema} from '../../../utils/fieldSchemas';
import {useAccountPayment} from '../useAccountPayment';

interface AccountPaymentSheetProps<Method extends AccountPaymentMethod> {
  title: string;
  customerName: string;
  /** The first is preselected. */
  methods: readonly [Method, ...Method[]];
  /** The field starts empty unless it is positive. */
  defaultAmount: number;
  getAmountHint: (amount: number, method: Method) => string;
  getSuccessMessage: (payment: Payment) => string;
  submitLabels: Record<Method, string>;
  sendPayment: (body: RecordAccountPaymentBody & {tender: Method}) => Promise<Payment>;
  onClose: () => void;
}

/** The form for money that moves into or out of an account. */
export function AccountPaymentSheet<Method extends AccountPaymentMethod>(props: AccountPaymentSheetProps<Method>) {
  const {methods, defaultAmount, onClose} = props;
  const {currency} = useShop();
  const showToast = useToast();
  const [tender, setTender] = useState(methods[0]);
  const {runPayment, cardSheet, failureMessage} = useAccountPayment(payment => {
    showToast(props.getSuccessMessage(payment));
    onClose();
  });
  const {control, ...formStatus} = useAppForm({
    schema: z.object({
      amount: createMoneySchema(currency).refine(amount => amount > 0, 'Enter the amount.'),
      reference: createTextSchema(LIMITS.shortTextLength),
    }),
    defaultValues: {amount: defaultAmount > 0 ? formatDecimal(defaultAmount, currency) : '', reference: ''},
    onSubmit: values => runPayment(request => props.sendPayment({...request, ...values, tender})),
  });
  const typedAmount = parseMoney(useWatch({control, name: 'amount'}), currency) ?? 0;

  return (
    <FormSheet
      title={props.title}
      subtitle={props.customerName}
      onClose={onClose}
      form={formStatus}
      submitLabel={props.submitLabels[tender]}>
      <ChipGroup
        options={methods.map(value => ({value, label: TENDER_LABELS[value]}))}
        value={tender}
        onChange={setTender}
      />
      <FormTextField
        control={control}
        name="amount"
        kind="decimal"
        label={`Amount (${currency})`}
        hint={props.getAmountHint(typedAmount, tender)}
        selectTextOnFocus
      />
      <FormTextField control={control} name="reference" label="Reference (optional)" hint="Shown on their statement." />
      <Banner message={failureMessage} />
      {cardSheet}
    </FormSheet>
  );
}
