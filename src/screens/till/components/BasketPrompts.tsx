import {useIsFocused} from '@react-navigation/native';
import {LIMITS} from '#domain/limits';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {useShopSync} from '../../../context/ShopSyncContext';
import {promptClosed} from '../../../features/basket/basketPromptSlice';
import {applyBasketChange, requestBasketChange} from '../../../features/basket/basketThunks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useScanToBasket} from '../../../hooks/useScanToBasket';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {CatalogueTitle} from '../../../services/api';
import {formatCopies, formatCount} from '../../../utils/text';
import {UnknownCodeSheet} from './UnknownCodeSheet';

function getStockWarning(title: CatalogueTitle, availableQty: number): string {
  const stockText =
    availableQty === 0
      ? `${title.title} shows no copies to sell.`
      : `${title.title} shows only ${formatCopies(availableQty)} to sell.`;
  return title.reserved > 0
    ? `${stockText} ${formatCount(title.reserved, 'copy is', 'copies are')} reserved for a customer. If they are collecting it, add it from Special orders or Online instead. If you sell it anyway, their order shows a missing copy.`
    : `${stockText} If you sell it anyway, it is flagged for a stock check.`;
}

/** Shows the oldest unanswered question about a basket change, on the focused screen only. */
export function BasketPrompts() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const {saleQueue} = useShopSync();
  const {formatMoney} = useFormatters();
  const scanToBasket = useScanToBasket();
  const prompt = useAppSelector(state => state.basketPrompt[0]);
  const closePrompt = () => dispatch(promptClosed());

  if (!prompt || !isFocused) return null;
  if (prompt.kind === 'unknownCode') return <UnknownCodeSheet code={prompt.code} onClose={closePrompt} />;
  if (prompt.kind === 'stockWarning') {
    return (
      <ConfirmSheet
        title="Not enough in stock"
        message={getStockWarning(prompt.change.title, prompt.availableQty)}
        confirmLabel="Sell anyway"
        onConfirm={() => dispatch(applyBasketChange(prompt.change))}
        onClose={closePrompt}
        onScan={scanToBasket}
      />
    );
  }
  const {title} = prompt;
  function addAtPrice(unitPrice: number) {
    closePrompt();
    dispatch(requestBasketChange({title, unitPrice}, saleQueue));
  }
  return (
    <KeypadSheet
      title="Price"
      subtitle={title.title}
      initialValue={title.priceMinor}
      min={1}
      max={LIMITS.amount}
      formatValue={formatMoney}
      submitLabel="Add to basket"
      onSubmit={addAtPrice}
      onClose={closePrompt}
    />
  );
}
