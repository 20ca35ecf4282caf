import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardChangesSheet} from './DiscardChangesSheet';

/** Asks before the screen is left while `isActive`. */
export function UnsavedChangesGuard({isActive}: {isActive: boolean}) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({data}) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <DiscardChangesSheet onDiscard={() => navigation.dispatch(pendingAction)} onClose={() => setPendingAction(null)} />
  );
}
