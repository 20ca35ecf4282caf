import {useWatch} from 'react-hook-form';
import {FORMAT_LABELS} from '#domain/stock';
import {MANAGER_ONLY_HINT} from '../../../components/form/FieldFrame';
import {FormSelectField, FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FieldRow, FormSection} from '../../../components/form/FormLayout';
import {FormPage} from '../../../components/form/FormPage';
import {createOptions} from '../../../components/form/SelectField';
import {useAppForm} from '../../../hooks/useAppForm';
import {usePermission, useShop} from '../../../hooks/useSession';
import {createTitleFormSchema, type TitleFormInput, type TitleFormOutput} from '../titleForm';
import {PreferredSupplierField} from './PreferredSupplierField';
import {ReferenceFill} from './ReferenceFill';

const FORMAT_OPTIONS = createOptions(FORMAT_LABELS);

interface TitleFormProps {
  isNew: boolean;
  defaultValues: TitleFormInput;
  onSubmit: (values: TitleFormOutput) => Promise<void>;
}

export function TitleForm({isNew, defaultValues, onSubmit}: TitleFormProps) {
  const {currency, taxRatePct} = useShop();
  const isPriceLocked = !usePermission('prices:write') && !isNew;
  const isWebLocked = !usePermission('website:write');
  const {form, control, ...formStatus} = useAppForm({
    schema: createTitleFormSchema(currency),
    defaultValues,
    onSubmit,
  });
  const trackStock = useWatch({control, name: 'trackStock'});
  const priceFieldProps = {control, kind: 'decimal', readOnly: isPriceLocked} as const;

  return (
    <FormPage form={formStatus} submitLabel="Save title">
      {isNew && <ReferenceFill form={form} />}
      <FormSection title="The book">
        <FieldRow>
          <FormTextField
            control={control}
            name="isbn"
            kind="code"
            keyboardType="numbers-and-punctuation"
            label="ISBN"
            hint="Leave blank if it isn’t a book."
          />
          <FormSelectField control={control} name="format" label="Format" options={FORMAT_OPTIONS} />
        </FieldRow>
        <FormTextField control={control} name="title" kind="name" label="Title" />
        <FieldRow>
          <FormTextField control={control} name="author" kind="name" label="Author" />
          <FormTextField control={control} name="publisher" kind="name" label="Publisher" />
        </FieldRow>
      </FormSection>
      <FormSection title="Price">
        <FieldRow>
          <FormTextField
            {...priceFieldProps}
            name="priceMinor"
            label={`Price (${currency})`}
            hint={isPriceLocked ? MANAGER_ONLY_HINT : 'Including tax.'}
          />
          <FormTextField {...priceFieldProps} name="costMinor" label={`Cost (${currency})`} />
          <FormTextField
            {...priceFieldProps}
            name="taxRatePct"
            label="Tax rate (%)"
            hint={`Blank uses the shop’s ${taxRatePct}%.`}
          />
        </FieldRow>
        <PreferredSupplierField form={form} isCostLocked={isPriceLocked} />
        <FormSwitchField
          control={control}
          name="openPrice"
          label="Type the price at the till"
          hint="For second-hand books and one-offs."
          isDisabled={isPriceLocked}
        />
      </FormSection>
      <FormSection title="Stock">
        <FormSwitchField
          control={control}
          name="trackStock"
          label="Count stock"
          hint="Turn off for gift wrap and services."
        />
        <FieldRow>
          {trackStock && isNew && (
            <FormTextField control={control} name="onHand" kind="integer" label="Copies in stock" />
          )}
          {trackStock && (
            <FormTextField
              control={control}
              name="reorderLevel"
              kind="integer"
              label="Reorder level"
              hint="Blank never reorders."
            />
          )}
          <FormTextField control={control} name="location" kind="name" label="Location" />
        </FieldRow>
      </FormSection>
      <FormSection title="Till and website">
        <FormTextField
          control={control}
          name="barcode"
          kind="code"
          label="Other barcode"
          hint="For cards, gifts and your own labels."
        />
        <FormSwitchField control={control} name="quickKey" label="Quick key" hint="Always one tap away on the till." />
        <FormSwitchField
          control={control}
          name="onWeb"
          label="Show on website"
          hint={isWebLocked ? MANAGER_ONLY_HINT : undefined}
          isDisabled={isWebLocked}
        />
        <FormTextField control={control} name="description" kind="multiline" label="Description" />
      </FormSection>
    </FormPage>
  );
}
