import {useMemo} from 'react';
import type {Control, Path} from 'react-hook-form';
import {FormSelectField, FormTextField} from '../../../components/form/FormFields';
import {FieldRow, FormSection} from '../../../components/form/FormLayout';
import {CURRENCY_OPTIONS, getTimeZoneOptions, type ShopFormInput} from '../shopForm';

export function ShopFields<Input extends ShopFormInput, Output>({control}: {control: Control<Input, unknown, Output>}) {
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(), []);
  const bindField = (name: keyof ShopFormInput) => ({control, name: name as Path<Input>});
  return (
    <FormSection title="Your shop">
      <FormTextField {...bindField('name')} kind="name" label="Shop name" />
      <FieldRow>
        <FormSelectField
          {...bindField('currency')}
          isSearchable
          label="Currency"
          hint="Fixed after the first sale."
          options={CURRENCY_OPTIONS}
        />
        <FormSelectField {...bindField('timeZone')} isSearchable label="Time zone" options={timeZoneOptions} />
      </FieldRow>
      <FieldRow>
        <FormTextField
          {...bindField('taxRatePct')}
          kind="decimal"
          label="Tax rate (%)"
          hint="Included in prices. A title can have its own."
        />
        <FormTextField {...bindField('returnsDays')} kind="integer" label="Returns window (days)" />
      </FieldRow>
      <FormTextField {...bindField('receiptFooter')} label="Receipt footer" />
    </FormSection>
  );
}
