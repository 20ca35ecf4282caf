import {useState} from 'react';
import {useController} from 'react-hook-form';
import {z} from 'zod';
import {normalizeIsbn} from '#domain/barcodes';
import {LIMITS} from '#domain/limits';
import {Button} from '../../../components/Button';
import {CustomerPickerSheet} from '../../../components/CustomerPickerSheet';
import {FormTextField} from '../../../components/form/FormFields';
import {FieldRow, FormSection} from '../../../components/form/FormLayout';
import {FormPage} from '../../../components/form/FormPage';
import {PressableField} from '../../../components/form/PressableField';
import {Screen} from '../../../components/shell/Screen';
import {TitlePickerSheet} from '../../../components/TitlePickerSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useClientId} from '../../../hooks/useClientId';
import {useFormatters} from '../../../hooks/useFormatters';
import {useToast} from '../../../hooks/useToast';
import type {RouteProps} from '../../../navigation/types';
import {useCreateSpecialOrderMutation, type Customer} from '../../../services/api';
import {createIntegerSchema, createTextSchema, optionalEmailSchema} from '../../../utils/fieldSchemas';
import {joinDetails} from '../../../utils/text';
import {OpenOrderList} from '../orders/OpenOrders';

const formSchema = z
  .object({
    titleId: z.string().min(1, 'Choose the book.'),
    qty: createIntegerSchema(1, LIMITS.qty),
    name: createTextSchema(LIMITS.nameLength, 'Enter the customer’s name.'),
    email: optionalEmailSchema,
    phone: createTextSchema(LIMITS.shortTextLength),
    note: createTextSchema(LIMITS.noteLength),
  })
  .refine(({email, phone}) => email !== '' || phone !== '', {
    path: ['email'],
    message: 'Enter an e-mail address or a phone number.',
  });

export function SpecialOrderFormScreen({navigation, route}: RouteProps<'SpecialOrderForm'>) {
  const clientId = useClientId();
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const {index} = useCatalogue();
  const [createOrder] = useCreateSpecialOrderMutation();
  const [customer, setCustomer] = useState<Customer>();
  const [openSheet, setOpenSheet] = useState<'title' | 'customer' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const {form, control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {titleId: route.params?.titleId ?? '', qty: '1', name: '', email: '', phone: '', note: ''},
    async onSubmit(fields) {
      // A name that was typed over belongs to someone else.
      const customerId = fields.name === customer?.name ? customer.id : undefined;
      await createOrder({createSpecialOrderBody: {...fields, clientId, customerId}}).unwrap();
      showToast(`Special order saved for ${fields.name}`);
      navigation.goBack();
    },
  });
  const titleField = useController({control, name: 'titleId'});
  const title = index.findById(titleField.field.value);

  function selectTitle({id}: {id: string}) {
    titleField.field.onChange(id);
    closeSheet();
  }

  function selectCustomer(selectedCustomer: Customer) {
    setCustomer(selectedCustomer);
    for (const field of ['name', 'email', 'phone'] as const) {
      form.setValue(field, selectedCustomer[field], {shouldDirty: true, shouldValidate: true});
    }
  }

  function openAddTitle(query: string) {
    closeSheet();
    navigation.navigate('AddTitle', {code: normalizeIsbn(query) ?? undefined, hasNoStock: true});
  }

  return (
    <Screen title="Order for a customer" onBack={() => navigation.goBack()}>
      <FormPage form={formStatus} submitLabel="Save special order">
        <FormSection title="The book">
          <PressableField
            label="Title"
            icon="magnify"
            valueText={title ? joinDetails(title.title, title.author, formatMoney(title.priceMinor)) : 'Search or scan'}
            error={titleField.fieldState.error?.message}
            onPress={() => setOpenSheet('title')}
          />
          {title && <OpenOrderList titleId={title.id} />}
          <FieldRow>
            <FormTextField control={control} name="qty" kind="integer" label="Copies" selectTextOnFocus />
            <FormTextField control={control} name="note" label="Note (optional)" />
          </FieldRow>
        </FormSection>
        <FormSection title="The customer">
          <Button
            variant="tinted"
            icon="account-search-outline"
            label="Choose a customer"
            onPress={() => setOpenSheet('customer')}
          />
          <FormTextField control={control} name="name" kind="name" label="Name" />
          <FieldRow>
            <FormTextField
              control={control}
              name="email"
              kind="email"
              label="E-mail"
              hint="We write when it arrives."
            />
            <FormTextField control={control} name="phone" kind="phone" label="Phone" />
          </FieldRow>
        </FormSection>
      </FormPage>
      {openSheet === 'title' && (
        <TitlePickerSheet
          isTrackedOnly
          renderNoMatchActions={query => (
            <Button variant="secondary" icon="plus" label="Create title" onPress={() => openAddTitle(query)} />
          )}
          onSelect={selectTitle}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customer' && <CustomerPickerSheet onSelect={selectCustomer} onClose={closeSheet} />}
    </Screen>
  );
}
