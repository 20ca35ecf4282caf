import {Banner} from '../../../components/Banner';
import {useSaleQueue} from '../../../hooks/useSaleQueue';
import {useAppSelector} from '../../../hooks/useStore';
import {formatCount} from '../../../utils/text';

export function UnsyncedSalesWarning({tillId}: {tillId: string}) {
  const isOwnTill = useAppSelector(state => state.preferences.tillId === tillId);
  const saleCount = useSaleQueue().entries.length;
  if (isOwnTill && saleCount === 0) return null;
  const message = isOwnTill
    ? `The expected cash leaves out ${formatCount(saleCount, 'sale')} still waiting to sync. It updates after syncing, even if you close now.`
    : 'This is another till. Any sales still waiting on it are added when they sync.';
  return <Banner tone="warning" icon="cloud-sync-outline" message={message} />;
}
