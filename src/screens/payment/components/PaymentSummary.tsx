import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {describeTender, getTaxLabel} from '#domain/receipt';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {PaymentRow} from '../../../components/PaymentRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {SectionLabel} from '../../../components/SectionLabel';
import {DarkStatusBar} from '../../../components/shell/DarkStatusBar';
import {Text} from '../../../components/Text';
import {selectBasketTotals, selectPricedLines} from '../../../features/basket/basketSelectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import type {Sale} from '../../../services/api';
import {ThemeScope, useTheme} from '../../../theme/ThemeScope';
import {joinDetails} from '../../../utils/text';

interface PaymentSummaryProps {
  amountDue: number;
  /** Null until the basket is on the server. */
  sale: Sale | null;
  onBack: () => void;
}

export function PaymentSummary({amountDue, sale, onBack}: PaymentSummaryProps) {
  const {isWide, isPhone} = useLayout();
  const tabletSizeClass = isWide ? 'w-[35%]' : 'h-[36%]';
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {formatMoney} = useFormatters();
  const lines = useAppSelector(selectPricedLines);
  const {total, taxBands} = useAppSelector(selectBasketTotals);
  const payments = sale?.payments.filter(payment => payment.status === 'succeeded') ?? [];
  const paidAmount = total - amountDue;
  return (
    <View
      className={isPhone ? '' : tabletSizeClass}
      style={{
        backgroundColor: colors.navigationBackground,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingBottom: isWide ? insets.bottom : 0,
      }}>
      <DarkStatusBar />
      <ThemeScope
        scheme="dark"
        className={isPhone ? 'px-4 pb-4' : `flex-1 px-8 ${isWide ? 'gap-5 py-6' : 'gap-1 py-3'}`}>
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
        {paidAmount > 0 && (
          <View className={isWide ? 'gap-3' : 'gap-2 py-2'}>
            <ProgressBar label="Paid so far" fraction={paidAmount / total} />
            <Text color="textSecondary">
              {joinDetails(
                `${formatMoney(paidAmount)} of ${formatMoney(total)} paid`,
                isPhone && payments.map(describeTender).join(', '),
              )}
            </Text>
          </View>
        )}
        {!isPhone && (
          <>
            <FlatList
              data={lines}
              ListHeaderComponent={
                <View className={payments.length > 0 ? 'gap-2 pb-4' : ''}>
                  {payments.map(payment => (
                    <PaymentRow key={payment.id} payment={payment} />
                  ))}
                </View>
              }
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
            <View className="border-t border-border pt-2">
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
