import {LIMITS} from '#domain/limits';
import {formatDecimal} from '#domain/money';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/form/FormFields';
import {FieldRow, FormLayout, FormSection} from '../../components/form/FormLayout';
import {UnsavedChangesGuard} from '../../components/form/UnsavedChangesGuard';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {useAppForm} from '../../hooks/useAppForm';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useShop} from '../../hooks/useSession';
import {useToast} from '../../hooks/useToast';
import {useUpdateShopMutation} from '../../services/api';
import {createMoneySchema, createTextSchema} from '../../utils/fieldSchemas';
import {ShopFields} from './components/ShopFields';
import {shopFormSchema} from './shopForm';

export function ShopSettingsScreen() {
  const shop = useShop();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [updateShop] = useUpdateShopMutation();
  const {control, submitForm, isSubmitting, hasUnsavedChanges, formError} = useAppForm({
    schema: shopFormSchema.extend({
      managerRefundLimit: createMoneySchema(shop.currency),
      address: createTextSchema(LIMITS.noteLength),
      phone: createTextSchema(LIMITS.shortTextLength),
      taxNumber: createTextSchema(LIMITS.shortTextLength),
    }),
    defaultValues: {
      ...shop,
      taxRatePct: String(shop.taxRatePct),
      returnsDays: String(shop.returnsDays),
      managerRefundLimit: formatDecimal(shop.managerRefundLimit, shop.currency),
    },
    async onSubmit(updateShopBody) {
      await updateShop({updateShopBody}).unwrap();
      showToast('Shop settings saved');
    },
  });

  return (
    <SettingsPage route="ShopSettings">
      <FormLayout
        footer={
          <>
            <Banner message={formError} />
            <Button label="Save" isLoading={isSubmitting} disabledReason={offlineReason} onPress={submitForm} />
          </>
        }>
        <ShopFields control={control} />
        <FormSection title="On receipts and documents">
          <FormTextField control={control} name="address" kind="multiline" label="Address" />
          <FieldRow>
            <FormTextField control={control} name="phone" kind="phone" label="Phone" />
            <FormTextField control={control} name="taxNumber" kind="code" label="Tax number" />
          </FieldRow>
        </FormSection>
        <FormSection title="Returns">
          <FormTextField
            control={control}
            name="managerRefundLimit"
            kind="decimal"
            label={`Refund limit (${shop.currency})`}
            hint="A manager approves refunds above this."
          />
        </FormSection>
      </FormLayout>
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </SettingsPage>
  );
}
