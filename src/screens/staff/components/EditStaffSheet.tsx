import {useState} from 'react';
import {View} from 'react-native';
import {canManageRole} from '#domain/staff';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormSelectField, FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {Sheet} from '../../../components/Sheet';
import {SetPinSheet} from '../../../components/shell/SetPinSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useStaff} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useUpdateStaffMutation, type StaffListItem, type UpdateStaffBody} from '../../../services/api';
import {getRoleOptions, ROLE_DESCRIPTIONS, staffFormSchema} from '../staffForm';

interface EditStaffSheetProps {
  person: StaffListItem;
  onClose: () => void;
}

function ManageStaffSheet({person, onClose}: EditStaffSheetProps) {
  const showToast = useToast();
  const roleOptions = getRoleOptions(useStaff().role);
  const [updateStaff] = useUpdateStaffMutation();
  const [openSheet, setOpenSheet] = useState<'pin' | 'active'>();
  const closeSheet = () => setOpenSheet(undefined);
  const activeLabel = person.active ? 'Deactivate' : 'Reactivate';

  async function saveChanges(updateStaffBody: UpdateStaffBody) {
    await updateStaff({id: person.id, updateStaffBody}).unwrap();
    showToast('Changes saved');
    onClose();
  }

  const {form, control, ...formStatus} = useAppForm({
    schema: staffFormSchema,
    defaultValues: {name: person.name, role: person.role},
    onSubmit: saveChanges,
  });
  const role = form.watch('role');
  const losesPin = person.hasPin && person.role === 'bookseller' && role !== 'bookseller';

  return (
    <FormSheet title={person.name} subtitle={person.email} onClose={onClose} form={formStatus} submitLabel="Save">
      <FormTextField control={control} name="name" kind="name" label="Name" />
      <FormSelectField
        control={control}
        name="role"
        label="Role"
        options={roleOptions}
        hint={ROLE_DESCRIPTIONS[role]}
      />
      {losesPin && <Banner tone="primary" icon="dialpad" message="They will need a new PIN for this role." />}
      <View className="flex-row gap-3">
        {person.active && (
          <Button
            variant="secondary"
            className="flex-1"
            icon="dialpad"
            label={person.hasPin ? 'Change PIN' : 'Set PIN'}
            onPress={() => setOpenSheet('pin')}
          />
        )}
        <Button
          variant={person.active ? 'danger' : 'tinted'}
          className="flex-1"
          label={activeLabel}
          onPress={() => setOpenSheet('active')}
        />
      </View>
      {openSheet === 'pin' && <SetPinSheet staff={person} onClose={closeSheet} />}
      {openSheet === 'active' && (
        <ConfirmSheet
          isDestructive={person.active}
          title={`${activeLabel} ${person.name}?`}
          message={
            person.active
              ? 'Any device on which they are the seller is signed out at once. Their sales stay on record.'
              : 'They can sign in and use their PIN again.'
          }
          confirmLabel={activeLabel}
          onConfirm={() => saveChanges({active: !person.active})}
          onClose={closeSheet}
        />
      )}
    </FormSheet>
  );
}

export function EditStaffSheet({person, onClose}: EditStaffSheetProps) {
  const {role} = useStaff();
  if (canManageRole(role, person.role)) return <ManageStaffSheet person={person} onClose={onClose} />;
  return (
    <Sheet title={person.name} subtitle={person.email} onClose={onClose}>
      <Banner tone="primary" icon="lock-outline" message="Only an owner can change an owner or a manager." />
    </Sheet>
  );
}
