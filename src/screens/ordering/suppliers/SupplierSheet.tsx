import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {MAX_LEAD_DAYS} from '#domain/ordering';
import {FormTextField} from '../../../components/form/FormFields';
import {FieldRow} from '../../../components/form/FormLayout';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useToast} from '../../../hooks/useToast';
import {useCreateSupplierMutation, useUpdateSupplierMutation, type Supplier} from '../../../services/api';
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
  optionalEmailSchema,
  percentSchema,
} from '../../../utils/fieldSchemas';

const formSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter the supplier’s name.'),
  email: optionalEmailSchema,
  accountRef: createTextSchema(LIMITS.shortTextLength),
  leadDays: allowBlank(createIntegerSchema(0, MAX_LEAD_DAYS)).transform(days => days ?? 0),
  discountPct: allowBlank(percentSchema).transform(percent => percent ?? 0),
});

interface SupplierSheetProps {
  /** Undefined for a new supplier. */
  supplier?: Supplier;
  onSaved?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({supplier, onSaved, onClose}: SupplierSheetProps) {
  const clientId = useClientId();
  const showToast = useToast();
  const [createSupplier] = useCreateSupplierMutation();
  const [updateSupplier] = useUpdateSupplierMutation();
  const {name = '', email = '', accountRef = '', leadDays = '', discountPct = ''} = supplier ?? {};
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {name, email, accountRef, leadDays: String(leadDays), discountPct: String(discountPct)},
    async onSubmit(fields) {
      const request = supplier
        ? updateSupplier({id: supplier.id, updateSupplierBody: fields})
        : createSupplier({createSupplierBody: {...fields, clientId}});
      const savedSupplier = await request.unwrap();
      showToast('Supplier saved');
      onSaved?.(savedSupplier);
      onClose();
    },
  });
  const {control} = form;
  return (
    <FormSheet
      title={supplier ? 'Edit supplier' : 'Add supplier'}
      form={form}
      submitLabel="Save supplier"
      onClose={onClose}>
      <FormTextField control={control} name="name" kind="name" label="Name" />
      <FormTextField control={control} name="email" kind="email" label="E-mail for orders" />
      <FormTextField control={control} name="accountRef" kind="code" label="Your account reference" />
      <FieldRow>
        <FormTextField
          control={control}
          name="leadDays"
          kind="integer"
          label="Lead days"
          hint="From order to delivery."
        />
        <FormTextField
          control={control}
          name="discountPct"
          kind="decimal"
          label="Usual discount (%)"
          hint="Off the cover price."
        />
      </FieldRow>
    </FormSheet>
  );
}
