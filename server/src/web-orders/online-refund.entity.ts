import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {CheckOneOf, CreatedAtColumn} from '../database/columns.js';
import {ONLINE_REFUND_STATUSES, type OnlineRefundStatus} from '../domain/web-orders.js';
import {Payment} from '../payments/payment.entity.js';
import {OnlinePayment} from './online-payment.entity.js';
import {WebOrder} from './web-order.entity.js';

/** The progress of a refund at the gateway. Its Payment stays `pending`, as money owed, until an attempt succeeds. */
@Entity()
@Index(['status'], {where: "status <> 'succeeded'"})
@CheckOneOf('status', ONLINE_REFUND_STATUSES)
export class OnlineRefund {
  /** The id of the negative Payment. */
  @PrimaryColumn('uuid')
  @ForeignKey(() => Payment)
  id: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => WebOrder)
  webOrderId: string;

  @Column('text')
  @ForeignKey(() => OnlinePayment)
  onlinePaymentId: string;

  /** The current attempt's id at the gateway. A retry after a failure needs a new one. */
  @Column('text', {unique: true})
  gatewayRefundId: string;

  /** Positive. */
  @Column('integer')
  amount: number;

  @Column('text')
  status: OnlineRefundStatus;

  @Column('text', {nullable: true})
  errorMessage: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
