import {useState} from 'react';
import {View} from 'react-native';
import {getAvailableCredit} from '#domain/accounts';
import {LIMITS} from '#domain/limits';
import {calculatePaidAmount} from '#domain/sales';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CustomerPickerSheet} from '../../../components/CustomerPickerSheet';
import {EmptyState} from '../../../components/EmptyState';
import {TextField} from '../../../components/form/TextField';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {attachCustomer} from '../../../features/basket/basketThunks';
import {discardUnpaidSale} from '../../../features/checkout/checkoutThunks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useGetCustomerQuery, type Customer, type Sale} from '../../../services/api';
import {AmountTile} from './AmountTile';
import type {TenderProps} from './TenderProps';

interface AccountFormProps extends TenderProps {
  customerId: string;
  onChangeCustomer: () => void;
}

function AccountForm({customerId, amount, isSubmitting, onSubmit, onChangeCustomer}: AccountFormProps) {
  const {formatMoney} = useFormatters();
  const query = useGetCustomerQuery({id: customerId});
  const [orderReference, setOrderReference] = useState('');
  const submitAmount = (accountAmount: number) =>
    onSubmit({tender: 'account', amount: accountAmount, customerId, orderReference: orderReference || undefined});

  function renderAccount(customer: Customer) {
    const availableCredit = getAvailableCredit(customer);
    const isOverLimit = amount > availableCredit;
    return (
      <View className="gap-3">
        <Card>
          <ListRow
            title={customer.name}
            subtitle={`Credit limit ${formatMoney(customer.creditLimitMinor)}`}
            leading={<Avatar name={customer.name} />}
            trailing={<Button variant="tinted" label="Change" isDisabled={isSubmitting} onPress={onChangeCustomer} />}
          />
        </Card>
        <View className="flex-row gap-3">
          <AmountTile
            label={customer.balanceMinor < 0 ? 'In credit' : 'Owes now'}
            amount={Math.abs(customer.balanceMinor)}
          />
          <AmountTile label="Can spend" amount={availableCredit} tone={isOverLimit ? 'warning' : 'success'} />
        </View>
        <TextField
          kind="code"
          label="Their order reference (optional)"
          hint="Printed on the receipt and the statement."
          returnKeyType="done"
          maxLength={LIMITS.shortTextLength}
          value={orderReference}
          onChangeText={setOrderReference}
        />
        <Button
          size="large"
          label={`Put ${formatMoney(amount)} on account`}
          isLoading={isSubmitting}
          onPress={() => submitAmount(amount)}
        />
        {isOverLimit && availableCredit > 0 && (
          <Button
            variant="secondary"
            label={`Put only ${formatMoney(availableCredit)} on account`}
            isDisabled={isSubmitting}
            onPress={() => submitAmount(availableCredit)}
          />
        )}
      </View>
    );
  }

  return <QueryView query={query}>{renderAccount}</QueryView>;
}

export function AccountTender({sale, ...tenderProps}: TenderProps & {sale: Sale | null}) {
  const dispatch = useAppDispatch();
  const basketCustomerId = useAppSelector(state => state.basket.customer?.id);
  const [customerId, setCustomerId] = useState(sale?.customerId ?? basketCustomerId);
  const [isPickerOpen, setIsPickerOpen] = useState(!customerId);

  function selectCustomer(customer: Customer) {
    setCustomerId(customer.id);
    // A standing discount changes the total, which is fixed once part of it is paid.
    if (sale && calculatePaidAmount(sale.payments) > 0) return;
    if (sale) dispatch(discardUnpaidSale(sale.id));
    dispatch(attachCustomer(customer));
  }

  return (
    <>
      {customerId ? (
        <AccountForm
          key={customerId}
          {...tenderProps}
          customerId={customerId}
          onChangeCustomer={() => setIsPickerOpen(true)}
        />
      ) : (
        <Card className="min-h-[280px]">
          <EmptyState
            icon="account-credit-card-outline"
            title="Whose account?"
            message="The sale is added to their balance.">
            <Button label="Choose a customer" onPress={() => setIsPickerOpen(true)} />
          </EmptyState>
        </Card>
      )}
      {isPickerOpen && <CustomerPickerSheet onSelect={selectCustomer} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
