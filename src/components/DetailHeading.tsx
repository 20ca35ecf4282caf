import {View} from 'react-native';
import {Badge, type StatusBadge} from './Badge';
import {Text} from './Text';

interface DetailHeadingProps {
  title: string;
  subtitle: string;
  badge?: StatusBadge | null;
}

export function DetailHeading({title, subtitle, badge}: DetailHeadingProps) {
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" variant="title" className="shrink">
          {title}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}
