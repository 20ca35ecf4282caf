import {getLookupCodes} from '#domain/barcodes';
import {useShopSync} from '../context/ShopSyncContext';
import {promptOpened} from '../features/basket/basketPromptSlice';
import {requestTitle} from '../features/basket/basketThunks';
import {useAppDispatch} from './useStore';
import {useToast} from './useToast';

/** Returns a handler for hardware scans. It adds a known code's title to the basket, and offers to create any other. */
export function useScanToBasket(): (code: string) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {catalogue, saleQueue} = useShopSync();
  return code => {
    const title = catalogue.getSnapshot().index.findByCode(code);
    const [validCode] = getLookupCodes(code);
    if (title) dispatch(requestTitle(title, saleQueue));
    else if (validCode) dispatch(promptOpened({kind: 'unknownCode', code: validCode}));
    else showToast('That barcode couldn’t be read. Try again.', 'warning');
  };
}
