import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {DarkStatusBar} from '../../components/shell/DarkStatusBar';
import {Pane} from '../../components/shell/Pane';
import {UnsentSalesNotice} from '../../components/UnsentSalesNotice';
import {useLayout} from '../../hooks/useLayout';
import {BrandPanel} from './components/BrandPanel';
import {CodeForm} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';

/** The height at which the form and the keyboard still fit under the brand panel. */
const STACKED_MIN_HEIGHT = 1100;

export function SignInScreen() {
  const {isWide} = useLayout();
  const isStacked = useWindowDimensions().height >= STACKED_MIN_HEIGHT;
  const hasBrandPanel = isWide || isStacked;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(sentToEmail: string) {
    setEmail(sentToEmail);
    setIsCodeSent(true);
  }

  return (
    <View className={`flex-1 bg-background ${isStacked ? '' : 'flex-row'}`}>
      {hasBrandPanel && <BrandPanel className={isStacked ? 'h-[440px]' : 'w-[46%]'} />}
      {isStacked && <DarkStatusBar />}
      <Pane className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-6">
          <View className="w-full max-w-[400px] gap-5 self-center">
            {!hasBrandPanel && (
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
