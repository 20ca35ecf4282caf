import {FormSwitchField, FormTextField} from '../../../components/form/FormFields';
import {FormSection} from '../../../components/form/FormLayout';
import {FormPage} from '../../../components/form/FormPage';
import {useAppForm} from '../../../hooks/useAppForm';
import {useShop} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useUpdateWebsiteSettingsMutation, type WebsiteSettings} from '../../../services/api';
import {convertSettingsToInput, createWebsiteFormSchema} from '../websiteForm';
import {FulfilmentFields} from './FulfilmentFields';
import {OpeningHoursFields} from './OpeningHoursFields';
import {PublicAddress} from './PublicAddress';

export function WebsiteForm({settings}: {settings: WebsiteSettings}) {
  const {currency} = useShop();
  const showToast = useToast();
  const [updateSettings] = useUpdateWebsiteSettingsMutation();
  const {control, ...formStatus} = useAppForm({
    schema: createWebsiteFormSchema(currency),
    defaultValues: convertSettingsToInput(settings, currency),
    async onSubmit(updateWebsiteSettingsBody) {
      await updateSettings({updateWebsiteSettingsBody}).unwrap();
      showToast('Website settings saved');
    },
  });

  return (
    <FormPage form={formStatus} submitLabel="Save">
      <FormSection title="Your website">
        <FormSwitchField
          control={control}
          name="webPublished"
          label="Publish website"
          hint="Anyone with the address can browse and order."
        />
        <PublicAddress settings={settings} />
      </FormSection>
      <FormSection title="Home page">
        <FormTextField control={control} name="headline" label="Headline" />
        <FormTextField control={control} name="webBlurb" kind="multiline" label="About the shop" />
        <FormTextField control={control} name="contactEmail" kind="email" label="Contact e-mail" />
      </FormSection>
      <OpeningHoursFields control={control} />
      <FulfilmentFields control={control} isOnlinePaymentAvailable={settings.onlinePaymentAvailable} />
      <FormSection title="Small print">
        <FormTextField control={control} name="terms" kind="multiline" label="Terms" />
        <FormTextField control={control} name="privacy" kind="multiline" label="Privacy" />
      </FormSection>
    </FormPage>
  );
}
