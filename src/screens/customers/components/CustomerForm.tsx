import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/FormFields';
import {FieldRow, FormLayout, FormSection} from '../../../components/form/FormLayout';
import {UnsavedChangesGuard} from '../../../components/form/UnsavedChangesGuard';
import {
  createCustomerFormSchema,
  getCustomerInput,
  type CustomerFormOutput,
} from '../../../features/customers/customerForm';
import {useAppForm} from '../../../hooks/useAppForm';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {usePermission, useShop} from '../../../hooks/useSession';
import type {Customer} from '../../../services/api';

const MANAGER_ONLY_HINT = 'Only a manager can change this.';

interface CustomerFormProps {
  /** Omitted for a new customer. */
  customer?: Customer;
  onSubmit: (values: CustomerFormOutput) => Promise<void>;
}

export function CustomerForm({customer, onSubmit}: CustomerFormProps) {
  const {currency} = useShop();
  const offlineReason = useOfflineReason();
  const canSetCredit = usePermission('customers:credit');
  const {control, submitForm, isSubmitting, hasUnsavedChanges, formError} = useAppForm({
    schema: createCustomerFormSchema(currency),
    defaultValues: getCustomerInput(customer, currency),
    onSubmit,
  });
  const creditFieldProps = {control, kind: 'decimal', readOnly: !canSetCredit} as const;

  return (
    <FormLayout
      footer={
        <>
          <Banner message={formError} />
          <Button label="Save customer" isLoading={isSubmitting} disabledReason={offlineReason} onPress={submitForm} />
        </>
      }>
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
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </FormLayout>
  );
}
