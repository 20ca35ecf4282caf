import {z} from 'zod';
import {useAppForm} from '../../hooks/useAppForm';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useSaleQueue} from '../../hooks/useSaleQueue';
import {useToast} from '../../hooks/useToast';
import {useEmailReceiptMutation} from '../../services/api';
import {emailSchema} from '../../utils/fieldSchemas';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {FormSwitchField, FormTextField} from '../form/FormFields';
import {Sheet} from '../Sheet';

const formSchema = z.object({email: emailSchema, isGift: z.boolean()});

interface EmailReceiptSheetProps {
  saleClientId: string;
  defaultEmail: string;
  onClose: () => void;
}

export function EmailReceiptSheet({saleClientId, defaultEmail, onClose}: EmailReceiptSheetProps) {
  const showToast = useToast();
  const isQueued = useSaleQueue().entries.some(entry => entry.receiptSale.clientId === saleClientId);
  const disabledReason = useOfflineReason() ?? (isQueued ? 'Waiting for this sale to sync' : undefined);
  const [emailReceipt] = useEmailReceiptMutation();
  const {control, submitForm, isSubmitting, formError} = useAppForm({
    schema: formSchema,
    defaultValues: {email: defaultEmail, isGift: false},
    async onSubmit(values) {
      await emailReceipt({emailReceiptBody: {...values, saleClientId}}).unwrap();
      showToast(`Receipt on its way to ${values.email}`);
      onClose();
    },
  });
  return (
    <Sheet
      title="E-mail receipt"
      onClose={onClose}
      footer={
        <Button label="Send receipt" isLoading={isSubmitting} disabledReason={disabledReason} onPress={submitForm} />
      }>
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label="E-mail address"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={disabledReason ? undefined : submitForm}
      />
      <FormSwitchField control={control} name="isGift" label="Send as a gift receipt" hint="Leaves out the prices." />
      <Banner message={formError} />
    </Sheet>
  );
}
