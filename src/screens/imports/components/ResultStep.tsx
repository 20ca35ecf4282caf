import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {FormLayout} from '../../../components/form/FormLayout';
import {StatTile} from '../../../components/StatTile';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import type {ImportJob} from '../../../services/api';
import {formatCount, formatNumber} from '../../../utils/text';
import {IMPORT_WORDING} from '../importWording';
import {ShareRefusedButton} from './ShareRefusedButton';

interface ResultStepProps {
  job: ImportJob;
  onChooseFile: () => Promise<void>;
  onDone: () => Promise<void>;
}

export function ResultStep({job, onChooseFile, onDone}: ResultStepProps) {
  const offlineReason = useOfflineReason();
  const chooseAction = useAsyncAction(onChooseFile);
  const doneAction = useAsyncAction(onDone);
  const {noun, doneLabel} = IMPORT_WORDING[job.kind];
  const hasRefusedRows = job.refusedCount > 0;
  return (
    <FormLayout>
      <Card className="p-4">
        <EmptyState
          icon="check"
          tone="success"
          title={`${formatCount(job.writtenCount, noun)} imported`}
          message={
            hasRefusedRows
              ? 'Share the refused rows now, to correct them and import them later.'
              : `Everything in ${job.fileName} is in your shop.`
          }
        />
        <View className="gap-3">
          <View className="flex-row gap-3">
            <StatTile label="New" value={formatNumber(job.createCount)} />
            <StatTile label="Updated" value={formatNumber(job.updateCount)} />
            <StatTile
              label="Refused"
              value={formatNumber(job.refusedCount)}
              color={hasRefusedRows ? 'danger' : 'text'}
            />
          </View>
          {hasRefusedRows && <ShareRefusedButton job={job} />}
        </View>
      </Card>
      <View className="gap-3">
        <Button
          label={doneLabel}
          isLoading={doneAction.isRunning}
          disabledReason={offlineReason}
          onPress={doneAction.runAction}
        />
        <Button
          variant="secondary"
          label="Import another file"
          isLoading={chooseAction.isRunning}
          isDisabled={Boolean(offlineReason)}
          onPress={chooseAction.runAction}
        />
      </View>
    </FormLayout>
  );
}
