import {createContext, useContext, useId, useLayoutEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {Modal, Platform, TextInput} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {FullWindowOverlay} from 'react-native-screens';
import {Observable} from '../utils/Observable';

/** How long iOS is given to dismiss the Modal of a closed sheet. */
const DISMISSAL_DURATION_MS = 250;

interface OpenSheet {
  id: string;
  /** Another sheet was open, or still closing, when this one opened. */
  isStacked: boolean;
}

class SheetStack extends Observable<{sheets: OpenSheet[]}> {
  private lastCloseTime = -Infinity;

  /** Returns a function that removes `id` again. */
  pushSheet(id: string): () => void {
    const {sheets} = this.getSnapshot();
    const isStacked = sheets.length > 0 || Date.now() - this.lastCloseTime < DISMISSAL_DURATION_MS;
    this.updateSnapshot({sheets: [...sheets, {id, isStacked}]});
    return () => {
      this.lastCloseTime = Date.now();
      this.updateSnapshot({sheets: this.getSnapshot().sheets.filter(sheet => sheet.id !== id)});
    };
  }
}

const sheetStack = new SheetStack({sheets: []});
const SheetIdContext = createContext<string | undefined>(undefined);

/** A covered text field would keep the focus, and with it the keyboard and the hardware scanner's input. */
function useBlurCoveredField(): void {
  const [coveredField] = useState(() => TextInput.State.currentlyFocusedInput());
  useLayoutEffect(() => {
    if (coveredField) TextInput.State.blurTextInput(coveredField);
  }, [coveredField]);
}

interface SheetLayerProps {
  /** Called by Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Shows `children` above everything else, and takes the keyboard from what they cover.
 *
 * On iOS, a Modal does not appear while a sibling is presented or a transition is running, and two that unmount together
 * can leave one presented. So only the first sheet is a Modal there, without a transition, and the others are overlays.
 * An overlay also covers the share sheet and the file picker: open those only from a screen or a first sheet.
 */
export function SheetLayer({onRequestClose, children}: SheetLayerProps) {
  const id = useId();
  const isIos = Platform.OS === 'ios';
  const isMotionReduced = useReducedMotion();
  const openSheet = useSyncExternalStore(sheetStack.subscribe, () =>
    sheetStack.getSnapshot().sheets.find(sheet => sheet.id === id),
  );
  useLayoutEffect(() => sheetStack.pushSheet(id), [id]);
  useBlurCoveredField();

  const content = <SheetIdContext value={id}>{children}</SheetIdContext>;
  if (isIos && !openSheet) return null;
  if (isIos && openSheet?.isStacked) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isIos || isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}

/** Returns false while a sheet covers the calling component. */
export function useIsTopLayer(): boolean {
  const topSheetId = useSyncExternalStore(sheetStack.subscribe, () => sheetStack.getSnapshot().sheets.at(-1)?.id);
  return topSheetId === useContext(SheetIdContext);
}
