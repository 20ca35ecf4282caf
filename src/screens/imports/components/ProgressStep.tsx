import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EmptyState} from '../../../components/EmptyState';
import {FormLayout} from '../../../components/form/FormLayout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import type {ImportJob} from '../../../services/api';
import {formatCount, formatNumber} from '../../../utils/text';
import {IMPORT_WORDING} from '../importWording';

interface ProgressStepProps {
  job: ImportJob;
  onResume: () => Promise<void>;
  onStop: () => Promise<void>;
}

export function ProgressStep({job, onResume, onStop}: ProgressStepProps) {
  const offlineReason = useOfflineReason();
  const [isStopping, setIsStopping] = useState(false);
  const {runAction, isRunning} = useAsyncAction(onResume);
  const {noun} = IMPORT_WORDING[job.kind];
  const totalCount = job.createCount + job.updateCount;
  const hasFailed = job.status === 'failed';
  return (
    <FormLayout>
      <Card className="py-4">
        {hasFailed ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="The import was interrupted"
            message="What is already in is safe. Carry on from where it stopped."
          />
        ) : (
          <EmptyState
            icon="tray-arrow-down"
            title={`Importing ${noun}s`}
            message="You can leave this screen and keep selling. It carries on without you."
          />
        )}
        <View className="gap-2 px-6 pb-4">
          <ProgressBar label="Import progress" fraction={job.writtenCount / Math.max(totalCount, 1)} />
          <Text variant="bodyMedium" isTabular className="text-center">
            {formatNumber(job.writtenCount)} of {formatCount(totalCount, noun)}
          </Text>
        </View>
      </Card>
      <View className="gap-3">
        {hasFailed && (
          <Button label="Carry on" isLoading={isRunning} disabledReason={offlineReason} onPress={runAction} />
        )}
        <Button
          variant="secondary"
          label="Stop importing"
          disabledReason={offlineReason}
          onPress={() => setIsStopping(true)}
        />
      </View>
      {isStopping && (
        <ConfirmSheet
          isDestructive
          title="Stop importing?"
          message={`The ${noun}s imported so far stay. Import the same file later to add the rest.`}
          confirmLabel="Stop"
          onConfirm={onStop}
          onClose={() => setIsStopping(false)}
        />
      )}
    </FormLayout>
  );
}
