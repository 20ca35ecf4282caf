import {useEffect, useEffectEvent, useState} from 'react';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useLookUpTitleDemandMutation} from '../../../services/api';
import {createDraftLine, incrementLine, type DraftLine} from './draftLines';

/** The outcome of the last scan or search. */
type EntryResult =
  {kind: 'added'; titleId: string} | {kind: 'unknown'; code: string} | {kind: 'failed'; message: string};

export type Draft = ReturnType<typeof useDraftLines>;

/** Holds the lines being edited. `excludedOrderId` is the saved draft that they belong to. */
export function useDraftLines(initialLines: DraftLine[], excludedOrderId?: string) {
  const {catalogue} = useShopSync();
  const getErrorMessage = useErrorMessage();
  const [lookUpTitles] = useLookUpTitleDemandMutation();
  const [originalLines] = useState(initialLines);
  const [lines, setLines] = useState(originalLines);
  const [pendingCount, setPendingCount] = useState(0);
  const [lastEntry, setLastEntry] = useState<EntryResult>();

  async function loadLine(titleId: string): Promise<DraftLine> {
    const {items} = await lookUpTitles({lookUpTitlesBody: {titleIds: [titleId], excludedOrderId}}).unwrap();
    if (!items[0]) throw new Error(`Title ${titleId} does not exist`);
    return createDraftLine(items[0], 1);
  }

  async function addCopy(titleId: string): Promise<void> {
    setPendingCount(count => count + 1);
    try {
      const line = lines.find(({id}) => id === titleId) ?? (await loadLine(titleId));
      setLines(currentLines => incrementLine(currentLines, line));
      setLastEntry({kind: 'added', titleId});
    } catch (error) {
      setLastEntry({kind: 'failed', message: `That copy wasn’t added. ${getErrorMessage(error)}`});
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  function addCode(code: string): void {
    const title = catalogue.getSnapshot().index.findByCode(code);
    if (!title) setLastEntry({kind: 'unknown', code});
    else if (!title.trackStock) setLastEntry({kind: 'failed', message: `Stock isn’t counted for ${title.title}.`});
    else void addCopy(title.id);
  }

  // An unknown code is counted as soon as its title has been created, so that it need not be scanned again.
  const unknownCode = lastEntry?.kind === 'unknown' ? lastEntry.code : undefined;
  const addCreatedCode = useEffectEvent(addCode);
  useEffect(() => {
    if (!unknownCode) return undefined;
    const unsubscribe = catalogue.subscribe(() => {
      if (!catalogue.getSnapshot().index.findByCode(unknownCode)) return;
      unsubscribe();
      addCreatedCode(unknownCode);
    });
    return unsubscribe;
  }, [catalogue, unknownCode]);

  /** A quantity of 0 removes the line, unless it is a line of the order being received. */
  function changeLine(id: string, changes: Partial<Pick<DraftLine, 'qty' | 'unitCost'>>): void {
    setLines(currentLines =>
      currentLines.flatMap(line => {
        if (line.id !== id) return line;
        return changes.qty === 0 && line.outstandingQty === undefined ? [] : {...line, ...changes};
      }),
    );
  }

  return {
    lines,
    originalLines,
    isChanged: lines !== originalLines,
    isAdding: pendingCount > 0,
    lastEntry,
    setLines,
    addCopy,
    addCode,
    changeLine,
  };
}
