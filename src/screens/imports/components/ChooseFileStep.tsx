import {IMPORT_LIMITS, type ImportKind} from '#domain/imports';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {FormLayout} from '../../../components/form/FormLayout';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {formatNumber} from '../../../utils/text';
import {IMPORT_WORDING} from '../importWording';

export function ChooseFileStep({kind, onChoose}: {kind: ImportKind; onChoose: () => Promise<void>}) {
  const offlineReason = useOfflineReason();
  const {runAction, isRunning, errorMessage} = useAsyncAction(onChoose, {errorDisplay: 'inline'});
  const {chooseTitle, chooseMessage} = IMPORT_WORDING[kind];
  return (
    <FormLayout>
      <Banner message={errorMessage} />
      <Card className="py-4">
        <EmptyState icon="file-table-outline" title={chooseTitle} message={chooseMessage}>
          <Button
            icon="folder-open-outline"
            label="Choose a file"
            isLoading={isRunning}
            disabledReason={offlineReason}
            onPress={runAction}
          />
        </EmptyState>
      </Card>
      <Card className="py-1">
        <ListRow
          leading={<IconTile icon="table-large" />}
          title="CSV, TSV or Excel"
          subtitle={`Up to ${formatNumber(IMPORT_LIMITS.rowCount)} rows and ${IMPORT_LIMITS.fileMegabytes} MB.`}
        />
        <ListRow
          leading={<IconTile icon="eye-outline" />}
          title="You see a preview first"
          subtitle="Nothing changes until you say so."
        />
        <ListRow
          leading={<IconTile icon="cash-register" />}
          title="The tills keep selling"
          subtitle="The import runs in the background."
        />
      </Card>
    </FormLayout>
  );
}
