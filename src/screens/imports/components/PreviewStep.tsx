import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {api, type ImportJob, type ListImportRowsApiArg} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {formatCount, formatNumber} from '../../../utils/text';
import {IMPORT_WORDING} from '../importWording';
import {ImportRowItem} from './ImportRowItem';
import {ShareRefusedButton} from './ShareRefusedButton';

type RowFilter = ListImportRowsApiArg['filter'];

const useRowPages = createPagedQuery(api.endpoints.listImportRows, ['Imports']);

const FILTERS: {value: RowFilter; label: string}[] = [
  {value: 'create', label: 'New'},
  {value: 'update', label: 'Updated'},
  {value: 'refused', label: 'Refused'},
  {value: 'notice', label: 'To check'},
  {value: 'unchanged', label: 'Unchanged'},
];

function describeFilter({kind, updatesExisting}: ImportJob, filter: RowFilter): string {
  const {noun, keptOnUpdate} = IMPORT_WORDING[kind];
  const descriptions: Record<RowFilter, string> = {
    create: `These ${noun}s will be added, with their opening ${keptOnUpdate}.`,
    update: `You already have these. They change as shown, and their ${keptOnUpdate} stays as it is.`,
    refused: 'These rows will be left out. You can correct them and import them later.',
    notice: 'These rows will be imported, with the adjustment shown.',
    unchanged: updatesExisting
      ? 'You already have these, just as the file has them.'
      : 'You already have these, and chose not to update them.',
  };
  return descriptions[filter];
}

function RowList({jobId, filter}: {jobId: string; filter: RowFilter}) {
  const query = useRowPages({id: jobId, filter});
  const items = useMemo(() => query.items?.map(row => ({...row, id: String(row.rowNumber)})), [query.items]);
  return (
    <PagedList
      query={{...query, items}}
      renderRow={row => <ImportRowItem row={row} />}
      emptyState={<EmptyState icon="table-row" tone="neutral" title="No rows" />}
    />
  );
}

interface PreviewStepProps {
  job: ImportJob;
  onEditColumns: () => void;
  onStart: () => Promise<void>;
}

export function PreviewStep({job, onEditColumns, onStart}: PreviewStepProps) {
  const offlineReason = useOfflineReason();
  const {runAction, isRunning, errorMessage} = useAsyncAction(onStart, {errorDisplay: 'inline'});
  const options = FILTERS.filter(({value}) => job[`${value}Count`] > 0).map(({value, label}) => ({
    value,
    label: `${label} ${formatNumber(job[`${value}Count`])}`,
  }));
  const [filter, setFilter] = useState(options[0]?.value ?? 'create');
  const writeCount = job.createCount + job.updateCount;

  return (
    <View className="flex-1 gap-3 pb-4">
      <ChipGroup options={options} value={filter} onChange={setFilter} />
      <Text color="textSecondary">{describeFilter(job, filter)}</Text>
      <View className="flex-1">
        <RowList key={filter} jobId={job.id} filter={filter} />
      </View>
      <Banner message={errorMessage} />
      {filter === 'refused' && <ShareRefusedButton job={job} />}
      <View className="flex-row gap-3">
        <Button variant="secondary" icon="arrow-left" label="Columns" onPress={onEditColumns} />
        <Button
          className="flex-1"
          label={
            writeCount === 0 ? 'Nothing to import' : `Import ${formatCount(writeCount, IMPORT_WORDING[job.kind].noun)}`
          }
          isLoading={isRunning}
          isDisabled={writeCount === 0}
          disabledReason={offlineReason}
          onPress={runAction}
        />
      </View>
    </View>
  );
}
