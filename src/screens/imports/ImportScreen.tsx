import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/shell/Screen';
import {useSections} from '../../components/shell/sections';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';
import type {ImportJob} from '../../services/api';
import {ChooseFileStep} from './components/ChooseFileStep';
import {ColumnsStep} from './components/ColumnsStep';
import {PreviewStep} from './components/PreviewStep';
import {ProgressStep} from './components/ProgressStep';
import {ResultStep} from './components/ResultStep';
import {StepIndicator, type ImportStep} from './components/StepIndicator';
import {IMPORT_WORDING} from './importWording';
import {useImportJob} from './useImportJob';

const STEPS_BY_STATUS: Record<ImportJob['status'], ImportStep> = {
  uploaded: 'columns',
  previewed: 'preview',
  importing: 'import',
  failed: 'import',
  completed: 'done',
};

export function ImportScreen({navigation, route}: RouteProps<'Import'>) {
  const {kind} = route.params;
  const {isPhone} = useLayout();
  const {openSection} = useSections();
  const {query, job, chooseFile, previewJob, startJob, deleteJob} = useImportJob(kind);
  const [reopenedJobId, setReopenedJobId] = useState<string>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isReopened = job?.status === 'previewed' && job.id === reopenedJobId;
  const step = job ? STEPS_BY_STATUS[isReopened ? 'uploaded' : job.status] : 'file';

  function renderStep() {
    if (!job) return <ChooseFileStep kind={kind} onChoose={chooseFile} />;
    switch (step) {
      case 'columns':
        return (
          <ColumnsStep
            key={job.id}
            job={job}
            onPreview={body => previewJob(job.id, body).then(() => setReopenedJobId(undefined))}
          />
        );
      case 'preview':
        return (
          <PreviewStep job={job} onEditColumns={() => setReopenedJobId(job.id)} onStart={() => startJob(job.id)} />
        );
      case 'import':
        return <ProgressStep job={job} onResume={() => startJob(job.id)} onStop={() => deleteJob(job.id)} />;
      default:
        return (
          <ResultStep
            job={job}
            onChooseFile={chooseFile}
            onDone={() => deleteJob(job.id).then(() => openSection(kind === 'titles' ? 'Inventory' : 'Customers'))}
          />
        );
    }
  }

  return (
    <Screen
      title={IMPORT_WORDING[kind].screenTitle}
      onBack={() => navigation.goBack()}
      actions={
        (step === 'columns' || step === 'preview') && (
          <Button
            variant="secondary"
            icon="restart"
            label="Start again"
            isIconOnly={isPhone}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }>
      <View className="w-full max-w-[680px] flex-1 gap-4 self-center">
        <QueryView query={query}>
          {() => (
            <>
              <StepIndicator step={step} />
              {renderStep()}
            </>
          )}
        </QueryView>
      </View>
      {job && isDiscarding && (
        <ConfirmSheet
          title="Start again?"
          message={`Nothing from ${job.fileName} has been imported. You can choose it again, or another file.`}
          confirmLabel="Start again"
          onConfirm={() => deleteJob(job.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
