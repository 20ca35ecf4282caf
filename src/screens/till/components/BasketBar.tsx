import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Money} from '../../../components/Money';
import {Text} from '../../../components/Text';
import {selectBasketTotals, selectItemCount} from '../../../features/basket/basketSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {ThemeScope} from '../../../theme/ThemeScope';
import {formatCount} from '../../../utils/text';

export function BasketBar() {
  const navigation = useNavigation();
  const itemCount = useAppSelector(selectItemCount);
  const {total} = useAppSelector(selectBasketTotals);
  if (itemCount === 0) return null;
  return (
    <ThemeScope
      scheme="dark"
      className="absolute bottom-4 left-4 right-4 flex-row flex-wrap items-center justify-end gap-2 rounded-card border border-border bg-navigationBackground p-3 pl-5">
      <View className="shrink grow">
        <Text variant="footnote" color="textSecondary">
          {formatCount(itemCount, 'item')}
        </Text>
        <Money amount={total} variant="heading" numberOfLines={1} adjustsFontSizeToFit />
      </View>
      <View className="flex-row gap-2">
        <Button variant="secondary" label="Basket" onPress={() => navigation.navigate('Basket')} />
        <Button label="Pay" trailingIcon="chevron-right" onPress={() => navigation.navigate('Payment')} />
      </View>
    </ThemeScope>
  );
}
