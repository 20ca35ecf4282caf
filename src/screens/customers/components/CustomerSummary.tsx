import {View} from 'react-native';
import {getAvailableCredit} from '#domain/accounts';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {DetailRow} from '../../../components/DetailRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {Customer} from '../../../services/api';

function BalanceCard({customer}: {customer: Customer}) {
  const {formatMoney} = useFormatters();
  const {balanceMinor, creditLimitMinor} = customer;
  const label = balanceMinor < 0 ? 'In credit' : 'Balance';
  const amountText = formatMoney(Math.abs(balanceMinor));
  return (
    <View className="gap-2 rounded-control bg-surfaceElevated p-4">
      <View accessible aria-label={`${label} ${amountText}`}>
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
        <Text
          variant="amount"
          color={balanceMinor < 0 ? 'success' : 'text'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit>
          {amountText}
        </Text>
      </View>
      {creditLimitMinor > 0 && <ProgressBar label="Credit used" fraction={balanceMinor / creditLimitMinor} />}
      <View className="gap-0.5">
        <DetailRow label="Credit limit" value={creditLimitMinor > 0 ? formatMoney(creditLimitMinor) : 'None'} />
        <DetailRow label="Left to spend" value={formatMoney(getAvailableCredit(customer))} />
      </View>
    </View>
  );
}

export function CustomerSummary({customer}: {customer: Customer}) {
  const {isSingleColumn} = useLayout();
  const {formatMoney, formatDate} = useFormatters();
  const {balanceMinor, creditLimitMinor, discountPct, erasedAt} = customer;
  const contactLines = [customer.email, customer.phone, customer.address.replace(/\s*\n\s*/g, ', ')].filter(Boolean);
  const excessMinor = balanceMinor - creditLimitMinor;
  return (
    <>
      <View className={`gap-4 ${isSingleColumn ? '' : 'flex-row'}`}>
        <Avatar name={customer.name} size={64} />
        <View className={`items-start justify-center gap-1 ${isSingleColumn ? '' : 'flex-1'}`}>
          <Text role="heading" variant="title" numberOfLines={3}>
            {customer.name}
          </Text>
          {contactLines.length > 0 && (
            <Text selectable variant="footnote" color="textSecondary" className="max-w-full">
              {contactLines.join('\n')}
            </Text>
          )}
          {discountPct > 0 && <Badge tone="primary" label={`${discountPct}% standing discount`} />}
          {erasedAt && <Badge label={`Details erased ${formatDate(erasedAt)}`} />}
        </View>
      </View>
      {customer.notes ? <Text color="textSecondary">{customer.notes}</Text> : null}
      {excessMinor > 0 && <Banner tone="warning" message={`${formatMoney(excessMinor)} over their credit limit.`} />}
      <BalanceCard customer={customer} />
    </>
  );
}
