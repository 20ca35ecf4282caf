import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {TONES, type Tone} from '../../../theme/tones';

export function AmountTile({label, amount, tone}: {label: string; amount: number; tone?: Tone}) {
  const amountText = useFormatters().formatMoney(amount);
  const toneStyle = tone && TONES[tone];
  return (
    <View
      accessible
      aria-label={`${label} ${amountText}`}
      className={`flex-1 gap-1 rounded-card border p-4 ${toneStyle ? `border-transparent ${toneStyle.backgroundClass}` : 'border-border bg-surface'}`}>
      <Text variant="overline" color={toneStyle?.color ?? 'textSecondary'}>
        {label}
      </Text>
      <Text variant="amount" color={toneStyle?.color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {amountText}
      </Text>
    </View>
  );
}
