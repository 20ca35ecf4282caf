import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FormLayout';
import {createOptions} from '../../../components/form/SelectField';
import type {IconName} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useShop} from '../../../hooks/useSession';
import {getPresetRange, PRESET_LABELS, type DateRange} from '../../../utils/dateRanges';
import {getToday} from '../../../utils/dates';
import {useShareCsv} from '../useShareCsv';

export interface ExportOption {
  name: 'titles' | 'customers' | 'sales' | 'movements';
  title: string;
  description: string;
  icon: IconName;
  hasPeriod: boolean;
}

type Period = 'thisMonth' | 'lastMonth' | 'thisYear' | 'allTime';

const PERIOD_OPTIONS = createOptions<Period>({
  thisMonth: PRESET_LABELS.thisMonth,
  lastMonth: PRESET_LABELS.lastMonth,
  thisYear: PRESET_LABELS.thisYear,
  allTime: 'All time',
});

export function ExportSheet({option, onClose}: {option: ExportOption; onClose: () => void}) {
  const shareCsv = useShareCsv();
  const offlineReason = useOfflineReason();
  const today = getToday(useShop().timeZone);
  // Undefined once a date has been chosen by hand.
  const [period, setPeriod] = useState<Period | undefined>(option.hasPeriod ? 'thisMonth' : 'allTime');
  const [{from, to}, setRange] = useState(getPresetRange('thisMonth', today));
  const isAllTime = period === 'allTime';
  const periodError = !isAllTime && to < from ? 'Choose a day on or after the first.' : undefined;

  function selectPeriod(value: Period | undefined) {
    setPeriod(value);
    if (value && value !== 'allTime') setRange(getPresetRange(value, today));
  }

  function changeRange(changes: Partial<DateRange>) {
    setPeriod(undefined);
    setRange({from, to, ...changes});
  }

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
      {option.hasPeriod && <ChipGroup options={PERIOD_OPTIONS} value={period} onChange={selectPeriod} />}
      {!isAllTime && (
        <FieldRow>
          <DateField label="From" value={from} onChange={date => changeRange({from: date})} />
          <DateField label="To" value={to} error={periodError} onChange={date => changeRange({to: date})} />
        </FieldRow>
      )}
      <Banner message={errorMessage} />
    </Sheet>
  );
}
