import {Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn, type Relation} from 'typeorm';
import {CheckOneOf, CreatedAtColumn} from '../database/columns.js';
import {MOVEMENT_REASONS, type MovementReason} from '../domain/stock.js';
import {Staff} from '../staff/staff.entity.js';
import {Title} from '../titles/title.entity.js';

/** Append-only. A title's `onHand` is the sum of `qty`, and its `reserved` the sum of `reservedQty`. */
@Entity()
@Index(['at'])
@Index(['titleId', 'at', 'id'])
@Index(['titleId', 'refId'], {unique: true, where: "reason = 'adjust'"})
@CheckOneOf('reason', MOVEMENT_REASONS)
export class StockMovement {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Title)
  titleId: string;

  @Column('integer')
  qty: number;

  @Column('integer', {default: 0})
  reservedQty: number;

  @Column('text')
  reason: MovementReason;

  /** The id of the sale, return or order; the `clientId` of an adjustment. */
  @Column('uuid', {nullable: true})
  refId: string | null;

  /** The receipt or order number of `refId`. */
  @Column('integer', {nullable: true})
  refNumber: number | null;

  @Column('text', {default: ''})
  note: string;

  @Column('uuid', {nullable: true})
  staffId: string | null;

  @ManyToOne(() => Staff)
  @JoinColumn({name: 'staff_id'})
  staff?: Relation<Staff> | null;

  @CreatedAtColumn()
  at: Date;
}
