import type {RootState} from '../../store';
import {selectPricedLines, selectSaleLinks} from '../basket/basketSelectors';

/** Returns the fields of a sale request that describe the basket and the till. */
export function selectSaleFields(state: RootState) {
  return {
    ...selectSaleLinks(state),
    tillId: state.preferences.tillId,
    lines: selectPricedLines(state).map(({titleId, qty, unitPrice, discountPct, taxRatePct}) => ({
      titleId,
      qty,
      unitPrice,
      discountPct,
      taxRatePct,
    })),
  };
}
