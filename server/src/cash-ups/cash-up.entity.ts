import {Check, Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';

export const ONE_OPEN_CASH_UP_INDEX = 'cash_up_open_till_index';

/**
 * One till's period from float to count. Its payments are those with its `tillId` and a time in
 * [`openedAt`, `closedAt`), so a queued sale belongs to it however late it syncs.
 */
@Entity()
@Unique(['shopId', 'clientId'])
@Index(['shopId', 'openedAt', 'id'])
@Index(ONE_OPEN_CASH_UP_INDEX, ['shopId', 'tillId'], {unique: true, where: 'closed_at IS NULL'})
@Check('opening_float >= 0 AND counted_cash >= 0 AND closed_at >= opened_at')
@Check('num_nulls(closed_at, closed_by_id, counted_cash, expected_cash_at_close) IN (0, 4)')
export class CashUp {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  clientId: string;

  @Column('uuid')
  tillId: string;

  @Column('text')
  tillName: string;

  @Column('integer')
  openingFloat: number;

  @TimestampColumn()
  openedAt: Date;

  @ManyToOne(() => Staff, {nullable: false})
  @JoinColumn({name: 'opened_by_id'})
  openedBy: Staff;

  @TimestampColumn({nullable: true})
  closedAt: Date | null;

  @ManyToOne(() => Staff)
  @JoinColumn({name: 'closed_by_id'})
  closedBy: Staff | null;

  @Column('integer', {nullable: true})
  countedCash: number | null;

  /** Differs from the current expected cash by the sales that synced after closing. */
  @Column('bigint', {nullable: true})
  expectedCashAtClose: number | null;

  @Column('text', {default: ''})
  note: string;
}
