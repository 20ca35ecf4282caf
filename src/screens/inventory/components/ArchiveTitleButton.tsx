import {ArchiveButton} from '../../../components/ArchiveButton';
import {usePermission} from '../../../hooks/useSession';
import {useUpdateTitleMutation, type Title} from '../../../services/api';

/** Absent for staff who may not archive titles. */
export function ArchiveTitleButton({title, className}: {title: Title; className?: string}) {
  const canArchive = usePermission('titles:archive');
  const [updateTitle] = useUpdateTitleMutation();
  if (!canArchive) return null;
  return (
    <ArchiveButton
      noun="Title"
      name={title.title}
      isArchived={title.archived}
      archiveMessage="It leaves searches and the website. Its history is kept, and you can restore it."
      restoreMessage="It appears in searches again."
      className={className}
      onChange={archived => updateTitle({id: title.id, updateTitleBody: {archived}}).unwrap()}
    />
  );
}
