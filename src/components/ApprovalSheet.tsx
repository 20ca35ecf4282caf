import {useState} from 'react';
import {hasPermission, type Permission} from '#domain/permissions';
import {useListStaffQuery, type PinCredentials, type StaffListItem} from '../services/api';
import {ALL_STAFF_QUERY} from '../services/api/staffQueries';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {PinPad} from './PinPad';
import {QueryView} from './QueryView';
import {Sheet} from './Sheet';
import {StaffPicker} from './StaffPicker';
import {Text} from './Text';

interface ApprovalSheetProps {
  /** What the manager approves, as a sentence. */
  reason: string;
  permission: Permission;
  /** Sends the request with `approval`. The sheet closes when it succeeds, and shows the error when it rejects. */
  onApprove: (approval: PinCredentials) => Promise<unknown>;
  onClose: () => void;
}

/** Asks a manager for their PIN, for one action. The person at the till stays signed in. */
export function ApprovalSheet({reason, permission, onApprove, onClose}: ApprovalSheetProps) {
  const query = useListStaffQuery(ALL_STAFF_QUERY);
  const [selectedApprover, setSelectedApprover] = useState<StaffListItem>();

  function renderStep(people: StaffListItem[]) {
    const approvers = people.filter(person => person.active && person.hasPin && hasPermission(person.role, permission));
    const approver = approvers.length === 1 ? approvers[0] : selectedApprover;
    if (approvers.length === 0) {
      return (
        <EmptyState
          icon="account-key-outline"
          title="No manager has a PIN yet"
          message="A manager can sign in, tap their name and choose Set my PIN."
        />
      );
    }
    if (!approver) return <StaffPicker people={approvers} onSelect={setSelectedApprover} />;
    return (
      <>
        <PinPad
          prompt={`${approver.name}, enter your PIN`}
          onSubmit={pin => onApprove({staffId: approver.id, pin}).then(onClose)}
        />
        {approvers.length > 1 && (
          <Button variant="ghost" label="Choose another manager" onPress={() => setSelectedApprover(undefined)} />
        )}
      </>
    );
  }

  return (
    <Sheet title="Manager approval" onClose={onClose}>
      <Text color="textSecondary">{reason}</Text>
      <QueryView query={query}>{({items}) => renderStep(items)}</QueryView>
    </Sheet>
  );
}
