import {useState} from 'react';
import {View} from 'react-native';
import {BarChart, type BarChartRenderBarProps} from 'react-native-chart-kit/v2';
import {formatWholeMoney} from '#domain/money';
import {TENDER_LABELS, type Tender} from '#domain/sales';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {listUsedTenders, sumTakings, type TakingsPeriod} from '../../../features/reports/takingsPeriods';
import {useLayout} from '../../../hooks/useLayout';
import {useShop} from '../../../hooks/useSession';
import type {TakingsRow} from '../../../services/api';
import {TENDER_COLORS} from '../../../theme/tenderColors';
import {useTheme} from '../../../theme/ThemeScope';
import {TakingsBar} from './TakingsBar';

/** The width that one character of a bar's total needs. */
const LABEL_CHARACTER_WIDTH = 8;

interface TakingsChartProps {
  heading: string;
  periods: TakingsPeriod[];
  rows: TakingsRow[];
}

/** A stacked bar per period, with its total if all totals fit and otherwise an axis. */
export function TakingsChart({heading, periods, rows}: TakingsChartProps) {
  const {currency} = useShop();
  const {colors} = useTheme();
  const {isWide} = useLayout();
  const [width, setWidth] = useState(0);
  const height = isWide ? 420 : 260;
  const formatAmount = (amount: number) => formatWholeMoney(amount, currency);
  const tenders = listUsedTenders(rows);
  const data = periods.map(period => ({
    label: period.label,
    ...(Object.fromEntries(tenders.map(tender => [tender, sumTakings(period.rows, tender)])) as Record<Tender, number>),
  }));
  const totalLabels = periods.map(period => formatAmount(sumTakings(period.rows)));
  const showsTotals = totalLabels.every(label => label.length * LABEL_CHARACTER_WIDTH < width / periods.length);

  function renderBar(props: BarChartRenderBarProps) {
    const {dataIndex, seriesKey} = props.bar;
    const topTender = tenders.filter(tender => (data[dataIndex]?.[tender] ?? 0) > 0).at(-1);
    return (
      <TakingsBar {...props} totalLabel={showsTotals && seriesKey === topTender ? totalLabels[dataIndex] : undefined} />
    );
  }

  return (
    <Card className={`gap-3 p-5 ${isWide ? 'flex-[2]' : ''}`}>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Text role="heading" variant="strong" className="grow">
          {heading}
        </Text>
        <View className="shrink flex-row flex-wrap gap-x-4 gap-y-1">
          {tenders.map(tender => (
            <View key={tender} className="flex-row items-center gap-1.5">
              <View className="h-2.5 w-2.5 rounded-sm" style={{backgroundColor: TENDER_COLORS[tender]}} />
              <Text variant="footnote" color="textSecondary">
                {TENDER_LABELS[tender]} {formatAmount(sumTakings(rows, tender))}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={{height}}>
        {width > 0 && (
          <View className="absolute">
            <BarChart
              data={data}
              xKey="label"
              series={tenders.map(tender => ({
                yKey: tender,
                label: TENDER_LABELS[tender],
                color: TENDER_COLORS[tender],
              }))}
              mode="stacked"
              width={width}
              height={height}
              barRadius={4}
              renderBar={renderBar}
              showYAxisLabels={!showsTotals}
              showHorizontalGridLines={!showsTotals}
              legend={false}
              interaction="tap"
              tooltip
              formatXLabel={label => periods.find(period => period.label === label)?.axisLabel ?? ''}
              formatYLabel={formatAmount}
              accessibilityLabel={`${heading}: ${periods.map((period, index) => `${period.label} ${totalLabels[index]}`).join(', ')}`}
              theme={{
                background: colors.surface,
                plotBackground: colors.surface,
                grid: colors.border,
                axis: colors.border,
                text: colors.text,
                mutedText: colors.textSecondary,
                typography: {fontFamily: 'Inter-Regular', axisLabelSize: 12},
                tooltip: {
                  background: colors.surfaceElevated,
                  border: colors.border,
                  text: colors.text,
                  mutedText: colors.textSecondary,
                },
              }}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
