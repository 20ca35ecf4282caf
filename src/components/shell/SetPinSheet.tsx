import {useState} from 'react';
import {useToast} from '../../hooks/useToast';
import {useSetStaffPinMutation, type Staff} from '../../services/api';
import {PinPad} from '../PinPad';
import {Sheet} from '../Sheet';

/** Asks for a new PIN twice. */
export function SetPinSheet({staff, onClose}: {staff: Staff; onClose: () => void}) {
  const showToast = useToast();
  const [setStaffPin] = useSetStaffPinMutation();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);
  const firstPrompt = hasMismatch ? 'Those didn’t match. Choose six digits.' : 'Choose six digits';

  async function submitPin(pin: string) {
    setFirstPin(firstPin === undefined ? pin : undefined);
    if (firstPin === undefined) return;
    setHasMismatch(pin !== firstPin);
    if (pin !== firstPin) return;
    await setStaffPin({id: staff.id, setPinBody: {pin}}).unwrap();
    showToast('PIN saved');
    onClose();
  }

  return (
    <Sheet title="New PIN" subtitle={staff.name} onClose={onClose}>
      <PinPad prompt={firstPin === undefined ? firstPrompt : 'Enter the same digits again'} onSubmit={submitPin} />
    </Sheet>
  );
}
