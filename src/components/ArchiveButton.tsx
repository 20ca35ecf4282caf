import {useState} from 'react';
import {useOfflineReason} from '../hooks/useOfflineReason';
import {useToast} from '../hooks/useToast';
import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';

interface ArchiveButtonProps {
  noun: 'Title' | 'Supplier';
  name: string;
  isArchived: boolean;
  archiveMessage: string;
  restoreMessage: string;
  className?: string;
  onChange: (archived: boolean) => Promise<unknown>;
}

/** Archives a record, or restores an archived one, after a confirmation. */
export function ArchiveButton({
  noun,
  name,
  isArchived,
  archiveMessage,
  restoreMessage,
  className,
  onChange,
}: ArchiveButtonProps) {
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = isArchived ? 'Restore' : 'Archive';

  async function toggleArchived() {
    await onChange(!isArchived);
    showToast(`${noun} ${isArchived ? 'restored' : 'archived'}`);
  }

  return (
    <>
      <Button
        variant={isArchived ? 'tinted' : 'secondary'}
        className={className}
        icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={label}
        isDisabled={Boolean(offlineReason)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label} ${name}?`}
          message={isArchived ? restoreMessage : archiveMessage}
          confirmLabel={`${label} ${noun.toLowerCase()}`}
          onConfirm={toggleArchived}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
