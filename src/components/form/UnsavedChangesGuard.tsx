import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from '../ConfirmSheet';

/** Asks before the screen is left while `isActive`. */
export function UnsavedChangesGuard({isActive}: {isActive: boolean}) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({data}) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
