import moment from 'moment-timezone';
import {View} from 'react-native';
import {LIMITS} from '#domain/limits';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/form/FormFields';
import {FormLayout, FormSection} from '../../components/form/FormLayout';
import {Header} from '../../components/shell/Header';
import {Pane} from '../../components/shell/Pane';
import {Text} from '../../components/Text';
import {signOut} from '../../features/session/sessionThunks';
import {useAppForm} from '../../hooks/useAppForm';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch} from '../../hooks/useStore';
import {useCreateShopMutation, useGetSessionQuery} from '../../services/api';
import {createTextSchema} from '../../utils/fieldSchemas';
import {BrandPanel} from '../auth/components/BrandPanel';
import {ShopFields} from './components/ShopFields';
import {shopFormSchema} from './shopForm';

const formSchema = shopFormSchema.extend({ownerName: createTextSchema(LIMITS.nameLength)});

export function ShopSetupScreen() {
  const dispatch = useAppDispatch();
  const {isWide, paddingClass} = useLayout();
  const [createShop] = useCreateShopMutation();
  // Creating the shop invalidates this query, and its new result opens the Till.
  const {isFetching} = useGetSessionQuery();
  const {control, submitForm, isSubmitting, formError} = useAppForm({
    schema: formSchema,
    defaultValues: {
      name: '',
      currency: 'GBP',
      timeZone: moment.tz.guess(),
      taxRatePct: '',
      returnsDays: '30',
      receiptFooter: '',
      ownerName: '',
    },
    onSubmit: createShopBody => createShop({createShopBody}).unwrap(),
  });

  return (
    <View className="flex-1 flex-row bg-background">
      {isWide && <BrandPanel className="w-[46%]" />}
      <Pane className="flex-1">
        <View className={`flex-1 ${paddingClass}`}>
          <FormLayout
            footer={
              <>
                <Banner message={formError} />
                <Button
                  size="large"
                  label="Open the till"
                  isLoading={isSubmitting || isFetching}
                  onPress={submitForm}
                />
              </>
            }>
            <View className="pt-6">
              <Header title="Set up your shop">
                <Button variant="ghost" label="Sign out" onPress={() => dispatch(signOut())} />
              </Header>
              <Text color="textSecondary">You can change these later in Settings.</Text>
            </View>
            <FormSection title="You">
              <FormTextField control={control} name="ownerName" kind="name" label="Your name" autoComplete="name" />
            </FormSection>
            <ShopFields control={control} />
          </FormLayout>
        </View>
      </Pane>
    </View>
  );
}
