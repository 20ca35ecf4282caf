import {Injectable, type StreamableFile} from '@nestjs/common';
import moment from 'moment-timezone';
import {DataSource} from 'typeorm';
import {getDayStart, getNextDayStart} from '../common/local-dates.js';
import {FIELD_LABELS, type ImportField} from '../domain/imports.js';
import {formatDecimal} from '../domain/money.js';
import {TENDER_LABELS} from '../domain/sales.js';
import {FORMAT_LABELS, MOVEMENT_REASON_LABELS} from '../domain/stock.js';
import type {Shop} from '../shops/shop.entity.js';
import {streamCsv, type CsvCell} from './csv-stream.js';
import type {ExportPeriod} from './exports.schemas.js';

type SqlValue = CsvCell | boolean | Date | string[];

interface ExportColumn {
  heading: string;
  sql: string;
  formatValue?: (value: SqlValue, shop: Shop) => CsvCell;
}

const formatAmount = (value: SqlValue, shop: Shop) => formatDecimal(Number(value), shop.currency);
const formatFlag = (value: SqlValue) => (value ? 'Yes' : 'No');
const formatTime = (value: SqlValue, shop: Shop) =>
  moment.tz(Number(value), shop.timeZone).format('YYYY-MM-DD HH:mm:ss');

/** Formats an enum value, or an array of them, by `labels`. */
function createLabelFormatter(labels: Record<string, string>) {
  const getLabel = (key: SqlValue) => labels[String(key)] ?? String(key);
  return (value: SqlValue) => [value].flat().map(getLabel).join(' + ');
}

function createFieldColumn(field: ImportField, sql: string, formatValue?: ExportColumn['formatValue']): ExportColumn {
  return {heading: FIELD_LABELS[field], sql, formatValue};
}

const TITLE_COLUMNS = [
  createFieldColumn('isbn', 'isbn'),
  createFieldColumn('barcode', 'barcode'),
  createFieldColumn('title', 'title.title'),
  createFieldColumn('author', 'author'),
  createFieldColumn('publisher', 'publisher'),
  createFieldColumn('format', 'format', createLabelFormatter(FORMAT_LABELS)),
  createFieldColumn('priceMinor', 'price_minor', formatAmount),
  createFieldColumn('costMinor', 'cost_minor', formatAmount),
  createFieldColumn('taxRatePct', 'tax_rate_pct'),
  createFieldColumn('onHand', 'on_hand'),
  createFieldColumn('reorderLevel', 'reorder_level'),
  createFieldColumn('supplier', 'supplier.name'),
  createFieldColumn('location', 'location'),
  createFieldColumn('trackStock', 'track_stock', formatFlag),
  createFieldColumn('openPrice', 'open_price', formatFlag),
  createFieldColumn('quickKey', 'quick_key', formatFlag),
  createFieldColumn('onWeb', 'on_web', formatFlag),
  createFieldColumn('archived', 'title.archived', formatFlag),
  createFieldColumn('description', 'description'),
];

const CUSTOMER_COLUMNS = [
  createFieldColumn('name', 'name'),
  createFieldColumn('email', 'email'),
  createFieldColumn('phone', 'phone'),
  createFieldColumn('address', 'address'),
  createFieldColumn('creditLimitMinor', 'credit_limit_minor', formatAmount),
  createFieldColumn('balanceMinor', 'balance_minor', formatAmount),
  createFieldColumn('discountPct', "discount_pct::float || '%'"),
  createFieldColumn('notes', 'notes'),
];

const SALE_COLUMNS: ExportColumn[] = [
  {heading: 'Receipt', sql: 'receipt_no'},
  {heading: 'Time', sql: 'sale.created_at', formatValue: formatTime},
  {heading: 'Status', sql: 'initcap(sale.status)'},
  {heading: 'Seller', sql: 'staff.name'},
  {heading: 'Customer', sql: 'customer.name'},
  {
    heading: 'Paid by',
    sql: "ARRAY(SELECT DISTINCT tender FROM payment WHERE sale_id = sale.id AND status = 'succeeded' AND amount > 0)",
    formatValue: createLabelFormatter(TENDER_LABELS),
  },
  {heading: 'ISBN or barcode', sql: 'coalesce(isbn, barcode)'},
  {heading: 'Title', sql: 'line.title'},
  {heading: 'Quantity', sql: 'line.qty'},
  {heading: 'Unit price', sql: 'line.unit_price', formatValue: formatAmount},
  {heading: 'Discount %', sql: 'line.discount_pct'},
  {heading: 'Line total', sql: 'line.line_total', formatValue: formatAmount},
  {heading: 'Tax rate %', sql: 'line.tax_rate_pct'},
  {heading: 'Unit cost', sql: 'line.unit_cost', formatValue: formatAmount},
  {heading: 'Quantity returned', sql: 'line.returned_qty'},
];

