import {Check, Column, Entity, ForeignKey, JoinColumn, ManyToOne, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';
import {Staff} from '../staff/staff.entity.js';
import {CashUp} from './cash-up.entity.js';

/** Cash paid into or out of a drawer that is not a payment. Append-only. */
@Entity()
@Unique(['cashUpId', 'clientId'])
@Check('amount <> 0')
export class CashMovement {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => CashUp)
  cashUpId: string;

  @Column('uuid')
  clientId: string;

  /** Negative when paid out. */
  @Column('integer')
  amount: number;

  @Column('text')
  reason: string;

  @ManyToOne(() => Staff, {nullable: false})
  @JoinColumn({name: 'staff_id'})
  staff: Staff;

  @TimestampColumn()
  at: Date;
}
