import type {ImportField} from '../domain/imports.js';
import type {TableRow} from './files/table.js';
import type {FieldChange, ImportRow} from './import-row.entity.js';
import {
  indexRecordsByKey,
  type ExistingRecord,
  type RecordField,
  type RecordImporter,
  type RecordKey,
  type RecordValues,
} from './record-importer.js';
import {RowReader, type RowContext} from './rows/row-reader.js';

export type PlannedRow = Omit<ImportRow, 'jobId'>;
type Plan = Pick<PlannedRow, 'outcome' | 'record'> & Partial<Pick<PlannedRow, 'recordId' | 'changes'>>;

interface ParsedRow {
  rowNumber: number;
  reader: RowReader;
  values: RecordValues;
}

interface PlannerOptions {
  importer: RecordImporter;
  context: RowContext;
  updatesExisting: boolean;
  findRecords: (rows: RecordValues[]) => Promise<ExistingRecord[]>;
}

/** A code may have come from any of the code columns. */
function findSourceField(reader: RowReader, field: RecordField): ImportField | undefined {
  return ([field, 'barcode', 'isbn', 'sku'] as const).find(candidate => reader.getValueCell(candidate) !== '');
}

/** Decides the outcome of each row of one file. Pass the rows in order. */
export class RowPlanner {
  private readonly rowNumbersByKey = new Map<string, number>();
  private readonly rowNumbersByRecordId = new Map<string, number>();

  constructor(private readonly options: PlannerOptions) {}

  async planRows(rows: TableRow[]): Promise<PlannedRow[]> {
    const {importer, context, findRecords} = this.options;
    const parsedRows = context.layout.completeVariantRows(rows).map(row => this.parseRow(row));
    const recordsByKey = indexRecordsByKey(importer, await findRecords(parsedRows.map(row => row.values)));

    return parsedRows.map(row => {
      const {rowNumber, reader, values} = row;
      const plan = reader.errors.length === 0 ? this.planRow(row, recordsByKey) : undefined;
      const defaults = {rowNumber, recordId: null, changes: []};
      if (!plan || reader.errors.length > 0) {
        return {...defaults, outcome: 'refused', record: values, problems: reader.errors, cells: reader.cells};
      }
      for (const key of importer.getKeys(values)) if (key.uniqueField) this.rowNumbersByKey.set(key.value, rowNumber);
      if (plan.recordId) this.rowNumbersByRecordId.set(plan.recordId, rowNumber);
      return {...defaults, ...plan, problems: plan.outcome === 'unchanged' ? [] : reader.notices, cells: []};
    });
  }

  private parseRow({rowNumber, cells}: TableRow): ParsedRow {
    const {importer, context} = this.options;
    const reader = new RowReader(cells, context);
    if (context.layout.hasExtraCells(cells)) reader.addError('EXTRA_CELLS');
    const values = importer.parseRow(reader);
    const hasUniqueKey = importer.getKeys(values).some(key => key.uniqueField);
    if (!hasUniqueKey && reader.isTotalRow()) {
      reader.errors.length = 0;
      reader.addError('TOTAL_ROW');
    }
    return {rowNumber, reader, values};
  }

  private planRow({reader, values}: ParsedRow, recordsByKey: Map<string, ExistingRecord[]>): Plan | undefined {
    const {importer, updatesExisting} = this.options;
    const keys = importer.getKeys(values);
    const getRecords = (key: RecordKey) => recordsByKey.get(key.value) ?? [];

    for (const key of keys) {
      if (!key.uniqueField) continue;
      const earlierRowNumber =
        this.rowNumbersByKey.get(key.value) ?? this.rowNumbersByRecordId.get(getRecords(key)[0]?.id ?? '');
      if (earlierRowNumber)
        return reader.addError('DUPLICATE_ROW', findSourceField(reader, key.uniqueField), earlierRowNumber);
    }

    const candidates = [...new Set(keys.flatMap(getRecords))].filter(({id}) => !this.rowNumbersByRecordId.has(id));
    if (keys.length > 1 && candidates.length > 1) return reader.addError('CONFLICTING_CODES');
    // Namesakes without a code, such as second-hand copies, pair off with the records that they equal.
    const equalRecord = candidates.find(candidate => this.listChanges(values, candidate).length === 0);
    if (!equalRecord && candidates.length > 1) return reader.addError('SEVERAL_MATCHES');

    const record = equalRecord ?? candidates[0];
    if (!record) return {outcome: 'create', record: importer.completeNewRecord(values, reader)};
    if (equalRecord || !updatesExisting) return {outcome: 'unchanged', recordId: record.id, record: values};
    return {outcome: 'update', recordId: record.id, record: values, changes: this.listChanges(values, record)};
  }

  private listChanges(values: RecordValues, record: ExistingRecord): FieldChange[] {
    const updates = this.options.importer.selectUpdatableValues(values, record);
    return (Object.keys(updates) as RecordField[])
      .map(field => ({field, from: record[field] ?? null, to: updates[field] ?? null}))
      .filter(change => change.from !== change.to);
  }
}
