import {ConfirmSheet} from '../ConfirmSheet';

export function DiscardChangesSheet({onDiscard, onClose}: {onDiscard: () => void; onClose: () => void}) {
  return (
    <ConfirmSheet
      isDestructive
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
