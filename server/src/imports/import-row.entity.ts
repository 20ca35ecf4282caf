import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {CheckOneOf} from '../database/columns.js';
import type {RowProblem} from '../domain/import-problems.js';
import {ROW_OUTCOMES, type RowOutcome} from '../domain/imports.js';
import {ImportJob} from './import-job.entity.js';
import type {RecordField, RecordValues} from './record-importer.js';

export interface FieldChange {
  field: RecordField;
  from: string | number | boolean | null;
  to: string | number | boolean | null;
}

/** What the import does with one row of the file. */
@Entity()
@CheckOneOf('outcome', ROW_OUTCOMES)
export class ImportRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ImportJob, {onDelete: 'CASCADE'})
  jobId: string;

  @PrimaryColumn('integer')
  rowNumber: number;

  @Column('text')
  outcome: RowOutcome;

  /** The existing title or customer that the row describes. */
  @Column('uuid', {nullable: true})
  recordId: string | null;

  @Column('jsonb')
  record: RecordValues;

  @Column('jsonb')
  changes: FieldChange[];

  /** The errors of a refused row; the notices of any other. */
  @Column('jsonb')
  problems: RowProblem[];

  /** The cells of a row that the preview refused. */
  @Column('jsonb')
  cells: string[];
}
