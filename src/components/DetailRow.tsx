import {View} from 'react-native';
import {Text} from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
}

/** A label on the left and its value on the right. */
export function DetailRow({label, value, isStrong}: DetailRowProps) {
  const textProps = isStrong ? ({variant: 'action'} as const) : ({color: 'textSecondary'} as const);
  return (
    <View accessible aria-label={`${label} ${value}`} className="flex-row items-baseline justify-between gap-4">
      <Text {...textProps} className="shrink">
        {label}
      </Text>
      <Text {...textProps} isTabular className="text-right">
        {value}
      </Text>
    </View>
  );
}
