import moment from 'moment';
import {useState, type ComponentType} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip, ChipGroup} from '../../components/Chip';
import {Screen} from '../../components/shell/Screen';
import {useServices} from '../../context/ServicesContext';
import * as exporters from '../../features/reports/reportExports';
import {useLayout} from '../../hooks/useLayout';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useShop} from '../../hooks/useSession';
import {useShareFile} from '../../hooks/useShareFile';
import {useAppDispatch} from '../../hooks/useStore';
import {getPresetRange} from '../../utils/dateRanges';
import {formatDate, getToday, LOCAL_DATE_FORMAT} from '../../utils/dates';
import {MarginReport} from './components/MarginReport';
import {OverviewReport} from './components/OverviewReport';
import {RangeChips, RangeSheet} from './components/RangePicker';
import {SlowStockReport} from './components/SlowStockReport';
import {StockValueReport} from './components/StockValueReport';
import {TaxReport} from './components/TaxReport';
import {ChartSalesReport, TopTitlesReport} from './components/TitleSalesReports';
import type {ReportProps} from './reportTypes';

interface ReportDefinition {
  label: string;
  period: 'range' | 'since' | 'now';
  Report: ComponentType<ReportProps>;
  exportCsv: exporters.ReportExporter;
}

const TAKINGS_REPORT: ReportDefinition = {
  label: 'Takings',
  period: 'range',
  Report: OverviewReport,
  exportCsv: exporters.exportTakings,
};
const REPORTS: ReportDefinition[] = [
  TAKINGS_REPORT,
  {label: 'Top titles', period: 'range', Report: TopTitlesReport, exportCsv: exporters.exportTopTitles},
  {label: 'Tax', period: 'range', Report: TaxReport, exportCsv: exporters.exportTax},
  {label: 'Margin', period: 'range', Report: MarginReport, exportCsv: exporters.exportMargin},
  {label: 'Stock value', period: 'now', Report: StockValueReport, exportCsv: exporters.exportStockValue},
  {label: 'Slow stock', period: 'since', Report: SlowStockReport, exportCsv: exporters.exportSlowStock},
  {label: 'Chart sales', period: 'range', Report: ChartSalesReport, exportCsv: exporters.exportChartSales},
];
const REPORT_OPTIONS = REPORTS.map(report => ({value: report, label: report.label}));

export function ReportsScreen() {
  const dispatch = useAppDispatch();
  const shop = useShop();
  const {DatePicker} = useServices();
  const {isPhone, isWide} = useLayout();
  const offlineReason = useOfflineReason();
  const today = getToday(shop.timeZone);
  const [report, setReport] = useState(TAKINGS_REPORT);
  const {period, Report, exportCsv} = report;
  const [range, setRange] = useState(() => getPresetRange('last7Days', today));
  const [slowSince, setSlowSince] = useState(() => moment.utc(today).subtract(3, 'months').format(LOCAL_DATE_FORMAT));
  const [isPickingDates, setIsPickingDates] = useState(false);
  const exportAction = useShareFile(() => exportCsv({dispatch, shop, range, slowSince}));

  function selectSlowSince(date: string) {
    setIsPickingDates(false);
    setSlowSince(date);
  }

  const openDatePicker = () => setIsPickingDates(true);
  const closeDatePicker = () => setIsPickingDates(false);
  const periodPicker = period !== 'now' && (
    <View className="flex-row flex-wrap gap-2">
      {period === 'range' ? (
        <RangeChips range={range} onChange={setRange} onOpenSheet={openDatePicker} />
      ) : (
        <Chip
          icon="calendar-blank-outline"
          label={`Unsold since ${formatDate(slowSince, shop.timeZone)}`}
          onPress={openDatePicker}
        />
      )}
    </View>
  );

  return (
    <Screen
      title="Reports"
      actions={
        <>
          {isWide && periodPicker}
          <Button
            variant="tinted"
            icon="export-variant"
            label="Export CSV"
            isIconOnly={isPhone}
            isLoading={exportAction.isRunning}
            isDisabled={Boolean(offlineReason)}
            onPress={exportAction.runAction}
          />
        </>
      }>
      <ChipGroup options={REPORT_OPTIONS} value={report} onChange={setReport} />
      {!isWide && periodPicker}
      <Report range={range} slowSince={slowSince} />
      {isPickingDates && period === 'range' && (
        <RangeSheet range={range} onChange={setRange} onClose={closeDatePicker} />
      )}
      {isPickingDates && period === 'since' && (
        <DatePicker title="Unsold since" value={slowSince} onChange={selectSlowSince} onCancel={closeDatePicker} />
      )}
    </Screen>
  );
}
