import {useState} from 'react';
import {View} from 'react-native';
import {FIELD_LABELS, hasNameColumn, IMPORT_FIELDS, type ImportField} from '#domain/imports';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormLayout, FormSection} from '../../../components/form/FormLayout';
import {SelectField} from '../../../components/form/SelectField';
import {SwitchField} from '../../../components/form/SwitchField';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useLayout} from '../../../hooks/useLayout';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import type {ImportJob, PreviewImportBody} from '../../../services/api';
import {formatCount, joinDetails} from '../../../utils/text';
import {IMPORT_WORDING} from '../importWording';

const NO_COLUMN = 'none';
/** Shown even when the file seems to lack them. */
const MAIN_FIELDS: ImportField[] = [
  'title',
  'author',
  'isbn',
  'priceMinor',
  'onHand',
  'name',
  'email',
  'creditLimitMinor',
  'balanceMinor',
];

interface ColumnsStepProps {
  job: ImportJob;
  onPreview: (body: PreviewImportBody) => Promise<void>;
}

export function ColumnsStep({job, onPreview}: ColumnsStepProps) {
  const {isPhone} = useLayout();
  const offlineReason = useOfflineReason();
  const [mapping, setMapping] = useState(job.mapping);
  const [updatesExisting, setUpdatesExisting] = useState(job.updatesExisting);
  const [allowsMissingPrice, setAllowsMissingPrice] = useState(job.allowsMissingPrice);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    () => onPreview({mapping, updatesExisting, allowsMissingPrice}),
    {errorDisplay: 'inline'},
  );

  const {noun, matchRule, keptOnUpdate} = IMPORT_WORDING[job.kind];
  const allFields: readonly ImportField[] = IMPORT_FIELDS[job.kind];
  const fields = allFields.filter(field => showsAllFields || field in job.mapping || MAIN_FIELDS.includes(field));
  const options = [
    {value: NO_COLUMN, label: 'Not in the file'},
    ...job.headers.map((label, index) => ({value: String(index), label})),
  ];
  const mappedIndexes = Object.values(mapping);
  const unusedHeaders = job.headers.filter((_, index) => !mappedIndexes.includes(index) && job.samples[index]);
  const lacksPrices = job.kind === 'titles' && mapping.priceMinor === undefined;
  const missingColumnReason = hasNameColumn(job.kind, mapping)
    ? undefined
    : `Choose the column for the ${job.kind === 'titles' ? 'title' : 'name'}`;

  function selectColumn(field: ImportField, value: string) {
    const {[field]: _previousIndex, ...otherFields} = mapping;
    setMapping(value === NO_COLUMN ? otherFields : {...otherFields, [field]: Number(value)});
  }

  function getSampleHint(field: ImportField): string | undefined {
    const index = mapping[field];
    if (index === undefined) return undefined;
    const sample = job.samples[index]?.replace(/\s+/g, ' ');
    return sample ? `“${sample}”` : 'This column looks empty.';
  }

  const missingPriceSwitch = (
    <SwitchField
      label="Add titles that have no price"
      hint="The till asks for the price until you set one."
      value={allowsMissingPrice}
      onChange={setAllowsMissingPrice}
    />
  );

  return (
    <FormLayout
      footer={
        <>
          <Banner message={errorMessage} />
          <Button
            label="Preview"
            trailingIcon="arrow-right"
            isLoading={isRunning}
            disabledReason={offlineReason ?? missingColumnReason}
            onPress={runAction}
          />
        </>
      }>
      <Card>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="primary" />}
          title={job.fileName}
          subtitle={joinDetails(
            formatCount(job.rowCount, 'row'),
            job.sheetName && `Sheet “${job.sheetName}”`,
            job.sourceName && `Recognised as a ${job.sourceName} export`,
          )}
        />
      </Card>
      {lacksPrices && (
        <Card className="gap-4 p-4">
          <Banner
            tone="warning"
            message="No price column was found. Choose it below, or add the titles without prices."
          />
          {missingPriceSwitch}
        </Card>
      )}
      <FormSection title="Where each detail comes from">
        <View className="-mx-2 flex-row flex-wrap gap-y-4">
          {fields.map(field => (
            <View key={field} className={`px-2 ${isPhone ? 'w-full' : 'w-1/2'}`}>
              <SelectField
                label={FIELD_LABELS[field]}
                hint={getSampleHint(field)}
                options={options}
                value={String(mapping[field] ?? NO_COLUMN)}
                onChange={value => selectColumn(field, value)}
              />
            </View>
          ))}
        </View>
        {fields.length < allFields.length && (
          <Button variant="tinted" icon="plus" label="Match more details" onPress={() => setShowsAllFields(true)} />
        )}
        {unusedHeaders.length > 0 && (
          <Text variant="footnote" color="textSecondary">
            Columns left out: {unusedHeaders.join(', ')}
          </Text>
        )}
      </FormSection>
      <FormSection title="Options">
        <SwitchField
          label={`Update ${noun}s you already have`}
          hint={`${matchRule} Their ${keptOnUpdate} never changes, and a blank cell erases nothing.`}
          value={updatesExisting}
          onChange={setUpdatesExisting}
        />
        {job.kind === 'titles' && !lacksPrices && missingPriceSwitch}
      </FormSection>
    </FormLayout>
  );
}
