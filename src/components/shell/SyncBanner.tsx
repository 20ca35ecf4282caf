import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {Pressable} from 'react-native';
import {useSaleQueue} from '../../hooks/useSaleQueue';
import {useAppSelector} from '../../hooks/useStore';
import {TONES, type Tone} from '../../theme/tones';
import {selectIsOffline} from '../../sync/connectivitySlice';
import {MAX_QUEUED_SALE_COUNT, QUEUE_WARNING_COUNT} from '../../sync/SaleQueue';
import {formatCount, joinDetails} from '../../utils/text';
import {Banner} from '../Banner';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {SwitchStaffSheet} from './SwitchStaffSheet';

interface BannerButtonProps {
  tone: Tone;
  icon: IconName;
  message: string;
  detail?: string;
  onPress: () => void;
}

function BannerButton({tone, icon, message, detail, onPress}: BannerButtonProps) {
  const {color} = TONES[tone];
  const trailing = (
    <>
      {detail ? <Text color={color}>{detail}</Text> : null}
      <Icon name="chevron-right" color={color} />
    </>
  );
  return (
    <Pressable role="button" aria-label={joinDetails(message, detail)} onPress={onPress} className="active:opacity-70">
      <Banner tone={tone} icon={icon} message={message} trailing={trailing} />
    </Pressable>
  );
}

function getQueueWarning(saleCount: number): string | undefined {
  if (saleCount < QUEUE_WARNING_COUNT) return undefined;
  const freeCount = MAX_QUEUED_SALE_COUNT - saleCount;
  return freeCount > 0
    ? `Room for only ${formatCount(freeCount, 'more sale')}. Reconnect soon.`
    : 'This device can’t hold more sales. Reconnect to keep selling.';
}

/** Everything about the connection and the sale queue that staff must not miss. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const isOffline = useAppSelector(selectIsOffline);
  const isSellerUnverified = useAppSelector(state => state.session.isSellerUnverified);
  const {entries} = useSaleQueue();
  const [isSwitchOpen, setIsSwitchOpen] = useState(false);
  const refusedCount = entries.filter(entry => entry.refusal).length;
  const waitingCount = entries.length - refusedCount;
  const queueWarning = getQueueWarning(entries.length);
  const openSyncScreen = () => navigation.navigate('Sync');

  return (
    <>
      {isOffline && (
        <BannerButton
          tone="warning"
          icon="cloud-off-outline"
          message="Offline: cash only"
          detail={waitingCount > 0 ? `${formatCount(waitingCount, 'sale')} waiting` : undefined}
          onPress={openSyncScreen}
        />
      )}
      <Banner message={queueWarning} />
      {refusedCount > 0 && !isSyncScreen && (
        <BannerButton
          tone="danger"
          icon="cloud-alert-outline"
          message={`${formatCount(refusedCount, 'sale')} couldn’t be sent`}
          onPress={openSyncScreen}
        />
      )}
      {isSellerUnverified && !isOffline && (
        <BannerButton
          tone="primary"
          icon="dialpad"
          message="Back online. Enter your PIN to take more than cash."
          onPress={() => setIsSwitchOpen(true)}
        />
      )}
      {isSwitchOpen && <SwitchStaffSheet onClose={() => setIsSwitchOpen(false)} />}
    </>
  );
}
