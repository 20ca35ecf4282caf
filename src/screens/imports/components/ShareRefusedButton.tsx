import {Button} from '../../../components/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import type {ImportJob} from '../../../services/api';
import {formatCount} from '../../../utils/text';
import {useShareCsv} from '../useShareCsv';

export function ShareRefusedButton({job}: {job: ImportJob}) {
  const shareCsv = useShareCsv();
  const offlineReason = useOfflineReason();
  const {runAction, isRunning} = useAsyncAction(() =>
    shareCsv(`refused-${job.kind}.csv`, {path: `/imports/${job.id}/refused-rows`}),
  );
  return (
    <Button
      variant="tinted"
      icon="share-variant-outline"
      label={`Share ${formatCount(job.refusedCount, 'refused row')}`}
      isLoading={isRunning}
      disabledReason={offlineReason}
      onPress={runAction}
    />
  );
}
