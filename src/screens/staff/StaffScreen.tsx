import {useState} from 'react';
import {ROLE_LABELS} from '#domain/permissions';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {useLayout} from '../../hooks/useLayout';
import {useStaff} from '../../hooks/useSession';
import type {StaffListItem} from '../../services/api';
import {useStaffPages} from '../../services/api/staffQueries';
import {joinDetails} from '../../utils/text';
import {AddStaffSheet} from './components/AddStaffSheet';
import {EditStaffSheet} from './components/EditStaffSheet';

function StaffRow({person, onPress}: {person: StaffListItem; onPress: () => void}) {
  const {isPhone} = useLayout();
  const isCurrent = useStaff().id === person.id;
  const roleTone = person.role === 'bookseller' ? 'neutral' : 'primary';
  return (
    <ListRow
      title={isCurrent ? `${person.name} (you)` : person.name}
      subtitle={joinDetails(person.email, person.active && !person.hasPin && 'No PIN yet')}
      leading={<Avatar name={person.name} />}
      trailing={
        <>
          {person.active ? (
            <Badge tone={roleTone} label={ROLE_LABELS[person.role]} />
          ) : (
            <Badge tone="warning" label="Deactivated" />
          )}
          {!isPhone && <Icon name="chevron-right" color="textSecondary" />}
        </>
      }
      onPress={onPress}
    />
  );
}

export function StaffScreen() {
  const {isPhone} = useLayout();
  const query = useStaffPages({});
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPerson = query.items?.find(person => person.id === selectedId);
  return (
    <SettingsPage
      route="Staff"
      actions={<Button icon="plus" label="Add person" isIconOnly={isPhone} onPress={() => setIsAdding(true)} />}>
      <PagedList
        query={query}
        renderRow={person => <StaffRow person={person} onPress={() => setSelectedId(person.id)} />}
        emptyState={<EmptyState icon="account-key-outline" title="Add your booksellers" />}
      />
      {isAdding && <AddStaffSheet onClose={() => setIsAdding(false)} />}
      {selectedPerson && <EditStaffSheet person={selectedPerson} onClose={() => setSelectedId(undefined)} />}
    </SettingsPage>
  );
}
