import {useState} from 'react';
import {IMPORT_LIMITS} from '#domain/imports';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useShop} from '../../../hooks/useSession';
import {useAppDispatch} from '../../../hooks/useStore';
import type {PickedFile} from '../../../platform/Files';
import type {OnixSummary} from '../../../services/api';
import {assertFileSize, importApi} from '../../../services/api/importApi';
import {formatCount, formatNumber} from '../../../utils/text';

function SummaryRows({summary, currency}: {summary: OnixSummary; currency: string}) {
  const rows: [string, number][] = [
    [`Saved without a price in ${currency}`, summary.unpricedCount],
    ['Withdrawn by the sender', summary.deletedCount],
    ['Left out: e-books and downloads', summary.digitalCount],
    ['Left out: no ISBN or title', summary.incompleteCount],
  ];
  return (
    <>
      <Banner
        tone={summary.savedCount > 0 ? 'success' : 'warning'}
        icon={summary.savedCount > 0 ? 'check-circle-outline' : 'information-outline'}
        message={
          summary.savedCount > 0
            ? `Details of ${formatCount(summary.savedCount, 'book')} saved`
            : 'This file has no printed books to save.'
        }
      />
      {rows.map(([label, count]) => count > 0 && <DetailRow key={label} label={label} value={formatNumber(count)} />)}
    </>
  );
}

export function OnixSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const {currency} = useShop();
  const offlineReason = useOfflineReason();
  const [result, setResult] = useState<{file: PickedFile; summary: OnixSummary}>();

  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async (previousFile?: PickedFile, defaultCurrency?: string) => {
      const file = previousFile ?? (await files.pickFile('any'));
      if (!file) return;
      assertFileSize(file, IMPORT_LIMITS.onixMegabytes);
      const request = importApi.endpoints.uploadOnixFile.initiate({file, defaultCurrency}, {track: false});
      setResult({file, summary: await dispatch(request).unwrap()});
    },
    {errorDisplay: 'inline'},
  );

  return (
    <Sheet
      title="Publishers’ book details"
      subtitle={result?.file.name}
      onClose={onClose}
      footer={
        result ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <Button
            icon="folder-open-outline"
            label="Choose an ONIX file"
            isLoading={isRunning}
            disabledReason={offlineReason}
            onPress={runAction}
          />
        )
      }>
      {result ? (
        <SummaryRows summary={result.summary} currency={currency} />
      ) : (
        <Text color="textSecondary">
          Load an ONIX file from a publisher or wholesaler, up to {IMPORT_LIMITS.onixMegabytes} MB. Nothing is added to
          your stock. When you scan one of its books, the title, author, description and price are filled in for you.
        </Text>
      )}
      {result && result.summary.unknownCurrencyCount > 0 && (
        <>
          <Text color="textSecondary">
            The file doesn’t say which currency it uses for {formatCount(result.summary.unknownCurrencyCount, 'price')}.
          </Text>
          <Button
            variant="tinted"
            label={`They are in ${currency}`}
            isLoading={isRunning}
            disabledReason={offlineReason}
            onPress={() => runAction(result.file, currency)}
          />
        </>
      )}
      <Banner message={errorMessage} />
    </Sheet>
  );
}
