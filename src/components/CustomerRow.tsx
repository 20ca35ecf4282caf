import {View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import type {Customer} from '../services/api';
import {joinDetails} from '../utils/text';
import {Avatar} from './Avatar';
import {Badge} from './Badge';
import {ListRow} from './ListRow';
import {Money} from './Money';

interface CustomerRowProps {
  customer: Customer;
  isSelected?: boolean;
  onPress: () => void;
}

export function CustomerRow({customer, isSelected, onPress}: CustomerRowProps) {
  const {isWide} = useLayout();
  const {name, email, phone, balanceMinor, creditLimitMinor} = customer;
  const hasAccount = creditLimitMinor > 0 || balanceMinor !== 0;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(email || phone, customer.discountPct > 0 && `${customer.discountPct}% off`)}
      leading={<Avatar name={name} />}
      trailing={
        hasAccount && (
          <View className={isWide ? 'flex-row items-center gap-3' : 'flex-col-reverse items-end gap-1'}>
            {balanceMinor > creditLimitMinor && <Badge tone="danger" label="Over limit" />}
            {balanceMinor < 0 && <Badge tone="success" label="In credit" />}
            <Money amount={Math.abs(balanceMinor)} color={balanceMinor === 0 ? 'textSecondary' : 'text'} />
          </View>
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
