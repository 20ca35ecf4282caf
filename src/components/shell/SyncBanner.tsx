import {useSaleQueue} from '../../hooks/useSaleQueue';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../sync/connectivitySlice';
import {formatCount} from '../../utils/text';
import {Banner} from '../Banner';
import {Text} from '../Text';

export function SyncBanner() {
  const isOffline = useAppSelector(selectIsOffline);
  const {entries} = useSaleQueue();
  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message="Offline: cash only"
      trailing={entries.length > 0 && <Text color="warning">{formatCount(entries.length, 'sale')} waiting</Text>}
    />
  );
}
