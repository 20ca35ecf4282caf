import {Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {CheckOneOf, TimestampColumn} from '../database/columns.js';
import {PAYMENT_STATUSES, TENDERS, type PaymentStatus, type Tender} from '../domain/sales.js';
import {Sale} from '../sales/sale.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';

/** A settled payment never changes: a correction is a new row. */
@Entity()
@Index(['shopId', 'at'])
@CheckOneOf('tender', TENDERS)
@CheckOneOf('status', PAYMENT_STATUSES)
export class Payment {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Index()
  @Column('uuid', {nullable: true})
  saleId: string | null;

  @ManyToOne(() => Sale, sale => sale.payments)
  @JoinColumn({name: 'sale_id'})
  sale?: Relation<Sale>;

  @Column('text')
  tender: Tender;

  /** Negative for a refund. For cash, the amount kept. */
  @Column('integer')
  amount: number;

  /** The cash handed over, change included. */
  @Column('integer', {nullable: true})
  tendered: number | null;

  @Column('text')
  status: PaymentStatus;

  @Column('text', {nullable: true})
  processorRef: string | null;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Staff)
  staffId: string | null;

  /** The device that took the payment, for its cash-up. */
  @Column('uuid', {nullable: true})
  tillId: string | null;

  @TimestampColumn()
  at: Date;
}
