import {useFormatters} from '../hooks/useFormatters';
import {Text, type TextProps} from './Text';

/** `amount` is in minor units of the shop's currency. */
export function Money({amount, variant = 'strong', ...props}: TextProps & {amount: number}) {
  const {formatMoney} = useFormatters();
  return (
    <Text variant={variant} isTabular {...props}>
      {formatMoney(amount)}
    </Text>
  );
}
