import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FormLayout';
import {SwitchField} from '../../../components/form/SwitchField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useShop} from '../../../hooks/useSession';
import {getPresetRange} from '../../../utils/dateRanges';
import {getToday} from '../../../utils/dates';
import type {IconName} from '../../../components/Icon';
import {useShareCsv} from '../useShareCsv';

export interface ExportOption {
  name: 'titles' | 'customers' | 'sales' | 'movements';
  title: string;
  description: string;
  icon: IconName;
  hasPeriod: boolean;
}

export function ExportSheet({option, onClose}: {option: ExportOption; onClose: () => void}) {
  const shareCsv = useShareCsv();
  const offlineReason = useOfflineReason();
  const today = getToday(useShop().timeZone);
  const [from, setFrom] = useState(getPresetRange('thisMonth', today).from);
  const [to, setTo] = useState(today);
  const [isAllTime, setIsAllTime] = useState(!option.hasPeriod);
  const periodError = !isAllTime && to < from ? 'Choose a day on or after the first.' : undefined;

  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => {
      const fileName = `${option.name}-${isAllTime ? today : `${from}-to-${to}`}.csv`;
      await shareCsv(fileName, {path: `/exports/${option.name}`, params: isAllTime ? {} : {from, to}});
      onClose();
    },
    {errorDisplay: 'inline'},
  );

  return (
    <Sheet
      title={`Export ${option.title.toLowerCase()}`}
      onClose={onClose}
      footer={
        <Button
          icon="share-variant-outline"
          label="Share CSV file"
          isLoading={isRunning}
          isDisabled={Boolean(periodError)}
          disabledReason={offlineReason}
          onPress={runAction}
        />
      }>
      <Text color="textSecondary">{option.description}. The file opens in any spreadsheet.</Text>
      {option.hasPeriod && <SwitchField label="Since the shop opened" value={isAllTime} onChange={setIsAllTime} />}
      {!isAllTime && (
        <FieldRow>
          <DateField label="From" value={from} onChange={setFrom} />
          <DateField label="To" value={to} error={periodError} onChange={setTo} />
        </FieldRow>
      )}
      <Banner message={errorMessage} />
    </Sheet>
  );
}
