import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {formatCopies} from '../../../utils/text';
import type {Draft} from './useDraftLines';

/** Confirms the last scan or search, whose line may be off screen. */
export function EntryBanner({
  draft: {lastEntry, lines},
  onCreateTitle,
}: {
  draft: Draft;
  onCreateTitle: (code: string) => void;
}) {
  if (lastEntry?.kind === 'failed') return <Banner message={lastEntry.message} />;
  if (lastEntry?.kind === 'unknown') {
    return (
      <Banner
        tone="warning"
        message={`${lastEntry.code} isn’t in your inventory.`}
        trailing={<Button variant="secondary" label="Create title" onPress={() => onCreateTitle(lastEntry.code)} />}
      />
    );
  }
  const line = lines.find(({id}) => id === lastEntry?.titleId);
  if (!line) return null;
  const qtyText = line.outstandingQty ? `${line.qty} of ${line.outstandingQty}` : formatCopies(line.qty);
  return <Banner tone="success" icon="check-circle-outline" message={`${line.title.title}: ${qtyText}`} />;
}
