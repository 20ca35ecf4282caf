import {useWatch, type Control} from 'react-hook-form';
import {Banner} from '../../../components/Banner';
import {FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FieldRow, FormSection} from '../../../components/form/FormLayout';
import {useShop} from '../../../hooks/useSession';
import type {WebsiteFormInput, WebsiteFormOutput} from '../websiteForm';

interface FulfilmentFieldsProps {
  control: Control<WebsiteFormInput, unknown, WebsiteFormOutput>;
  isOnlinePaymentAvailable: boolean;
}

export function FulfilmentFields({control, isOnlinePaymentAvailable}: FulfilmentFieldsProps) {
  const {currency} = useShop();
  const [collectionEnabled, deliveryEnabled] = useWatch({control, name: ['collectionEnabled', 'deliveryEnabled']});
  const canOrder = collectionEnabled || (deliveryEnabled && isOnlinePaymentAvailable);
  return (
    <FormSection title="Collection and delivery">
      <FormSwitchField
        control={control}
        name="collectionEnabled"
        label="Collection"
        hint={`Shoppers ${isOnlinePaymentAvailable ? 'pay online, or ' : ''}reserve and pay at the till.`}
      />
      <FormSwitchField
        control={control}
        name="deliveryEnabled"
        label="Delivery"
        hint={
          isOnlinePaymentAvailable
            ? 'Shoppers pay online and you post the books.'
            : 'Offered once whoever runs your server has set up online payment.'
        }
      />
      <FieldRow>
        <FormTextField control={control} name="collectionDays" kind="integer" label="Days to collect a reservation" />
        <FormTextField control={control} name="shippingFee" kind="decimal" label={`Shipping fee (${currency})`} />
      </FieldRow>
      {!canOrder && <Banner tone="warning" message="Shoppers can browse but not order." />}
    </FormSection>
  );
}
