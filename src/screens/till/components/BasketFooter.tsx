import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {getTaxLabel} from '#domain/receipt';
import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {Text} from '../../../components/Text';
import {selectBasketTotals, selectItemCount} from '../../../features/basket/basketSelectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {ParkButton} from './ParkButton';

export function BasketFooter() {
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {subtotal, total, taxBands} = useAppSelector(selectBasketTotals);
  const isEmpty = useAppSelector(selectItemCount) === 0;
  return (
    <View className="gap-1 pt-1">
      <DetailRow label="Subtotal" value={formatMoney(subtotal)} />
      {taxBands.map(band => (
        <DetailRow key={band.taxRatePct} label={getTaxLabel(band.taxRatePct)} value={formatMoney(band.tax)} />
      ))}
      <View
        accessible
        aria-label={`Total ${formatMoney(total)}`}
        className="mb-2 flex-row items-center justify-between gap-4">
        <Text variant="action">Total</Text>
        <Text variant="amount" isTabular numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {formatMoney(total)}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <ParkButton isDisabled={isEmpty} />
        <Button
          className="flex-1"
          size="large"
          label={isEmpty ? 'Pay' : `Pay ${formatMoney(total)}`}
          trailingIcon="chevron-right"
          isDisabled={isEmpty}
          onPress={() => navigation.navigate('Payment')}
        />
      </View>
    </View>
  );
}
