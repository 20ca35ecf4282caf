import {Button} from '../../../components/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useToast} from '../../../hooks/useToast';
import {useLazyListOrderSuggestionsQuery, type ListOrderSuggestionsApiArg} from '../../../services/api';
import {formatCount} from '../../../utils/text';
import {mergeSuggestions} from '../lineEditor/draftLines';
import type {Draft} from '../lineEditor/useDraftLines';

const BASIS_DISPLAY = {
  reorderLevel: {label: 'Auto-suggest', icon: 'auto-fix', emptyMessage: 'Nothing is at or below its reorder level'},
  sales: {label: 'Sold since last order', icon: 'cash-register', emptyMessage: 'Nothing has sold since the last order'},
} as const;

interface SuggestButtonProps {
  draft: Draft;
  query: ListOrderSuggestionsApiArg;
  basis: keyof typeof BASIS_DISPLAY;
}

export function SuggestButton({draft, query, basis}: SuggestButtonProps) {
  const showToast = useToast();
  const [listSuggestions] = useLazyListOrderSuggestionsQuery();
  const {label, icon, emptyMessage} = BASIS_DISPLAY[basis];
  const {runAction, isRunning} = useAsyncAction(async () => {
    const {items, remainingCount} = await listSuggestions({...query, basis}).unwrap();
    if (items.length === 0) return showToast(emptyMessage, 'warning');
    draft.setLines(lines => mergeSuggestions(lines, items));
    const remainderText = remainingCount > 0 ? '. Save this order, then start another for the rest.' : '';
    return showToast(`${formatCount(items.length, 'title')} suggested${remainderText}`);
  });
  return (
    <Button variant="tinted" className="grow" icon={icon} label={label} isLoading={isRunning} onPress={runAction} />
  );
}
