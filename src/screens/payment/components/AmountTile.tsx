import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {TONES, type Tone} from '../../../theme/tones';

/** The longest amount that fits half of a phone's width in the `amount` variant. */
const MAX_PHONE_AMOUNT_LENGTH = 7;

export function AmountTile({label, amount, tone}: {label: string; amount: number; tone?: Tone}) {
  const amountText = useFormatters().formatMoney(amount);
  const isCompact = useLayout().isPhone && amountText.length > MAX_PHONE_AMOUNT_LENGTH;
  const toneStyle = tone && TONES[tone];
  return (
    <View
      accessible
      aria-label={`${label} ${amountText}`}
      className={`flex-1 gap-1 rounded-card border p-4 ${toneStyle ? `border-transparent ${toneStyle.backgroundClass}` : 'border-border bg-surface'}`}>
      <Text variant="overline" color={toneStyle?.color ?? 'textSecondary'}>
        {label}
      </Text>
      <Text
        variant={isCompact ? 'heading' : 'amount'}
        color={toneStyle?.color}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amountText}
      </Text>
    </View>
  );
}
