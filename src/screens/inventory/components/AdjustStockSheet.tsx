import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {FormSelectField, FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {createOptions} from '../../../components/form/SelectField';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useToast} from '../../../hooks/useToast';
import {useAdjustStockMutation, type Title} from '../../../services/api';
import {createIntegerSchema, createTextSchema} from '../../../utils/fieldSchemas';
import {joinDetails} from '../../../utils/text';

const DIRECTION_OPTIONS = createOptions({remove: 'Take out of stock', add: 'Add to stock'});
const REASON_OPTIONS = [
  {value: '', label: 'Choose a reason'},
  ...['Count correction', 'Damaged', 'Lost or stolen', 'Found', 'Shop use', 'Other'].map(label => ({
    value: label,
    label,
  })),
];

const formSchema = z.object({
  direction: z.string(),
  qty: createIntegerSchema(1, LIMITS.stock),
  reason: z.string().min(1, 'Choose a reason.'),
  note: createTextSchema(LIMITS.nameLength),
});

export function AdjustStockSheet({title, onClose}: {title: Title; onClose: () => void}) {
  const clientId = useClientId();
  const showToast = useToast();
  const [adjustStock] = useAdjustStockMutation();
  const {control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {direction: title.onHand > 0 ? 'remove' : 'add', qty: '1', reason: '', note: ''},
    async onSubmit({direction, qty, reason, note}) {
      const adjustStockBody = {clientId, qty: direction === 'add' ? qty : -qty, reason: joinDetails(reason, note)};
      await adjustStock({id: title.id, adjustStockBody}).unwrap();
      showToast('Stock adjusted');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Adjust stock"
      subtitle={`${title.onHand} on hand · ${title.title}`}
      onClose={onClose}
      form={formStatus}
      submitLabel="Save adjustment">
      <FormSelectField control={control} name="direction" label="Change" options={DIRECTION_OPTIONS} />
      <FormTextField control={control} name="qty" kind="integer" label="Copies" selectTextOnFocus />
      <FormSelectField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
