import {View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useGetStocktakeProgressQuery} from '../../../services/api';
import {formatCopies, formatCount, formatNumber} from '../../../utils/text';

export function CountProgress({stocktakeId}: {stocktakeId: string}) {
  const {data: progress} = useGetStocktakeProgressQuery({id: stocktakeId});
  if (!progress) return null;
  const {countedTitleCount, countedCopyCount, uncountedTitleCount} = progress;
  const titleCount = countedTitleCount + uncountedTitleCount;
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" isTabular className="shrink">
          {formatNumber(countedTitleCount)} of {formatCount(titleCount, 'title')} counted
        </Text>
        <Text color="textSecondary" isTabular>
          {formatCopies(countedCopyCount)}
        </Text>
      </View>
      <ProgressBar label="Titles counted" fraction={countedTitleCount / Math.max(titleCount, 1)} />
    </View>
  );
}
