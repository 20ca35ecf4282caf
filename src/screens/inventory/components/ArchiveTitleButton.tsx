import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {usePermission} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useUpdateTitleMutation, type Title} from '../../../services/api';

/** Archives a title, or restores an archived one. It is absent for staff who may do neither. */
export function ArchiveTitleButton({title, className}: {title: Title; className?: string}) {
  const showToast = useToast();
  const canArchive = usePermission('titles:archive');
  const [updateTitle] = useUpdateTitleMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, archived} = title;
  const label = archived ? 'Restore' : 'Archive';

  async function toggleArchived() {
    await updateTitle({id, updateTitleBody: {archived: !archived}}).unwrap();
    showToast(archived ? 'Title restored' : 'Title archived');
  }

  if (!canArchive) return null;
  return (
    <>
      <Button
        variant={archived ? 'tinted' : 'secondary'}
        className={className}
        icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label} ${title.title}?`}
          message={
            archived
              ? 'It appears in searches again.'
              : 'It leaves searches and the website. Its history is kept, and you can restore it.'
          }
          confirmLabel={`${label} title`}
          onConfirm={toggleArchived}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
