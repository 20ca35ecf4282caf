import moment from 'moment-timezone';
import {formatDecimal} from '#domain/money';
import {calculateMarginPct} from '#domain/pricing';
import {SALE_TENDERS, TENDER_LABELS} from '#domain/sales';
import type {GeneratedFile} from '../../platform/Files';
import {api, type Shop} from '../../services/api';
import {UNCACHED} from '../../services/api/requestOptions';
import {createCsvFile} from '../../services/documents/csv';
import type {AppDispatch} from '../../store';
import type {DateRange} from '../../utils/dateRanges';
import {getToday, LOCAL_DATE_FORMAT} from '../../utils/dates';
import {formatIsbn} from '../../utils/isbn';
import {sumTakings} from './takingsPeriods';

const EXPORT_PAGE_SIZE = 10_000;

export interface ExportContext {
  dispatch: AppDispatch;
  shop: Shop;
  range: DateRange;
  slowSince: string;
}

export type ReportExporter = (context: ExportContext) => Promise<GeneratedFile>;

async function loadAllPages<Item>(
  loadPage: (page: {cursor?: string; limit: number}) => Promise<{items: Item[]; nextCursor: string | null}>,
): Promise<Item[]> {
  let items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await loadPage({cursor, limit: EXPORT_PAGE_SIZE});
    items = items.concat(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

function createFileName(report: string, {from, to}: DateRange): string {
  return `${report}-${from}-to-${to}.csv`;
}

function loadTitleSales({dispatch, range}: ExportContext, scope: 'all' | 'books') {
  return loadAllPages(page =>
    dispatch(api.endpoints.listTitleSales.initiate({...range, ...page, scope}, UNCACHED)).unwrap(),
  );
}

export const exportTakings: ReportExporter = async ({dispatch, shop, range}) => {
  const {items, accountPayments} = await dispatch(api.endpoints.getTakingsReport.initiate(range, UNCACHED)).unwrap();
  const dates = [...new Set([...items, ...accountPayments].map(row => row.date))].sort();
  const rows = dates.map(date => {
    const dayRows = items.filter(row => row.date === date);
    const amounts = [
      ...SALE_TENDERS.map(tender => sumTakings(dayRows, tender)),
      sumTakings(dayRows),
      sumTakings(accountPayments.filter(row => row.date === date)),
    ];
    return [date, ...amounts.map(amount => formatDecimal(amount, shop.currency))];
  });
  const header = ['Date', ...SALE_TENDERS.map(tender => TENDER_LABELS[tender]), 'Takings', 'Paid into accounts'];
  return createCsvFile(createFileName('takings', range), header, rows);
};

export const exportTopTitles: ReportExporter = async context => {
  const items = await loadTitleSales(context, 'all');
  const rows = items.map(row => [
    row.title,
    row.author,
    formatIsbn(row.isbn),
    row.qty,
    formatDecimal(row.revenue, context.shop.currency),
  ]);
  return createCsvFile(
    createFileName('top-titles', context.range),
    ['Title', 'Author', 'ISBN', 'Copies sold', 'Sales'],
    rows,
  );
};

/** Chart compilers read this file by machine, so its ISBNs are bare digits. */
export const exportChartSales: ReportExporter = async context => {
  const items = await loadTitleSales(context, 'books');
  const rows = items.map(row => [row.isbn, row.qty, formatDecimal(row.revenue, context.shop.currency), row.title]);
  return createCsvFile(createFileName('chart-sales', context.range), ['ISBN', 'Copies sold', 'Sales', 'Title'], rows);
};

export const exportTax: ReportExporter = async ({dispatch, shop, range}) => {
  const {items} = await dispatch(api.endpoints.getTaxReport.initiate(range, UNCACHED)).unwrap();
  const rows = items.map(({taxRatePct, gross, tax}) => [
    taxRatePct,
    ...[gross - tax, tax, gross].map(amount => formatDecimal(amount, shop.currency)),
  ]);
  return createCsvFile(createFileName('tax', range), ['Rate (%)', 'Net', 'Tax', 'Gross'], rows);
};

export const exportMargin: ReportExporter = async ({dispatch, shop, range}) => {
  const {items} = await dispatch(api.endpoints.getMarginReport.initiate(range, UNCACHED)).unwrap();
  const rows = items.map(({date, netRevenue, cost}) => [
    date,
    ...[netRevenue, cost, netRevenue - cost].map(amount => formatDecimal(amount, shop.currency)),
    calculateMarginPct(netRevenue, cost),
  ]);
  return createCsvFile(
    createFileName('margin', range),
    ['Date', 'Sales without tax', 'Cost', 'Profit', 'Margin (%)'],
    rows,
  );
};

export const exportStockValue: ReportExporter = async ({dispatch, shop}) => {
  const {items} = await dispatch(api.endpoints.getStockValueReport.initiate(undefined, UNCACHED)).unwrap();
  const rows = items.map(row => [
    row.location,
    row.titleCount,
    row.copyCount,
    ...[row.costValue, row.retailValue].map(amount => formatDecimal(amount, shop.currency)),
  ]);
  return createCsvFile(
    `stock-value-${getToday(shop.timeZone)}.csv`,
    ['Location', 'Titles', 'Copies', 'At cost', 'At retail'],
    rows,
  );
};

export const exportSlowStock: ReportExporter = async ({dispatch, shop, slowSince}) => {
  const items = await loadAllPages(page =>
    dispatch(api.endpoints.listSlowStock.initiate({...page, since: slowSince}, UNCACHED)).unwrap(),
  );
  const rows = items.map(row => [
    row.title,
    row.author,
    formatIsbn(row.isbn),
    row.location,
    row.availableQty,
    formatDecimal(row.costValue, shop.currency),
    row.lastSoldAt && moment.tz(row.lastSoldAt, shop.timeZone).format(LOCAL_DATE_FORMAT),
  ]);
  return createCsvFile(
    `slow-stock-since-${slowSince}.csv`,
    ['Title', 'Author', 'ISBN', 'Location', 'Copies', 'At cost', 'Last sold'],
    rows,
  );
};
