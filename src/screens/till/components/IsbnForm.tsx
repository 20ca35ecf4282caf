import {z} from 'zod';
import {normalizeIsbn} from '#domain/barcodes';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/form/FormFields';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useAppForm} from '../../../hooks/useAppForm';
import {INVALID_ISBN_MESSAGE} from '../../../utils/fieldSchemas';

/** Accepts any valid ISBN, and any other code that the catalogue knows. */
export function IsbnForm({onSubmit}: {onSubmit: (code: string) => void}) {
  const {catalogue} = useShopSync();
  const isAcceptedCode = (code: string) => normalizeIsbn(code) ?? catalogue.getSnapshot().index.findByCode(code);
  const {form, control, submitForm} = useAppForm({
    schema: z.object({code: z.string().refine(isAcceptedCode, INVALID_ISBN_MESSAGE)}),
    defaultValues: {code: ''},
    async onSubmit({code}) {
      onSubmit(code);
      form.resetField('code');
    },
  });
  return (
    <Card className="gap-3 p-4">
      <FormTextField
        control={control}
        name="code"
        kind="code"
        keyboardType="numbers-and-punctuation"
        label="Type the ISBN"
        onSubmitEditing={submitForm}
      />
      <Button variant="tinted" label="Add to basket" onPress={submitForm} />
    </Card>
  );
}
