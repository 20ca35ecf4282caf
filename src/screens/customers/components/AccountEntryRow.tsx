import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {AccountEntryKind} from '#domain/accounts';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePermission} from '../../../hooks/useSession';
import type {AccountEntry} from '../../../services/api';
import {formatEntryReferences, getEntryLabel} from '../../../utils/accountEntries';
import {joinDetails} from '../../../utils/text';
import {ReversePaymentSheet} from './ReversePaymentSheet';

const ICONS_BY_KIND: Record<AccountEntryKind, IconName> = {
  sale: 'cash-register',
  void: 'cancel',
  return: 'keyboard-return',
  payment: 'cash-check',
  payout: 'cash-minus',
  opening: 'tray-arrow-down',
};

export function AccountEntryRow({customerId, entry}: {customerId: string; entry: AccountEntry}) {
  const navigation = useNavigation();
  const {formatRelativeTime} = useFormatters();
  const isReversible = usePermission('customers:credit') && entry.kind === 'payment' && entry.amount < 0;
  const [isReversing, setIsReversing] = useState(false);
  const {sale} = entry;
  const openSale = sale ? () => navigation.navigate('Sales', {saleId: sale.id}) : undefined;
  return (
    <>
      <ListRow
        isFlush
        title={getEntryLabel(entry)}
        titleVariant="bodyMedium"
        subtitle={joinDetails(formatEntryReferences(entry), formatRelativeTime(entry.at))}
        leading={<IconTile icon={ICONS_BY_KIND[entry.kind]} />}
        trailing={<Money amount={entry.amount} color={entry.amount < 0 ? 'success' : 'text'} />}
        onPress={isReversible ? () => setIsReversing(true) : openSale}
      />
      {isReversing && (
        <ReversePaymentSheet customerId={customerId} entry={entry} onClose={() => setIsReversing(false)} />
      )}
    </>
  );
}
