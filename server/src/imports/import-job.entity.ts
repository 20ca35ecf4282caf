import {Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {CheckOneOf, CreatedAtColumn} from '../database/columns.js';
import {
  IMPORT_KINDS,
  IMPORT_STATUSES,
  type ColumnMapping,
  type ImportKind,
  type ImportStatus,
} from '../domain/imports.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';

/** One uploaded file. A shop has at most one of each kind, so two previews cannot both create the same records. */
@Entity()
@Unique(['shopId', 'kind'])
@CheckOneOf('kind', IMPORT_KINDS)
@CheckOneOf('status', IMPORT_STATUSES)
export class ImportJob {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  /** Who started the import; until then, who uploaded the file. */
  @Column('uuid')
  @ForeignKey(() => Staff)
  staffId: string;

  @Column('text')
  kind: ImportKind;

  @Column('text', {default: 'uploaded'})
  status: ImportStatus;

  @Column('text')
  fileName: string;

  @Column('text')
  sheetName: string;

  /** The name of an `ImportSource`; blank for a plain spreadsheet. */
  @Column('text')
  sourceName: string;

  @Column('text', {array: true})
  headers: string[];

  /** The first non-blank cell of each column. */
  @Column('text', {array: true})
  samples: string[];

  /** The number of cells in a well-formed row. It exceeds the headers when every row ends in a delimiter. */
  @Column('integer')
  columnCount: number;

  @Column('integer')
  rowCount: number;

  @Column('jsonb')
  mapping: ColumnMapping;

  @Column('boolean', {default: true})
  updatesExisting: boolean;

  /** A new title without a price gets an open price instead of being refused. */
  @Column('boolean', {default: false})
  allowsMissingPrice: boolean;

  @Column('integer', {default: 0})
  createCount: number;

  @Column('integer', {default: 0})
  updateCount: number;

  @Column('integer', {default: 0})
  unchangedCount: number;

  @Column('integer', {default: 0})
  refusedCount: number;

  /** Accepted rows that have a notice. */
  @Column('integer', {default: 0})
  noticeCount: number;

  @Column('integer', {default: 0})
  writtenCount: number;

  /** The `rowNumber` after which the next batch starts. */
  @Column('integer', {default: 0})
  lastWrittenRowNumber: number;

  /** Consecutive failures of the next batch. */
  @Column('integer', {default: 0})
  failureCount: number;

  @CreatedAtColumn()
  createdAt: Date;
}
