import {useState} from 'react';
import {View} from 'react-native';
import {sumBy} from '#domain/money';
import {calculateLineTotal} from '#domain/pricing';
import {Banner} from '../../../components/Banner';
import {BookCover} from '../../../components/BookCover';
import {Chip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {HardwareScanner} from '../../../components/scanner/HardwareScanner';
import {Sheet} from '../../../components/Sheet';
import {useShopSync} from '../../../context/ShopSyncContext';
import {selectItemCount} from '../../../features/basket/basketSelectors';
import {resumeBasket} from '../../../features/basket/parkingThunks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectIsOffline} from '../../../sync/connectivitySlice';
import {formatCount, joinDetails} from '../../../utils/text';
import {useParkedBaskets, type ListedBasket} from '../useParkedBaskets';

function ParkedBasketRow({basket, onResume}: {basket: ListedBasket; onResume: () => void}) {
  const {formatRelativeTime} = useFormatters();
  const isAvailable = !useAppSelector(selectIsOffline) || basket.isOnDevice;
  return (
    <ListRow
      isFlush
      title={basket.label}
      subtitle={joinDetails(
        formatCount(
          sumBy(basket.lines, line => line.qty),
          'item',
        ),
        formatRelativeTime(basket.parkedAt),
        basket.isOnDevice && 'On this till only',
        !isAvailable && 'Needs a connection',
      )}
      leading={basket.lines[0] && <BookCover book={basket.lines[0]} width={34} />}
      trailing={
        <>
          <Money amount={sumBy(basket.lines, calculateLineTotal)} />
          <Icon name={isAvailable ? 'chevron-right' : 'cloud-off-outline'} color="textSecondary" />
        </>
      }
      onPress={isAvailable ? onResume : undefined}
    />
  );
}

function ParkedBasketsSheet({baskets, onClose}: {baskets: ListedBasket[]; onClose: () => void}) {
  const dispatch = useAppDispatch();
  const shopSync = useShopSync();
  const hasOpenBasket = useAppSelector(selectItemCount) > 0;
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    (basket: ListedBasket) => dispatch(resumeBasket(shopSync, basket)).then(onClose),
    {errorDisplay: 'inline'},
  );
  return (
    <Sheet
      title="Parked baskets"
      subtitle={
        hasOpenBasket ? 'Tap one to resume it. The open basket is parked in its place.' : 'Tap one to resume it.'
      }
      // A late response would replace a basket that is being paid for.
      onClose={isRunning ? undefined : onClose}>
      <Banner message={errorMessage} />
      <View>
        {baskets.map(basket => (
          <ParkedBasketRow key={basket.id} basket={basket} onResume={() => runAction(basket)} />
        ))}
        {baskets.length === 0 && <EmptyState icon="pause-circle-outline" tone="neutral" title="Nothing is parked" />}
        <HardwareScanner />
      </View>
    </Sheet>
  );
}

export function ParkedBasketsChip() {
  const {isWide} = useLayout();
  const baskets = useParkedBaskets();
  const [isOpen, setIsOpen] = useState(false);
  const label = `${baskets.length} parked`;
  return (
    <>
      {baskets.length > 0 && (
        <Chip
          icon="pause-circle-outline"
          label={isWide ? label : String(baskets.length)}
          accessibilityLabel={label}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <ParkedBasketsSheet baskets={baskets} onClose={() => setIsOpen(false)} />}
    </>
  );
}
