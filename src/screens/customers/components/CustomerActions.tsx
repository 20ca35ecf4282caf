import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {usePermission} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useEraseCustomerMutation, type Customer} from '../../../services/api';
import {PayOutCreditSheet} from './PayOutCreditSheet';
import {RecordPaymentSheet} from './RecordPaymentSheet';
import {StatementSheet} from './StatementSheet';

function EraseCustomerSheet({customer, onClose}: {customer: Customer; onClose: () => void}) {
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const [eraseCustomer] = useEraseCustomerMutation();
  const balanceWarning =
    customer.balanceMinor === 0
      ? ''
      : `${customer.balanceMinor > 0 ? 'They still owe' : 'You still owe them'} ${formatMoney(Math.abs(customer.balanceMinor))}. `;

  async function eraseDetails() {
    await eraseCustomer({id: customer.id}).unwrap();
    showToast('Personal details erased');
  }

  return (
    <ConfirmSheet
      isDestructive
      title={`Erase ${customer.name}?`}
      message={`${balanceWarning}Their name, contact details and notes are removed for good. Their sales and payments stay in your figures.`}
      confirmLabel="Erase details"
      onConfirm={eraseDetails}
      onClose={onClose}
    />
  );
}

export function CustomerActions({customer}: {customer: Customer}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const canErase = usePermission('customers:erase');
  const canPayOut = usePermission('customers:credit') && customer.balanceMinor < 0;
  const [openSheet, setOpenSheet] = useState<'payment' | 'payout' | 'statement' | 'erase' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View className="gap-2">
      <Button
        variant="tinted"
        icon="cash-plus"
        label="Record payment"
        disabledReason={offlineReason}
        onPress={() => setOpenSheet('payment')}
      />
      {canPayOut && (
        <Button
          variant="secondary"
          icon="cash-minus"
          label="Pay out credit"
          isDisabled={Boolean(offlineReason)}
          onPress={() => setOpenSheet('payout')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          icon="file-document-outline"
          label="Statement"
          onPress={() => setOpenSheet('statement')}
        />
        {!customer.erasedAt && (
          <Button
            variant="secondary"
            className="grow"
            icon="pencil-outline"
            label="Edit"
            onPress={() => navigation.navigate('EditCustomer', {customerId: customer.id})}
          />
        )}
        {!customer.erasedAt && canErase && (
          <Button
            variant="secondary"
            isIconOnly
            icon="account-remove-outline"
            label="Erase personal details"
            onPress={() => setOpenSheet('erase')}
          />
        )}
      </View>
      {openSheet === 'payment' && <RecordPaymentSheet customer={customer} onClose={closeSheet} />}
      {openSheet === 'payout' && <PayOutCreditSheet customer={customer} onClose={closeSheet} />}
      {openSheet === 'statement' && <StatementSheet customer={customer} onClose={closeSheet} />}
      {openSheet === 'erase' && <EraseCustomerSheet customer={customer} onClose={closeSheet} />}
    </View>
  );
}
