import {useState} from 'react';
import {View} from 'react-native';
import {z} from 'zod';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/FormFields';
import {Text} from '../../../components/Text';
import {changeServerUrl} from '../../../features/session/sessionThunks';
import {useAppForm} from '../../../hooks/useAppForm';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useStartSignInMutation} from '../../../services/api';
import {emailSchema} from '../../../utils/fieldSchemas';

const formSchema = z.object({
  email: emailSchema,
  serverUrl: z
    .string()
    .trim()
    .regex(/^https?:\/\/[^\s/]+\/?$/i, 'Enter an address such as https://shop.example.com.')
    .transform(url => url.replace(/\/$/, '')),
});

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({initialEmail, onCodeSent}: EmailFormProps) {
  const dispatch = useAppDispatch();
  const storedServerUrl = useAppSelector(state => state.session.serverUrl);
  const [isEditingServer, setIsEditingServer] = useState(storedServerUrl === '');
  const [startSignIn] = useStartSignInMutation();
  const {control, submitForm, isSubmitting, formError} = useAppForm({
    schema: formSchema,
    defaultValues: {email: initialEmail, serverUrl: storedServerUrl},
    async onSubmit({email, serverUrl}) {
      await dispatch(changeServerUrl(serverUrl));
      await startSignIn({startSignInBody: {email}}).unwrap();
      onCodeSent(email);
    },
  });

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="amount">
          Sign in to Deckle
        </Text>
        <Text color="textSecondary">We’ll e-mail you a six-digit code. There is no password.</Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label="E-mail"
        autoComplete="email"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {isEditingServer && (
        <FormTextField
          control={control}
          name="serverUrl"
          kind="url"
          label="Server address"
          hint="Whoever set up Deckle for your shop has it."
        />
      )}
      <Banner message={formError} />
      <Button size="large" label={formError ? 'Try again' : 'Sign in'} isLoading={isSubmitting} onPress={submitForm} />
      {!isEditingServer && (
        <Button
          variant="ghost"
          icon="server-outline"
          label={`Server: ${storedServerUrl.replace(/^https?:\/\//, '')}`}
          onPress={() => setIsEditingServer(true)}
        />
      )}
    </>
  );
}
