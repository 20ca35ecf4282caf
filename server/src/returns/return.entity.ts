import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  PrimaryColumn,
  Unique,
  type Relation,
} from 'typeorm';
import {CheckOneOf, TimestampColumn} from '../database/columns.js';
import {REFUND_METHODS, type RefundMethod} from '../domain/refund-allocation.js';
import {RETURN_REASONS, type ReturnReason} from '../domain/returns.js';
import {Sale} from '../sales/sale.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {ReturnLine} from './return-line.entity.js';

/** Goods taken back. It never changes; the state of its refund follows from the payments with its `returnId`. */
@Entity()
@Unique(['shopId', 'clientId'])
@Unique(['shopId', 'number'])
@Index(['shopId', 'createdAt'])
@CheckOneOf('reason', RETURN_REASONS)
@CheckOneOf('refund_method', REFUND_METHODS)
@Check('total >= 0 AND tax >= 0')
export class Return {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  clientId: string;

  @Column('integer')
  number: number;

  @Index()
  @Column('uuid')
  saleId: string;

  @ManyToOne(() => Sale, {nullable: false})
  @JoinColumn({name: 'sale_id'})
  sale?: Relation<Sale>;

  @Column('uuid')
  staffId: string;

  @ManyToOne(() => Staff, {nullable: false})
  @JoinColumn({name: 'staff_id'})
  staff?: Relation<Staff>;

  /** Null when the return needed no approval. */
  @Column('uuid', {nullable: true})
  approvedBy: string | null;

  @ManyToOne(() => Staff)
  @JoinColumn({name: 'approved_by'})
  approver?: Relation<Staff> | null;

  @Column('text')
  reason: ReturnReason;

  @Column('text', {default: ''})
  note: string;

  @Column('text')
  refundMethod: RefundMethod;

  /** The amount to refund, tax included. Positive. */
  @Column('integer')
  total: number;

  @Column('integer')
  tax: number;

  @TimestampColumn()
  createdAt: Date;

  @OneToMany(() => ReturnLine, line => line.saleReturn)
  lines: Relation<ReturnLine>[];
}