const MOVEMENT_COLUMNS: ExportColumn[] = [
  {heading: 'Time', sql: 'movement.at', formatValue: formatTime},
  {heading: 'ISBN or barcode', sql: 'coalesce(isbn, barcode)'},
  {heading: 'Title', sql: 'title.title'},
  {heading: 'Reason', sql: 'reason', formatValue: createLabelFormatter(MOVEMENT_REASON_LABELS)},
  {heading: 'Stock change', sql: 'qty'},
  {heading: 'Reserved change', sql: 'reserved_qty'},
  {heading: 'Reference', sql: 'ref_number'},
  {heading: 'Note', sql: 'note'},
  {heading: 'Staff', sql: 'staff.name'},
];

/** Returns the first instant of the period and the first after it. */
function getPeriodBounds({timeZone}: Shop, {from, to}: ExportPeriod): (Date | string)[] {
  return [from ? getDayStart(from, timeZone) : '-infinity', to ? getNextDayStart(to, timeZone) : 'infinity'];
}

@Injectable()
export class ExportsService {
  constructor(private readonly dataSource: DataSource) {}

  exportTitles(shop: Shop): StreamableFile {
    const source = `title LEFT JOIN supplier ON supplier.id = supplier_id
      WHERE title.shop_id = $1 ORDER BY sort_title, title.id`;
    return this.streamColumns(shop, 'titles.csv', TITLE_COLUMNS, source);
  }

  exportCustomers(shop: Shop): StreamableFile {
    const source = 'customer WHERE shop_id = $1 AND (erased_at IS NULL OR balance_minor <> 0) ORDER BY search_text, id';
    return this.streamColumns(shop, 'customers.csv', CUSTOMER_COLUMNS, source);
  }

  exportSales(shop: Shop, period: ExportPeriod): StreamableFile {
    const source = `sale JOIN sale_line line ON line.sale_id = sale.id
      LEFT JOIN title ON title.id = line.title_id
      LEFT JOIN staff ON staff.id = sale.staff_id
      LEFT JOIN customer ON customer.id = sale.customer_id
      WHERE sale.shop_id = $1 AND receipt_no IS NOT NULL AND sale.created_at >= $2 AND sale.created_at < $3
      ORDER BY sale.created_at, sale.id, line_index`;
    return this.streamColumns(shop, 'sales.csv', SALE_COLUMNS, source, getPeriodBounds(shop, period));
  }

  exportMovements(shop: Shop, period: ExportPeriod): StreamableFile {
    const source = `stock_movement movement JOIN title ON title.id = movement.title_id
      LEFT JOIN staff ON staff.id = movement.staff_id
      WHERE title.shop_id = $1 AND movement.at >= $2 AND movement.at < $3 ORDER BY movement.at, movement.id`;
    return this.streamColumns(shop, 'stock-movements.csv', MOVEMENT_COLUMNS, source, getPeriodBounds(shop, period));
  }

  /** `source` is the query from its FROM clause on. Its `$1` is the shop's id, and `parameters` follow. */
  private streamColumns(
    shop: Shop,
    fileName: string,
    columns: ExportColumn[],
    source: string,
    parameters: unknown[] = [],
  ): StreamableFile {
    return streamCsv<Record<string, SqlValue>>(this.dataSource, {
      fileName,
      header: columns.map(column => column.heading),
      sql: `SELECT ${columns.map(({sql, heading}) => `${sql} AS "${heading}"`).join(', ')} FROM ${source}`,
      parameters: [shop.id, ...parameters],
      formatRow: row =>
        columns.map(({heading, formatValue}) => {
          const value = row[heading] ?? '';
          return formatValue ? formatValue(value, shop) : String(value);
        }),
    });
  }
}
