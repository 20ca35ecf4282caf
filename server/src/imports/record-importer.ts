import type {EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import type {Customer} from '../customers/customer.entity.js';
import type {ImportField} from '../domain/imports.js';
import type {Title} from '../titles/title.entity.js';
import type {RowReader} from './rows/row-reader.js';

/** The values of a title or a customer. A field that a row leaves blank is undefined. */
export type RecordValues = Partial<
  Pick<Title, ImportField & keyof Title> & Pick<Customer, ImportField & keyof Customer> & {supplier: string | null}
>;
export type RecordField = keyof RecordValues;
export type ExistingRecord = RecordValues & {id: string};

/** A value by which a row finds the record that it describes. */
export interface RecordKey {
  value: string;
  /** The field of a key that only one row may have. A name is not such a key. */
  uniqueField?: RecordField;
}

export interface RecordWrite {
  /** Null for a new record. */
  recordId: string | null;
  /** For an existing record, only what changes. */
  values: RecordValues;
}

/** What an import needs to know about one kind of record. */
export interface RecordImporter {
  parseRow(reader: RowReader): RecordValues;
  getKeys(values: RecordValues): RecordKey[];
  /** Returns at least the records that share a key with one of `rows`. */
  findRecords(manager: EntityManager, shopId: string, rows: RecordValues[]): Promise<ExistingRecord[]>;
  /** Adds the defaults of a new record, or reports to `reader` what it lacks. */
  completeNewRecord(values: RecordValues, reader: RowReader): RecordValues;
  /** Returns the part of `values` that may be written to `record`. */
  selectUpdatableValues(values: RecordValues, record: ExistingRecord): RecordValues;
  writeRecords(manager: EntityManager, actor: Actor, writes: RecordWrite[]): Promise<void>;
}

export function indexRecordsByKey(importer: RecordImporter, records: ExistingRecord[]): Map<string, ExistingRecord[]> {
  const index = new Map<string, ExistingRecord[]>();
  for (const record of records) {
    for (const {value} of importer.getKeys(record)) index.set(value, [...(index.get(value) ?? []), record]);
  }
  return index;
}

export function omitUndefined(values: RecordValues): RecordValues {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}
