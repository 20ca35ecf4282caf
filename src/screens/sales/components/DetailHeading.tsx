import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../theme/tones';

interface DetailHeadingProps {
  title: string;
  subtitle: string;
  badge?: {label: string; tone: Tone} | null;
}

export function DetailHeading({title, subtitle, badge}: DetailHeadingProps) {
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="title" className="shrink">
          {title}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}
