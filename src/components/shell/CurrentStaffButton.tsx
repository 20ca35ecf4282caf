import {useState} from 'react';
import {Pressable} from 'react-native';
import {signOut} from '../../features/session/sessionThunks';
import {useStaff} from '../../hooks/useSession';
import {useAppDispatch} from '../../hooks/useStore';
import {Avatar} from '../Avatar';
import {ConfirmSheet} from '../ConfirmSheet';
import {Text} from '../Text';

export function CurrentStaffButton() {
  const dispatch = useAppDispatch();
  const staff = useStaff();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Signed in as ${staff.name}`}
        onPress={() => setIsOpen(true)}
        className="min-w-11 max-w-20 items-center gap-0.5 active:opacity-70">
        <Avatar name={staff.name} size={32} />
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {staff.name.split(' ')[0]}
        </Text>
      </Pressable>
      {isOpen && (
        <ConfirmSheet
          title="Sign out?"
          message="Sales that are waiting to be sent stay on this device."
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
