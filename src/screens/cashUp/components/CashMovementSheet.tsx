import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {ChipGroup} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useReceiptPrinter} from '../../../hooks/useReceiptPrinter';
import {useToast} from '../../../hooks/useToast';
import {useCreateCashMovementMutation} from '../../../services/api';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {CashField} from './CashField';

const WORDING = {
  in: {title: 'Pay in', toast: 'Paid in', reasons: ['Extra change', 'From the safe']},
  out: {title: 'Pay out', toast: 'Paid out', reasons: ['To the bank', 'Postage', 'Shop supplies']},
};

const formSchema = z.object({
  amount: z.number('Enter the amount.').min(1, 'Enter the amount.'),
  reason: createTextSchema(LIMITS.nameLength, 'Say what it is for.'),
});

interface CashMovementSheetProps {
  cashUpId: string;
  direction: 'in' | 'out';
  onClose: () => void;
}

export function CashMovementSheet({cashUpId, direction, onClose}: CashMovementSheetProps) {
  const {title, toast, reasons} = WORDING[direction];
  const clientId = useClientId();
  const showToast = useToast();
  const {openCashDrawer} = useReceiptPrinter();
  const [createCashMovement] = useCreateCashMovementMutation();
  const {form, control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {amount: undefined, reason: ''},
    async onSubmit(values) {
      await createCashMovement({id: cashUpId, createCashMovementBody: {...values, clientId, direction}}).unwrap();
      void openCashDrawer();
      showToast(toast);
      onClose();
    },
  });
  return (
    <FormSheet title={title} onClose={onClose} form={formStatus} submitLabel={title}>
      <CashField control={control} name="amount" label="Amount" />
      <FormTextField control={control} name="reason" label="Reason" />
      <ChipGroup
        options={reasons.map(reason => ({value: reason, label: reason}))}
        value={form.watch('reason')}
        onChange={reason => form.setValue('reason', reason, {shouldDirty: true, shouldValidate: true})}
      />
    </FormSheet>
  );
}
