import {View} from 'react-native';
import {useWebOrderTaskCount} from '../../hooks/useWebOrderTaskCount';
import {formatCount} from '../../utils/text';
import {Text} from '../Text';

const MAX_SHOWN_COUNT = 99;

/** The live count on the corner of the Online section's icon. */
export function WebOrderCount() {
  const taskCount = useWebOrderTaskCount();
  if (taskCount === 0) return null;
  return (
    <View
      aria-label={`${formatCount(taskCount, 'web order')} waiting`}
      className="absolute -top-1.5 left-4 h-[22px] w-10 flex-row">
      <View className="min-w-[22px] items-center justify-center rounded-full bg-accent px-1">
        <Text variant="caption" color="navigationBackground" allowFontScaling={false} isTabular>
          {taskCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : taskCount}
        </Text>
      </View>
    </View>
  );
}
