import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getTaxLabel} from '#domain/receipt';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {SectionLabel} from '../../../components/SectionLabel';
import {DarkStatusBar} from '../../../components/shell/DarkStatusBar';
import {selectBasketTotals, selectPricedLines} from '../../../features/basket/basketSelectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {ThemeScope, useTheme} from '../../../theme/ThemeScope';
import {joinDetails} from '../../../utils/text';

export function PaymentSummary({amountDue, onBack}: {amountDue: number; onBack: () => void}) {
  const {isWide} = useLayout();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {formatMoney} = useFormatters();
  const lines = useAppSelector(selectPricedLines);
  const {taxBands} = useAppSelector(selectBasketTotals);
  return (
    <View
      className={isWide ? 'w-[35%]' : ''}
      style={{backgroundColor: colors.navigationBackground, paddingTop: insets.top}}>
      <DarkStatusBar />
      <ThemeScope scheme="dark" className={isWide ? 'flex-1 gap-5 px-8 py-6' : 'px-4 pb-4'}>
        <Button
          variant="ghost"
          className="-ml-5 self-start"
          icon="chevron-left"
          label="Back to basket"
          onPress={onBack}
        />
        <View>
          <SectionLabel label="Left to pay" />
          <Money amount={amountDue} variant={isWide ? 'display' : 'amount'} numberOfLines={1} adjustsFontSizeToFit />
        </View>
        {isWide && (
          <>
            <FlatList
              data={lines}
              keyExtractor={line => line.id}
              renderItem={({item}) => (
                <ListRow
                  isFlush
                  title={item.title}
                  titleVariant="bookTitle"
                  subtitle={joinDetails(
                    `${item.qty} × ${formatMoney(item.unitPrice)}`,
                    item.discountPct > 0 && `${item.discountPct}% off`,
                  )}
                  leading={<BookCover book={item} width={34} />}
                  trailing={<Money amount={item.lineTotal} variant="body" />}
                />
              )}
            />
            <View>
              {taxBands.map(band => (
                <DetailRow key={band.taxRatePct} label={getTaxLabel(band.taxRatePct)} value={formatMoney(band.tax)} />
              ))}
            </View>
          </>
        )}
      </ThemeScope>
    </View>
  );
}
