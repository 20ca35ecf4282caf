import {LIMITS} from '#domain/limits';
import {formatDecimal} from '#domain/money';
import {FormTextField} from '../../components/form/FormFields';
import {FieldRow, FormSection} from '../../components/form/FormLayout';
import {FormPage} from '../../components/form/FormPage';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {useAppForm} from '../../hooks/useAppForm';
import {useShop} from '../../hooks/useSession';
import {useToast} from '../../hooks/useToast';
import {useUpdateShopMutation} from '../../services/api';
import {createMoneySchema, createTextSchema} from '../../utils/fieldSchemas';
import {ShopFields} from './components/ShopFields';
import {shopFormSchema} from './shopForm';

export function ShopSettingsScreen() {
  const shop = useShop();
  const showToast = useToast();
  const [updateShop] = useUpdateShopMutation();
  const {control, ...formStatus} = useAppForm({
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
      <FormPage form={formStatus} submitLabel="Save">
        <ShopFields control={control} />
        <FormSection title="On receipts and documents">
          <FormTextField control={control} name="address" kind="multiline" label="Address" />
          <FieldRow>
            <FormTextField control={control} name="phone" kind="phone" label="Phone" />
            <FormTextField control={control} name="taxNumber" kind="code" label="Tax number" />
          </FieldRow>
        </FormSection>
        <FormSection title="Refunds">
          <FormTextField
            control={control}
            name="managerRefundLimit"
            kind="decimal"
            label={`Refund limit (${shop.currency})`}
            hint="A manager approves refunds above this."
          />
        </FormSection>
      </FormPage>
    </SettingsPage>
  );
}
