import {useState} from 'react';
import {View} from 'react-native';
import {sellerChosenOffline} from '../../features/session/sessionSlice';
import {signOut, switchStaff} from '../../features/session/sessionThunks';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useSaleQueue} from '../../hooks/useSaleQueue';
import {useStaff} from '../../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useToast} from '../../hooks/useToast';
import type {StaffListItem} from '../../services/api';
import {selectIsOffline} from '../../sync/connectivitySlice';
import {formatCount} from '../../utils/text';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';
import {PinPad} from '../PinPad';
import {Sheet} from '../Sheet';
import {StaffPicker} from '../StaffPicker';
import {SetPinSheet} from './SetPinSheet';

function SignOutSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const saleCount = useSaleQueue().entries.length;
  const queueText = `${formatCount(saleCount, 'sale stays', 'sales stay')} on this device until someone signs in.`;
  return (
    <ConfirmSheet
      title="Sign out?"
      message={`To sell again, someone needs a connection and an e-mailed code. ${saleCount > 0 ? queueText : ''}`}
      confirmLabel="Sign out now"
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

/** Hands the till to a colleague: by PIN, or offline by name only. */
export function SwitchStaffSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const staff = useStaff();
  const offlineReason = useOfflineReason();
  const isOffline = useAppSelector(selectIsOffline);
  const activeStaff = useAppSelector(state => state.session.activeStaff);
  const isSellerUnverified = useAppSelector(state => state.session.isSellerUnverified);
  const [selectedPerson, setSelectedPerson] = useState<StaffListItem>();
  const [openSheet, setOpenSheet] = useState<'pin' | 'signOut'>();
  const hasOwnPin = activeStaff.some(person => person.id === staff.id && person.hasPin);

  function finishSwitch({name}: StaffListItem) {
    onClose();
    showToast(`${name} is on the till`);
  }

  function selectPerson(person: StaffListItem) {
    if (person.id === staff.id && !isSellerUnverified) onClose();
    else if (!isOffline) setSelectedPerson(person);
    else {
      dispatch(sellerChosenOffline(person));
      finishSwitch(person);
    }
  }

  if (selectedPerson?.hasPin && !isOffline) {
    return (
      <Sheet title={selectedPerson.name} onClose={onClose}>
        <PinPad
          prompt="Enter your PIN"
          onSubmit={pin =>
            dispatch(switchStaff({staffId: selectedPerson.id, pin})).then(() => finishSwitch(selectedPerson))
          }
        />
        <Button variant="ghost" label="Choose someone else" onPress={() => setSelectedPerson(undefined)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Who’s on the till?"
      subtitle={isOffline ? 'Offline: tap your name. Manager screens stay hidden until you enter a PIN.' : undefined}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            className="flex-1"
            icon="dialpad"
            label={hasOwnPin ? 'Change PIN' : 'Set my PIN'}
            disabledReason={offlineReason}
            onPress={() => setOpenSheet('pin')}
          />
          <Button
            variant="secondary"
            className="flex-1"
            icon="logout"
            label="Sign out"
            onPress={() => setOpenSheet('signOut')}
          />
        </View>
      }>
      <StaffPicker people={activeStaff} selectedId={staff.id} onSelect={selectPerson} />
      {selectedPerson?.hasPin === false && (
        <Banner
          tone="warning"
          message={`${selectedPerson.name} has no PIN yet. They can sign in by e-mail and set one, or ask a manager.`}
        />
      )}
      {openSheet === 'pin' && <SetPinSheet staff={staff} onClose={onClose} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(undefined)} />}
    </Sheet>
  );
}
