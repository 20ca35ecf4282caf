import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {IconTile} from '../IconTile';
import {Money} from '../Money';
import {SectionLabel} from '../SectionLabel';
import {Text} from '../Text';

interface OutcomeSummaryProps {
  label: string;
  /** An amount in minor units, or a word where there is no amount to hand over. */
  value: number | string;
  isFinished?: boolean;
}

/** The headline beside the receipt of a sale or a refund. */
export function OutcomeSummary({label, value, isFinished = true}: OutcomeSummaryProps) {
  const {isPhone} = useLayout();
  return (
    <View className="items-center gap-1">
      <View className="mb-2 overflow-hidden rounded-full">
        <IconTile icon={isFinished ? 'check' : 'clock-outline'} tone={isFinished ? 'success' : 'warning'} size={64} />
      </View>
      <SectionLabel label={label} />
      {typeof value === 'number' ? (
        <Money amount={value} variant={isPhone ? 'amount' : 'display'} numberOfLines={1} adjustsFontSizeToFit />
      ) : (
        <Text variant="amount">{value}</Text>
      )}
    </View>
  );
}
