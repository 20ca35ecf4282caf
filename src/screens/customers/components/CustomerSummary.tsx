import {View} from 'react-native';
import {getAvailableCredit} from '#domain/accounts';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Customer} from '../../../services/api';

export function CustomerSummary({customer}: {customer: Customer}) {
  const {formatMoney, formatDate} = useFormatters();
  const {balanceMinor, creditLimitMinor, discountPct, erasedAt} = customer;
  const contactLines = [customer.email, customer.phone, customer.address.replace(/\s*\n\s*/g, ', ')].filter(Boolean);
  const excessMinor = balanceMinor - creditLimitMinor;
  return (
    <>
      <View className="flex-row gap-4">
        <Avatar name={customer.name} size={64} />
        <View className="flex-1 items-start justify-center gap-1">
          <Text role="heading" variant="title" numberOfLines={3}>
            {customer.name}
          </Text>
          {contactLines.length > 0 && (
            <Text selectable variant="footnote" color="textSecondary">
              {contactLines.join('\n')}
            </Text>
          )}
          {discountPct > 0 && <Badge tone="primary" label={`${discountPct}% standing discount`} />}
          {erasedAt && <Badge label={`Details erased ${formatDate(erasedAt)}`} />}
        </View>
      </View>
      {customer.notes ? <Text color="textSecondary">{customer.notes}</Text> : null}
      {excessMinor > 0 && <Banner tone="warning" message={`${formatMoney(excessMinor)} over their credit limit.`} />}
      <View className="flex-row">
        <StatTile
          label={balanceMinor < 0 ? 'In credit' : 'Balance'}
          value={formatMoney(Math.abs(balanceMinor))}
          color={balanceMinor < 0 ? 'success' : 'text'}
        />
      </View>
      <View className="-mt-2 flex-row gap-2">
        <StatTile label="Credit limit" value={creditLimitMinor > 0 ? formatMoney(creditLimitMinor) : 'None'} />
        <StatTile label="Left to spend" value={formatMoney(getAvailableCredit(customer))} />
      </View>
    </>
  );
}
