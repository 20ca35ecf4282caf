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
import {Customer} from '../customers/customer.entity.js';
import {CheckOneOf, TimestampColumn} from '../database/columns.js';
import {RESERVATION_KINDS, SALE_STATUSES, type ReservationKind, type SaleStatus} from '../domain/sales.js';
import {Payment} from '../payments/payment.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {WebOrder} from '../web-orders/web-order.entity.js';
import {SaleLine} from './sale-line.entity.js';

@Entity()
@Unique(['shopId', 'clientId'])
@Unique(['shopId', 'receiptNo'])
@Index(['shopId', 'createdAt', 'id'])
@Index(['customerId', 'createdAt'], {where: 'customer_id IS NOT NULL'})
@Index(['shopId', 'id'], {where: "status = 'open' OR refund_due > 0"})
@Index(['webOrderId'], {unique: true, where: 'web_order_id IS NOT NULL'})
@CheckOneOf('status', SALE_STATUSES)
@CheckOneOf('reservation_kind', RESERVATION_KINDS)
@Check("status <> 'paid' OR receipt_no IS NOT NULL")
export class Sale {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  clientId: string;

  /** Assigned when the sale is paid. */
  @Column('integer', {nullable: true})
  receiptNo: number | null;

  @Column('uuid')
  staffId: string;

  @ManyToOne(() => Staff, {nullable: false})
  @JoinColumn({name: 'staff_id'})
  staff?: Relation<Staff>;

  @Column('uuid', {nullable: true})
  customerId: string | null;

  @ManyToOne(() => Customer)
  @JoinColumn({name: 'customer_id'})
  customer?: Relation<Customer> | null;

  /** The customer's own order reference, such as a school's purchase order number. */
  @Column('text', {default: ''})
  orderReference: string;

  /** The order, already paid online, whose collection or shipping created this sale. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => WebOrder)
  webOrderId: string | null;

  @Column('text', {nullable: true})
  reservationKind: ReservationKind | null;

  @Column('uuid', {nullable: true})
  reservationId: string | null;

  @Column('text')
  status: SaleStatus;

  @Column('integer')
  subtotal: number;

  @Column('integer')
  tax: number;

  @Column('integer')
  total: number;

  /** Money held beyond what the sale costs: it was paid twice, or it is voided and a refund has not succeeded yet. */
  @Column('integer', {default: 0})
  refundDue: number;

  /** A voided sale without a `receiptNo` was abandoned before it was paid. */
  @TimestampColumn({nullable: true})
  voidedAt: Date | null;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Staff)
  voidedBy: string | null;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Staff)
  voidApprovedBy: string | null;

  @Column('text', {default: ''})
  voidReason: string;

  /** When the sale took place: for a queued sale, the time on the device. */
  @TimestampColumn()
  createdAt: Date;

  /** When the server stored the sale. */
  @TimestampColumn()
  syncedAt: Date;

  @OneToMany(() => SaleLine, line => line.sale)
  lines: Relation<SaleLine>[];

  @OneToMany(() => Payment, payment => payment.sale)
  payments: Relation<Payment>[];
}
