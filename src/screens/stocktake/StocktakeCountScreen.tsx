import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {BookCover} from '../../components/BookCover';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {CameraScanner} from '../../components/scanner/CameraScanner';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {Screen} from '../../components/shell/Screen';
import {Text} from '../../components/Text';
import {TitlePickerSheet} from '../../components/TitlePickerSheet';
import {useShopSync} from '../../context/ShopSyncContext';
import {applyCounts, countAdded} from '../../features/stocktake/stocktakeSlice';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import {api, useGetStocktakeQuery} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {formatCount, formatNumber, joinDetails} from '../../utils/text';
import {CountProgress} from './components/CountProgress';
import {CurrentTitleCard, type CurrentTitle} from './components/CurrentTitleCard';
import {getStocktakeName} from './getStocktakeName';
import {useCountSync, usePendingCounts} from './usePendingCounts';

const useCountedTitlePages = createPagedQuery(api.endpoints.listCountedTitles, ['Stocktakes']);

function Counter({stocktakeId, location}: RouteProps<'StocktakeCount'>['route']['params']) {
  const dispatch = useAppDispatch();
  const {isWide} = useLayout();
  const isFocused = useIsFocused();
  const {catalogue} = useShopSync();
  const hasSendFailed = useAppSelector(state => state.stocktake.hasSendFailed);
  const countedTitlesQuery = useCountedTitlePages({id: stocktakeId});
  const pendingCounts = usePendingCounts(stocktakeId);
  const unsentCounts = hasSendFailed ? pendingCounts : [];
  const [currentTitle, setCurrentTitle] = useState<CurrentTitle>();
  const [scanError, setScanError] = useState<string>();
  const [isCameraOn, setIsCameraOn] = useState(false);
  const [isSearching, setIsSearching] = useState(false);

  function countCopy(title: CurrentTitle) {
    dispatch(countAdded({stocktakeId, titleId: title.id, qty: 1, isRecount: false}));
    setCurrentTitle(title);
    setScanError(undefined);
    setIsSearching(false);
  }

  function countCode(code: string) {
    const title = catalogue.getSnapshot().index.findByCode(code);
    if (title?.trackStock) return countCopy(title);
    setCurrentTitle(undefined);
    setScanError(
      title ? `Stock isn’t kept for ${title.title}.` : `${code} isn’t in your inventory. Put it aside to add later.`,
    );
  }

  return (
    <View className={`flex-1 ${isWide ? 'flex-row gap-6' : 'gap-3'}`}>
      <HardwareScanner onScan={countCode} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className={isWide ? 'flex-1' : 'grow-0'}
        contentContainerClassName="grow gap-3">
        <CountProgress stocktakeId={stocktakeId} />
        <View className="flex-row gap-3">
          <Button
            variant="tinted"
            className="flex-1"
            icon={isCameraOn ? 'camera-off-outline' : 'barcode-scan'}
            label={isCameraOn ? 'Stop camera' : 'Use camera'}
            onPress={() => setIsCameraOn(!isCameraOn)}
          />
          <Button
            variant="secondary"
            className="flex-1"
            icon="magnify"
            label="Find a title"
            onPress={() => setIsSearching(true)}
          />
        </View>
        {isCameraOn && (
          <View className={isWide ? 'h-80' : 'h-52'}>
            {isFocused && !isSearching && <CameraScanner onScan={countCode} />}
          </View>
        )}
        <Banner message={scanError} />
        {currentTitle && (
          <CurrentTitleCard
            key={currentTitle.id}
            stocktakeId={stocktakeId}
            location={location}
            title={currentTitle}
            listedQty={countedTitlesQuery.items?.find(({id}) => id === currentTitle.id)?.countedQty}
          />
        )}
        {isWide && !currentTitle && !isCameraOn && (
          <EmptyState
            icon="barcode-scan"
            title="Scan every copy"
            message="Each scan adds one. For a pile, scan once and tap the number."
          />
        )}
        {unsentCounts.length > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            message={`${formatCount(unsentCounts.length, 'scan')} saved on this device. Stay in Stocktake to send.`}
          />
        )}
      </ScrollView>
      <View className="flex-1 gap-3">
        <PagedList
          query={countedTitlesQuery}
          emptyState={
            <EmptyState
              icon="bookshelf"
              tone="neutral"
              title="Nothing counted yet"
              message="Scan every copy. Counts from all devices appear here."
            />
          }
          renderRow={title => (
            <ListRow
              title={title.title}
              titleVariant="bookTitle"
              subtitle={joinDetails(title.author, title.location)}
              leading={<BookCover book={title} width={32} />}
              trailing={
                <Text variant="heading" isTabular>
                  {formatNumber(
                    applyCounts(
                      title.countedQty,
                      unsentCounts.filter(count => count.titleId === title.id),
                    ),
                  )}
                </Text>
              }
              isSelected={title.id === currentTitle?.id}
              onPress={() => setCurrentTitle(title)}
            />
          )}
        />
      </View>
      {isSearching && (
        <TitlePickerSheet
          title="Count a title"
          isTrackedOnly
          onSelect={countCopy}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

export function StocktakeCountScreen({navigation, route: {params}}: RouteProps<'StocktakeCount'>) {
  const {data: stocktake} = useGetStocktakeQuery({id: params.stocktakeId});
  useCountSync(params.stocktakeId);
  return (
    <Screen
      title={getStocktakeName(params)}
      onBack={() => navigation.goBack()}
      actions={<Button label="Review" onPress={() => navigation.navigate('StocktakeReview', params)} />}>
      {stocktake && stocktake.status !== 'counting' ? (
        <EmptyState
          icon="clipboard-check-outline"
          title={`This stocktake has been ${stocktake.status}`}
          message="There is nothing more to count."
        />
      ) : (
        <Counter {...params} />
      )}
    </Screen>
  );
}
