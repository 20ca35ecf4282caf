import {useState} from 'react';
import {View} from 'react-native';
import {LIMITS} from '#domain/limits';
import type {RefundMethod} from '#domain/refund-allocation';
import {RETURN_REASON_LABELS} from '#domain/returns';
import {Banner} from '../../../components/Banner';
import {Chip} from '../../../components/Chip';
import {CustomerPickerSheet} from '../../../components/CustomerPickerSheet';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {PressableField} from '../../../components/form/PressableField';
import {createOptions, SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import type {ReturnDraft} from '../useReturnDraft';

const REASON_OPTIONS = createOptions(RETURN_REASON_LABELS);
const METHOD_OPTIONS: {value: RefundMethod; label: string}[] = [
  {value: 'original', label: 'As paid'},
  {value: 'cash', label: 'Cash'},
  {value: 'account', label: 'Account credit'},
];

export function RefundOptions({draft, hasCustomer}: {draft: ReturnDraft; hasCustomer: boolean}) {
  const {choices, updateChoices, refundMethod} = draft;
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  return (
    <View className="gap-4">
      <SelectField
        label="Reason"
        options={REASON_OPTIONS}
        value={choices.reason}
        onChange={reason => updateChoices({reason})}
      />
      <TextField
        label="Note (optional)"
        maxLength={LIMITS.noteLength}
        value={choices.note}
        onChangeText={note => updateChoices({note})}
      />
      <FieldFrame label="Refund method">
        <View className="flex-row flex-wrap gap-2">
          {METHOD_OPTIONS.map(({value, label}) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === refundMethod}
              onPress={() => updateChoices({refundMethod: value})}
            />
          ))}
        </View>
      </FieldFrame>
      {draft.isReaderUnavailable && (
        <Banner
          tone="warning"
          icon="credit-card-off-outline"
          message="The card reader isn’t available. You can refund in cash or as account credit."
        />
      )}
      {refundMethod === 'account' && !hasCustomer && (
        <PressableField
          label="Customer"
          icon="account-search-outline"
          valueText={choices.customer?.name ?? 'Choose a customer'}
          onPress={() => setIsPickingCustomer(true)}
        />
      )}
      {isPickingCustomer && (
        <CustomerPickerSheet
          onSelect={customer => updateChoices({customer})}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </View>
  );
}
