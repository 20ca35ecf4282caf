import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {formatNumber} from '../../../utils/text';

export function CatalogueProgress() {
  const {index, isComplete, remainingCount} = useCatalogue();
  if (isComplete || remainingCount === 0) return null;
  const downloadedCount = index.titles.length;
  const totalCount = downloadedCount + remainingCount;
  return (
    <Card className="gap-2 p-4">
      <Text variant="bodyMedium">
        Downloading your titles: {formatNumber(downloadedCount)} of {formatNumber(totalCount)}
      </Text>
      <ProgressBar label="Downloading your titles" fraction={downloadedCount / totalCount} />
    </Card>
  );
}
