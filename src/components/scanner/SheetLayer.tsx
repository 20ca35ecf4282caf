import {createContext, useContext, useEffect, useId, useSyncExternalStore, type ReactNode} from 'react';
import {Observable} from '../../utils/Observable';

class SheetStack extends Observable<{ids: string[]}> {
  /** Returns a function that removes `id` again. */
  pushSheet(id: string): () => void {
    this.updateSnapshot({ids: [...this.getSnapshot().ids, id]});
    return () => this.updateSnapshot({ids: this.getSnapshot().ids.filter(otherId => otherId !== id)});
  }
}

const sheetStack = new SheetStack({ids: []});
const SheetIdContext = createContext<string | undefined>(undefined);

/** Marks `children` as the content of an open sheet, which takes the keyboard from everything under it. */
export function SheetLayer({children}: {children: ReactNode}) {
  const id = useId();
  useEffect(() => sheetStack.pushSheet(id), [id]);
  return <SheetIdContext value={id}>{children}</SheetIdContext>;
}

/** Returns false while a sheet covers the calling component. */
export function useIsTopLayer(): boolean {
  const topSheetId = useSyncExternalStore(sheetStack.subscribe, () => sheetStack.getSnapshot().ids.at(-1));
  return topSheetId === useContext(SheetIdContext);
}
