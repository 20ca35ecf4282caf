import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';
import {Staff} from './staff.entity.js';

/** Separate from Staff, so that no query for a person loads the hash. */
@Entity()
export class StaffPin {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Staff)
  staffId: string;

  @Column('text')
  pinHash: string;

  @Column('integer', {default: 0})
  failureCount: number;

  @TimestampColumn({nullable: true})
  lockedUntil: Date | null;
}
