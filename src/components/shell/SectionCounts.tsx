import {View} from 'react-native';
import {useUnfinishedReturnCount} from '../../hooks/useUnfinishedReturnCount';
import {useWebOrderTaskCount} from '../../hooks/useWebOrderTaskCount';
import {formatCount} from '../../utils/text';
import {Text} from '../Text';

const MAX_SHOWN_COUNT = 99;

/** A live count on the corner of a section's icon. */
function SectionCount({count, noun}: {count: number; noun: string}) {
  if (count === 0) return null;
  return (
    <View
      aria-label={`${formatCount(count, noun)} waiting`}
      className="absolute -top-1.5 left-4 h-[22px] w-10 flex-row">
      <View className="min-w-[22px] items-center justify-center rounded-full bg-accent px-1">
        <Text variant="caption" color="navigationBackground" allowFontScaling={false} isTabular>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

export function WebOrderCount() {
  return <SectionCount count={useWebOrderTaskCount()} noun="web order" />;
}

export function RefundCount() {
  return <SectionCount count={useUnfinishedReturnCount()} noun="refund" />;
}
