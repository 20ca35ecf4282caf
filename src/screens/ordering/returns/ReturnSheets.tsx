import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {formatDecimal} from '#domain/money';
import {FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {Text} from '../../../components/Text';
import {useAppForm} from '../../../hooks/useAppForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {
  useRecordSupplierCreditMutation,
  useShipSupplierReturnMutation,
  type SupplierReturn,
} from '../../../services/api';
import {createMoneySchema, createTextSchema} from '../../../utils/fieldSchemas';
import {formatCopies} from '../../../utils/text';

interface ReturnSheetProps {
  supplierReturn: SupplierReturn;
  onClose: () => void;
}

const referenceSchema = createTextSchema(LIMITS.shortTextLength);

export function ShipReturnSheet({supplierReturn: {id, qty, supplier, authorisationRef}, onClose}: ReturnSheetProps) {
  const showToast = useToast();
  const [shipReturn] = useShipSupplierReturnMutation();
  const form = useAppForm({
    schema: z.object({authorisationRef: referenceSchema}),
    defaultValues: {authorisationRef},
    async onSubmit(shipSupplierReturnBody) {
      await shipReturn({id, shipSupplierReturnBody}).unwrap();
      showToast(`${formatCopies(qty)} taken out of stock`);
      onClose();
    },
  });
  return (
    <FormSheet title="Send back" subtitle={supplier.name} form={form} submitLabel="Take out of stock" onClose={onClose}>
      <Text color="textSecondary">
        This takes {formatCopies(qty)} out of stock. Afterwards the return can’t be edited.
      </Text>
      <FormTextField
        control={form.control}
        name="authorisationRef"
        kind="code"
        label="Authorisation number"
        hint="From the supplier. It is printed on the returns note."
      />
    </FormSheet>
  );
}

export function CreditSheet({supplierReturn, onClose}: ReturnSheetProps) {
  const {id, status, expectedCredit, receivedCredit, creditRef} = supplierReturn;
  const {currency} = useShop();
  const {formatMoney} = useFormatters();
  const showToast = useToast();
  const [recordCredit] = useRecordSupplierCreditMutation();
  const form = useAppForm({
    schema: z.object({receivedCredit: createMoneySchema(currency), creditRef: referenceSchema, isFinal: z.boolean()}),
    defaultValues: {
      receivedCredit: formatDecimal(receivedCredit || expectedCredit, currency),
      creditRef,
      isFinal: status === 'credited',
    },
    async onSubmit(supplierCreditBody) {
      await recordCredit({id, supplierCreditBody}).unwrap();
      showToast('Credit recorded');
      onClose();
    },
  });
  const {control} = form;
  return (
    <FormSheet
      title="Record credit"
      subtitle={`${formatMoney(expectedCredit)} expected`}
      form={form}
      submitLabel="Save credit"
      onClose={onClose}>
      <FormTextField
        control={control}
        name="receivedCredit"
        kind="decimal"
        label={`Credited so far (${currency})`}
        hint="The total of every credit note for this return."
        selectTextOnFocus
      />
      <FormTextField control={control} name="creditRef" kind="code" label="Credit note number (optional)" />
      <FormSwitchField
        control={control}
        name="isFinal"
        label="No more credit is coming"
        hint="Closes the return even if it is short."
      />
    </FormSheet>
  );
}
