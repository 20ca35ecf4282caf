import {ActivityIndicator, View} from 'react-native';
import {describeCard} from '#domain/sales';
import type {Payment} from '../services/api';
import {useTheme} from '../theme/ThemeScope';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {Money} from './Money';
import {Sheet} from './Sheet';
import {Text} from './Text';

export type RecoveryChoice = 'askReader' | 'askStaff';

export type CardStep =
  | {kind: 'running'; payment: Payment; message: string; onCancel?: () => void}
  | {kind: 'unresolved'; payment: Payment; canAskReader: boolean; onChoose: (choice: RecoveryChoice) => void};

function StepActions({step}: {step: CardStep}) {
  if (step.kind === 'running') {
    return <Button variant="secondary" label="Cancel" isDisabled={!step.onCancel} onPress={() => step.onCancel?.()} />;
  }
  return (
    <>
      {step.canAskReader && (
        <Button icon="refresh" label="Ask the reader again" onPress={() => step.onChoose('askReader')} />
      )}
      <Button
        variant={step.canAskReader ? 'secondary' : 'primary'}
        label="Enter the result"
        onPress={() => step.onChoose('askStaff')}
      />
    </>
  );
}

/** Cannot be dismissed, because no other payment may be taken until the outcome is known. */
export function CardPaymentSheet({step}: {step: CardStep}) {
  const {colors} = useTheme();
  const {payment} = step;
  const isRefund = payment.amount < 0;
  const isRunning = step.kind === 'running';
  return (
    <Sheet
      title={isRefund ? 'Card refund' : 'Card payment'}
      subtitle={isRefund && payment.cardLastFour ? `Ask for the ${describeCard(payment)}` : undefined}
      footer={<StepActions step={step} />}>
      <View className="items-center gap-3 py-4">
        <IconTile
          icon={isRunning ? 'contactless-payment' : 'credit-card-search-outline'}
          tone={isRunning ? 'primary' : 'warning'}
          size={88}
        />
        <Money amount={Math.abs(payment.amount)} variant="amount" />
        <View aria-live="polite" className="flex-row items-center gap-2.5">
          {isRunning && <ActivityIndicator color={colors.primaryText} />}
          <Text variant="strong" className="shrink text-center">
            {isRunning ? step.message : 'Check the card machine'}
          </Text>
        </View>
        {!isRunning && (
          <Text color="textSecondary" className="text-center">
            It isn’t clear whether this went through. Look at the machine’s last receipt before you try again, so that
            the customer isn’t {isRefund ? 'refunded' : 'charged'} twice.
          </Text>
        )}
      </View>
    </Sheet>
  );
}
