import type {AccountEntryKind} from '#domain/accounts';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {useFormatters} from '../../../hooks/useFormatters';
import type {AccountEntry} from '../../../services/api';
import {formatEntryReferences, getEntryLabel} from '../../../utils/accountEntries';
import {joinDetails} from '../../../utils/text';

const ICONS_BY_KIND: Record<AccountEntryKind, IconName> = {
  sale: 'cash-register',
  void: 'cancel',
  return: 'keyboard-return',
  payment: 'cash-check',
  opening: 'tray-arrow-down',
};

export function AccountEntryRow({entry}: {entry: AccountEntry}) {
  const {formatRelativeTime} = useFormatters();
  return (
    <ListRow
      isFlush
      title={getEntryLabel(entry)}
      titleVariant="bodyMedium"
      subtitle={joinDetails(formatEntryReferences(entry), formatRelativeTime(entry.at))}
      leading={<IconTile icon={ICONS_BY_KIND[entry.kind]} />}
      trailing={<Money amount={entry.amount} color={entry.amount < 0 ? 'success' : 'text'} />}
    />
  );
}
