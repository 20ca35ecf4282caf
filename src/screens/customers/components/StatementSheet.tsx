import moment from 'moment-timezone';
import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {DetailRow} from '../../../components/DetailRow';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FormLayout';
import {QueryView} from '../../../components/QueryView';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useGetStatementQuery, type Customer, type Statement} from '../../../services/api';
import {createStatementPdf} from '../../../services/documents/statementPdf';
import {getPresetRange, PRESET_LABELS, type DateRange} from '../../../utils/dateRanges';
import {getToday, LOCAL_DATE_FORMAT} from '../../../utils/dates';
import {formatNumber} from '../../../utils/text';

function getPresetPeriods(timeZone: string) {
  const today = getToday(timeZone);
  const quarterStart = moment.utc(today).subtract(2, 'months').startOf('month').format(LOCAL_DATE_FORMAT);
  return [
    {label: PRESET_LABELS.thisMonth, value: getPresetRange('thisMonth', today)},
    {label: PRESET_LABELS.lastMonth, value: getPresetRange('lastMonth', today)},
    {label: '3 months', value: {from: quarterStart, to: today}},
  ] as const;
}

function StatementTotals({statement}: {statement: Statement}) {
  const {formatMoney} = useFormatters();
  return (
    <View className="gap-1 rounded-control bg-surfaceElevated p-4">
      <DetailRow label="Opening balance" value={formatMoney(statement.openingBalanceMinor)} />
      <DetailRow label="Transactions" value={formatNumber(statement.entries.length)} />
      <DetailRow isStrong label="Closing balance" value={formatMoney(statement.closingBalanceMinor)} />
    </View>
  );
}

export function StatementSheet({customer, onClose}: {customer: Customer; onClose: () => void}) {
  const shop = useShop();
  const {files} = useServices();
  const [presets] = useState(() => getPresetPeriods(shop.timeZone));
  const [period, setPeriod] = useState<DateRange>(presets[0].value);
  const isReversed = period.to < period.from;
  const statementQuery = useGetStatementQuery({id: customer.id, ...period}, {skip: isReversed});
  const statement = statementQuery.currentData;
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => statement && files.shareFile(await createStatementPdf(files, shop, statement)),
    {errorDisplay: 'inline'},
  );

  return (
    <Sheet
      title="Statement"
      subtitle={customer.name}
      onClose={onClose}
      footer={
        <Button
          icon="share-variant-outline"
          label="Share PDF"
          isLoading={isRunning}
          isDisabled={!statement}
          onPress={runAction}
        />
      }>
      <ChipGroup options={presets} value={period} onChange={setPeriod} />
      <FieldRow>
        <DateField label="From" value={period.from} onChange={from => setPeriod({...period, from})} />
        <DateField
          label="To"
          value={period.to}
          error={isReversed ? 'Choose a day after the start.' : undefined}
          onChange={to => setPeriod({...period, to})}
        />
      </FieldRow>
      {!isReversed && <QueryView query={statementQuery}>{data => <StatementTotals statement={data} />}</QueryView>}
      <Banner message={errorMessage} />
    </Sheet>
  );
}
