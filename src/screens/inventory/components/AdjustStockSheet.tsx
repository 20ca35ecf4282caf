import {useController, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {ChipGroup} from '../../../components/Chip';
import {FormSelectField, FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {createOptions} from '../../../components/form/SelectField';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useToast} from '../../../hooks/useToast';
import {useAdjustStockMutation, type Title} from '../../../services/api';
import {createIntegerSchema, createTextSchema} from '../../../utils/fieldSchemas';
import {formatNumber, joinDetails} from '../../../utils/text';

const DIRECTION_OPTIONS = createOptions<Direction>({remove: 'Take out of stock', add: 'Add to stock'});
const REASON_OPTIONS = [
  {value: '', label: 'Choose a reason'},
  ...['Count correction', 'Damaged', 'Lost or stolen', 'Found', 'Shop use', 'Other'].map(label => ({
    value: label,
    label,
  })),
];

const directionSchema = z.enum(['remove', 'add']);
type Direction = z.infer<typeof directionSchema>;

const formSchema = z.object({
  direction: directionSchema,
  qty: createIntegerSchema(1, LIMITS.stock),
  reason: z.string().min(1, 'Choose a reason.'),
  note: createTextSchema(LIMITS.nameLength),
});

function getSignedQty(direction: Direction, qty: number): number {
  return direction === 'add' ? qty : -qty;
}

export function AdjustStockSheet({title, onClose}: {title: Title; onClose: () => void}) {
  const clientId = useClientId();
  const showToast = useToast();
  const [adjustStock] = useAdjustStockMutation();
  const defaultDirection: Direction = title.onHand > 0 ? 'remove' : 'add';
  const {control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {direction: defaultDirection, qty: '1', reason: '', note: ''},
    async onSubmit({direction, qty, reason, note}) {
      const adjustStockBody = {clientId, qty: getSignedQty(direction, qty), reason: joinDetails(reason, note)};
      await adjustStock({id: title.id, adjustStockBody}).unwrap();
      showToast('Stock adjusted');
      onClose();
    },
  });
  const {field: directionField} = useController({control, name: 'direction'});
  const typedQty = formSchema.shape.qty.safeParse(useWatch({control, name: 'qty'})).data;
  const hint = typedQty
    ? `That makes ${formatNumber(title.onHand + getSignedQty(directionField.value, typedQty))} on hand.`
    : undefined;
  return (
    <FormSheet
      title="Adjust stock"
      subtitle={`${formatNumber(title.onHand)} on hand · ${title.title}`}
      onClose={onClose}
      form={formStatus}
      submitLabel="Save adjustment">
      <ChipGroup options={DIRECTION_OPTIONS} value={directionField.value} onChange={directionField.onChange} />
      <FormTextField control={control} name="qty" kind="integer" label="Copies" hint={hint} selectTextOnFocus />
      <FormSelectField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
