import {MANAGER_ONLY_HINT} from '../../../components/form/FieldFrame';
import {FormTextField} from '../../../components/form/FormFields';
import {FieldRow, FormSection} from '../../../components/form/FormLayout';
import {FormPage} from '../../../components/form/FormPage';
import {
  createCustomerFormSchema,
  getCustomerInput,
  type CustomerFormOutput,
} from '../../../features/customers/customerForm';
import {useAppForm} from '../../../hooks/useAppForm';
import {usePermission, useShop} from '../../../hooks/useSession';
import type {Customer} from '../../../services/api';

interface CustomerFormProps {
  /** Omitted for a new customer. */
  customer?: Customer;
  onSubmit: (values: CustomerFormOutput) => Promise<void>;
}

export function CustomerForm({customer, onSubmit}: CustomerFormProps) {
  const {currency} = useShop();
  const canSetCredit = usePermission('customers:credit');
  const {control, ...formStatus} = useAppForm({
    schema: createCustomerFormSchema(currency),
    defaultValues: getCustomerInput(customer, currency),
    onSubmit,
  });
  const creditFieldProps = {control, kind: 'decimal', readOnly: !canSetCredit} as const;

  return (
    <FormPage form={formStatus} submitLabel="Save customer">
      <FormSection title="Contact">
        <FormTextField control={control} name="name" kind="name" label="Name" />
        <FieldRow>
          <FormTextField control={control} name="email" kind="email" label="E-mail" />
          <FormTextField control={control} name="phone" kind="phone" label="Phone" />
        </FieldRow>
        <FieldRow>
          <FormTextField control={control} name="address" kind="multiline" label="Address" hint="For statements." />
          <FormTextField control={control} name="notes" kind="multiline" label="Notes" hint="Only staff see these." />
        </FieldRow>
      </FormSection>
      <FormSection title="Account">
        <FieldRow>
          <FormTextField
            {...creditFieldProps}
            name="creditLimitMinor"
            label={`Credit limit (${currency})`}
            hint={canSetCredit ? 'Blank allows no credit.' : MANAGER_ONLY_HINT}
          />
          <FormTextField
            {...creditFieldProps}
            name="discountPct"
            label="Standing discount (%)"
            hint={canSetCredit ? 'Applied at the till.' : MANAGER_ONLY_HINT}
          />
          {canSetCredit && !customer && (
            <FormTextField
              {...creditFieldProps}
              name="openingBalanceMinor"
              label={`Already owed (${currency})`}
              hint="From your old records."
            />
          )}
        </FieldRow>
      </FormSection>
    </FormPage>
  );
}
