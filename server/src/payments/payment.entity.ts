import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
  Unique,
  type Relation,
} from 'typeorm';
import {Customer} from '../customers/customer.entity.js';
import {CheckOneOf, TimestampColumn} from '../database/columns.js';
import {PAYMENT_STATUSES, TENDERS, type PaymentStatus, type Tender} from '../domain/sales.js';
import {Return} from '../returns/return.entity.js';
import {Sale} from '../sales/sale.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {WebOrder} from '../web-orders/web-order.entity.js';

export const CLIENT_ID_CONSTRAINT = 'UQ_087219ebf2a6b056fc42d16f821';

/**
 * A movement of money for a sale, a return, a web order or an account balance.
 * A trigger rejects changes to a settled payment, except linking a web order's payment to its sale.
 */
@Entity()
@Unique(CLIENT_ID_CONSTRAINT, ['shopId', 'clientId'])
@Index(['shopId', 'at'])
@Index(['returnId'], {where: "return_id IS NOT NULL AND status <> 'succeeded'"})
@Index(['shopId', 'tillId'], {where: "status = 'pending'"})
@CheckOneOf('tender', TENDERS)
@CheckOneOf('status', PAYMENT_STATUSES)
@Check("tender = 'card' OR (status = 'succeeded' AND NOT is_online)")
export class Payment {
  @PrimaryColumn('uuid')
  id: string;

  /** Orders payments that share a time. */
  @Column('bigint')
  @Generated('increment')
  sequenceNo?: number;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  clientId: string;

  /** Set on a sale's payments and on their reversal by a void. A return's refunds have `returnId` instead. */
  @Index()
  @Column('uuid', {nullable: true})
  saleId: string | null;

  @ManyToOne(() => Sale, sale => sale.payments)
  @JoinColumn({name: 'sale_id'})
  sale?: Relation<Sale>;

  @Index({where: 'return_id IS NOT NULL'})
  @Column('uuid', {nullable: true})
  // Deferred, because a return takes its number, and so is inserted, after its refunds.
  @ForeignKey(() => Return, {deferrable: 'INITIALLY DEFERRED'})
  returnId: string | null;

  @Index({where: 'web_order_id IS NOT NULL'})
  @Column('uuid', {nullable: true})
  @ForeignKey(() => WebOrder)
  webOrderId: string | null;

  /** Set only on a payment towards an account balance. */
  @Index({where: 'customer_id IS NOT NULL'})
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Customer)
  customerId: string | null;

  /** The payment that this refund reverses. Its tender may differ, as when cash replaces a card refund. */
  @Index({where: 'refunded_payment_id IS NOT NULL'})
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Payment)
  refundedPaymentId: string | null;

  @Column('text')
  tender: Tender;

  /** A card payment or refund through the website's gateway, not through a reader. */
  @Column('boolean', {default: false})
  isOnline: boolean;

  /** Negative for a refund. For cash, the amount kept. */
  @Column('integer')
  amount: number;

  /** The cash handed over, change included. */
  @Column('integer', {nullable: true})
  tendered: number | null;

  @Column('text')
  status: PaymentStatus;

  /** While a card refund is pending, this and the card's details are those of the refunded payment. */
  @Column('text', {nullable: true})
  processorRef: string | null;

  @Column('text', {nullable: true})
  cardName: string | null;

  @Column('text', {nullable: true})
  cardLastFour: string | null;

  /** A voucher's number or a bank transfer's reference. */
  @Column('text', {default: ''})
  reference: string;

  /** The reader's or the gateway's message, such as the reason for a decline. */
  @Column('text', {default: ''})
  message: string;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Staff)
  staffId: string | null;

  /** The device that took the payment, for its cash-up. */
  @Column('uuid', {nullable: true})
  tillId: string | null;

  @TimestampColumn()
  at: Date;
}
