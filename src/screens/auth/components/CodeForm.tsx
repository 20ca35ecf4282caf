import {View} from 'react-native';
import {z} from 'zod';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/FormFields';
import {Text} from '../../../components/Text';
import {storeSession} from '../../../features/session/sessionThunks';
import {useAppForm} from '../../../hooks/useAppForm';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAppDispatch} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {api, useStartSignInMutation, useVerifySignInMutation} from '../../../services/api';

const formSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
});

export function CodeForm({email, onChangeEmail}: {email: string; onChangeEmail: () => void}) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [startSignIn] = useStartSignInMutation();
  const [verifySignIn] = useVerifySignInMutation();
  const {control, submitForm, isSubmitting, formError} = useAppForm({
    schema: formSchema,
    defaultValues: {code: ''},
    async onSubmit({code}) {
      const result = await verifySignIn({verifySignInBody: {email, code}}).unwrap();
      // The cache can still hold what the previous person or shop loaded.
      dispatch(api.util.resetApiState());
      await dispatch(storeSession(result));
    },
  });
  const resendAction = useAsyncAction(async () => {
    await startSignIn({startSignInBody: {email}}).unwrap();
    showToast('A new code is on its way');
  });

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="amount">
          Check your inbox
        </Text>
        <Text color="textSecondary">We sent a code to {email}. It works for 10 minutes.</Text>
      </View>
      <FormTextField
        control={control}
        name="code"
        kind="integer"
        label="Six-digit code"
        autoFocus
        autoComplete="one-time-code"
        onSubmitEditing={submitForm}
      />
      <Banner message={formError} />
      <Button size="large" label="Continue" isLoading={isSubmitting} onPress={submitForm} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="ghost"
          label="Send a new code"
          isLoading={resendAction.isRunning}
          onPress={resendAction.runAction}
        />
        <Button variant="ghost" label="Use another e-mail" onPress={onChangeEmail} />
      </View>
    </>
  );
}
