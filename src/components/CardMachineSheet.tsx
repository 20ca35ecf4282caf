import {useState} from 'react';
import {View} from 'react-native';
import type {StaffAnswer, StaffQuestion} from '../services/cardReader/StandaloneTerminal';
import {Button} from './Button';
import {TextField} from './form/TextField';
import {Money} from './Money';
import {Sheet} from './Sheet';
import {Text} from './Text';

const MAX_REFERENCE_LENGTH = 40;

const WORDING = {
  charge: {
    title: 'Take it on the card machine',
    recoveryTitle: 'Did this payment go through?',
    instruction: 'Key in this amount, then say what the machine shows.',
  },
  refund: {
    title: 'Refund it on the card machine',
    recoveryTitle: 'Did this refund go through?',
    instruction: 'Key in this amount as a refund, then say what the machine shows.',
  },
};

interface CardMachineSheetProps {
  question: StaffQuestion;
  onAnswer: (answer: StaffAnswer) => void;
}

export function CardMachineSheet({question: {kind, amount, isRecovery}, onAnswer}: CardMachineSheetProps) {
  const [reference, setReference] = useState('');
  const {title, recoveryTitle, instruction} = WORDING[kind];
  return (
    <Sheet
      title={isRecovery ? recoveryTitle : title}
      onClose={() => onAnswer({status: 'unknown'})}
      footer={
        <>
          <Button
            size="large"
            icon="check"
            label="Approved"
            onPress={() => onAnswer({status: 'approved', reference: reference.trim()})}
          />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              className="flex-1"
              label="Not taken"
              onPress={() => onAnswer({status: 'cancelled'})}
            />
            <Button
              variant="danger"
              className="flex-1"
              label="Declined"
              onPress={() => onAnswer({status: 'declined'})}
            />
          </View>
        </>
      }>
      <View className="items-center gap-1 rounded-card bg-surfaceElevated p-5">
        <Money amount={amount} variant="amount" />
        <Text color="textSecondary" className="text-center">
          {isRecovery ? 'Check the card machine’s last receipt. Don’t key the amount in again.' : instruction}
        </Text>
      </View>
      <TextField
        kind="code"
        label="Reference (optional)"
        hint="The authorisation code on the machine’s receipt."
        maxLength={MAX_REFERENCE_LENGTH}
        value={reference}
        onChangeText={setReference}
      />
    </Sheet>
  );
}
