import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {Pane} from '../../components/shell/Pane';
import {UnsentSalesNotice} from '../../components/UnsentSalesNotice';
import {useLayout} from '../../hooks/useLayout';
import {BrandPanel} from './components/BrandPanel';
import {CodeForm} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';

export function SignInScreen() {
  const {isWide} = useLayout();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(sentToEmail: string) {
    setEmail(sentToEmail);
    setIsCodeSent(true);
  }

  return (
    <View className="flex-1 flex-row bg-background">
      {isWide && <BrandPanel />}
      <Pane className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-6">
          <View className="w-full max-w-[400px] gap-5 self-center">
            {!isWide && (
              <View className="self-start rounded-card bg-navigationBackground p-3">
                <Logo size={48} />
              </View>
            )}
            <UnsentSalesNotice />
            {isCodeSent ? (
              <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
            )}
          </View>
        </ScrollView>
      </Pane>
    </View>
  );
}
