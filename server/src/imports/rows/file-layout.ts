import {unescapeFormula} from '../../exports/csv-stream.js';
import type {ColumnMapping, ImportField} from '../../domain/imports.js';
import {findImportSource, type ImportSource} from '../columns/import-sources.js';
import {findColumnIndexes} from '../columns/match-columns.js';
import type {TableRow} from '../files/table.js';
import type {ImportJob} from '../import-job.entity.js';

/** Fields that a source may write only on a product's first row. */
const PRODUCT_FIELDS: ImportField[] = [
  'title',
  'author',
  'publisher',
  'supplier',
  'location',
  'description',
  'onWeb',
  'archived',
];
const VARIANT_FIELDS: ImportField[] = ['priceMinor', 'isbn', 'barcode', 'sku'];
const MULTILINE_FIELDS: ImportField[] = ['description', 'address', 'notes'];
/** What systems call the only variant of a product. */
const DEFAULT_VARIANT_NAME = /^(regular|default|default title)$/i;

/** Finds a field's cell in the rows of one file. */
export class FileLayout {
  readonly source: ImportSource | undefined;
  private readonly mapping: ColumnMapping;
  private readonly productIndex: number | undefined;
  private readonly variantIndexes: number[];
  private readonly replacements = new Map<string, Map<string, string>>();
  private productCells: string[] = [];

  constructor(private readonly job: ImportJob) {
    const source = findImportSource(job.sourceName);
    this.source = source;
    this.mapping = job.mapping;
    this.productIndex = findColumnIndexes(job.headers, source?.productColumns)[0];
    this.variantIndexes = findColumnIndexes(job.headers, source?.variantColumns);
    for (const [field, values] of Object.entries(source?.values ?? {}) as [ImportField, Record<string, string>][]) {
      const isSourceColumn = findColumnIndexes(job.headers, source?.columns[field]).includes(job.mapping[field] ?? -1);
      if (isSourceColumn) this.replacements.set(field, new Map(Object.entries(values)));
    }
  }

  getHeader(field: ImportField): string {
    return this.job.headers[this.mapping[field] ?? -1] ?? '';
  }

  /** Returns the trimmed cell; blank if the field is not mapped. */
  getCell(cells: string[], field: ImportField): string {
    const index = this.mapping[field];
    if (index === undefined) return '';
    const cell = unescapeFormula(cells[index]?.trim() ?? '');
    if (this.source?.isVerbatim) return cell;
    const text = MULTILINE_FIELDS.includes(field) ? cell : cell.replace(/[\s\p{Cc}]+/gu, ' ');
    return this.replacements.get(field)?.get(text.toLowerCase()) ?? text.normalize();
  }

  getVariantNames(cells: string[]): string[] {
    const names = this.variantIndexes.map(index => cells[index]?.trim() ?? '');
    return names.filter(name => name !== '' && !DEFAULT_VARIANT_NAME.test(name));
  }

  hasExtraCells(cells: string[]): boolean {
    const {headers, columnCount} = this.job;
    return cells.length > columnCount || cells.slice(headers.length).some(cell => cell.trim() !== '');
  }

  /**
   * Copies a product's shared cells into its variant rows, and drops rows that only add a picture.
   * Pass every row of the file, in order.
   */
  completeVariantRows(rows: TableRow[]): TableRow[] {
    const {productIndex} = this;
    if (productIndex === undefined) return rows;
    const inheritedFields = this.replacements.has('trackStock')
      ? PRODUCT_FIELDS
      : [...PRODUCT_FIELDS, 'trackStock' as const];
    const inheritedIndexes = inheritedFields.map(field => this.mapping[field]);
    return rows.flatMap(row => {
      const handle = row.cells[productIndex];
      if (!handle || handle !== this.productCells[productIndex]) {
        this.productCells = row.cells;
        return [row];
      }
      const hasVariantData = VARIANT_FIELDS.some(field => this.getCell(row.cells, field) !== '');
      if (!hasVariantData && this.getVariantNames(row.cells).length === 0) return [];
      const cells = row.cells.map(
        (cell, index) => cell.trim() || (inheritedIndexes.includes(index) ? (this.productCells[index] ?? '') : ''),
      );
      return [{...row, cells}];
    });
  }
}
