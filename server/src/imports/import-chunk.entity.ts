import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import type {TableRow} from './files/table.js';
import {ImportJob} from './import-job.entity.js';

/** Consecutive rows of an uploaded file, kept until the import starts so that the mapping can be changed. */
@Entity()
export class ImportChunk {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ImportJob, {onDelete: 'CASCADE'})
  jobId: string;

  @PrimaryColumn('integer')
  chunkIndex: number;

  @Column('json')
  rows: TableRow[];
}
