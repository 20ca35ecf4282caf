import {Column, Entity, ForeignKey, Index, PrimaryColumn, Unique} from 'typeorm';
import {CheckOneOf, CreatedAtColumn, TimestampColumn} from '../database/columns.js';
import {GATEWAY_PAYMENT_STATUSES, type GatewayPaymentStatus} from '../payment-gateway/payment-gateway.js';
import {Payment} from '../payments/payment.entity.js';
import {WebOrder} from './web-order.entity.js';

/** One attempt to pay for a web order. It is stored before the gateway is asked. */
@Entity()
@Unique(['webOrderId', 'attemptNo'])
@CheckOneOf('status', GATEWAY_PAYMENT_STATUSES)
export class OnlinePayment {
  /** The id at the gateway. */
  @PrimaryColumn('text')
  id: string;

  @Column('uuid')
  @ForeignKey(() => WebOrder)
  webOrderId: string;

  @Column('integer')
  attemptNo: number;

  @Column('text')
  currency: string;

  @Column('text')
  status: GatewayPaymentStatus;

  /** The entry in the shop's takings, written once when the money arrives. */
  @Column('uuid', {nullable: true, unique: true})
  @ForeignKey(() => Payment)
  paymentId: string | null;

  /** When the gateway is next polled. Null once the status is final. */
  @Index({where: 'next_check_at IS NOT NULL'})
  @TimestampColumn({nullable: true})
  nextCheckAt: Date | null;

  @CreatedAtColumn()
  createdAt: Date;
}
