import {Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn, Unique, type Relation} from 'typeorm';
import {CreatedAtColumn, TimestampColumn} from '../database/columns.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import type {RecordRemovedSaleBody} from './removed-sales.schemas.js';

/** A queued sale that the server refused and a manager removed from its device. It counts in no takings or stock. */
@Entity()
@Unique(['shopId', 'clientId'])
@Index(['shopId', 'removedAt', 'id'])
export class RemovedSale {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  /** The sale's `clientId`, from which the reference on its receipt derives. */
  @Column('uuid')
  clientId: string;

  /** The device's queue entry, with the refused request and the refusal. It is text, because the request may be invalid. */
  @Column('text', {select: false})
  queueEntryJson: string;

  @Column('jsonb')
  lines: RecordRemovedSaleBody['lines'];

  /** The money that the refused request would have recorded. */
  @Column('bigint')
  amount: number;

  @TimestampColumn()
  soldAt: Date;

  @Column('text')
  reason: string;

  @ManyToOne(() => Staff, {nullable: false})
  @JoinColumn({name: 'removed_by'})
  removedBy: Relation<Staff>;

  @CreatedAtColumn()
  removedAt: Date;
}
