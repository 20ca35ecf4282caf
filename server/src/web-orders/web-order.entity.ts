import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  PrimaryGeneratedColumn,
  Unique,
  type Relation,
} from 'typeorm';
import {CheckOneOf, CreatedAtColumn, PercentColumn, TimestampColumn} from '../database/columns.js';
import {
  CANCEL_REASONS,
  FULFILMENTS,
  WEB_ORDER_STATUSES,
  WEB_PAYMENT_METHODS,
  type CancelReason,
  type Fulfilment,
  type WebOrderStatus,
  type WebPaymentMethod,
} from '../domain/web-orders.js';
import {Sale} from '../sales/sale.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {WebOrderLine} from './web-order-line.entity.js';

@Entity()
@Unique(['shopId', 'clientId'])
@Unique(['shopId', 'number'])
@Index(['status', 'shopId', 'number'])
@CheckOneOf('status', WEB_ORDER_STATUSES)
@CheckOneOf('fulfilment', FULFILMENTS)
@CheckOneOf('payment_method', WEB_PAYMENT_METHODS)
@CheckOneOf('cancel_reason', CANCEL_REASONS)
@Check("fulfilment = 'collect' OR (address IS NOT NULL AND payment_method = 'online')")
export class WebOrder {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  shopId: string;

  @ManyToOne(() => Shop, {nullable: false})
  @JoinColumn({name: 'shop_id'})
  shop: Relation<Shop>;

  /** Identifies one rendering of the checkout form, so that submitting it twice creates one order. */
  @Column('uuid')
  clientId: string;

  @Column('integer')
  number: number;

  /** The secret in the address of the order's page. Not hashed, because every e-mail repeats that address. */
  @Column('text', {unique: true})
  token: string;

  /** Sent only by e-mail, so that confirming a reservation proves control of `shopperEmail`. */
  @Column('text', {nullable: true})
  confirmationTokenHash: string | null;

  @Column('text')
  shopperName: string;

  @Column('text')
  shopperEmail: string;

  @Column('text', {default: ''})
  shopperPhone: string;

  /** The shopper's message to the shop. */
  @Column('text', {default: ''})
  note: string;

  @Column('text')
  fulfilment: Fulfilment;

  @Column('text', {nullable: true})
  address: string | null;

  @Column('text')
  paymentMethod: WebPaymentMethod;

  @Column('text')
  status: WebOrderStatus;

  @Column('integer')
  shippingFee: number;

  @PercentColumn()
  shippingTaxRatePct: number;

  /** The lines and `shippingFee`. */
  @Column('integer')
  total: number;

  /** The gateway's id of the payment that paid for the order. */
  @Column('text', {nullable: true})
  paymentRef: string | null;

  /** The gateway's status of a payment that needs a manager's review. Null once dismissed. */
  @Column('text', {nullable: true})
  paymentWarning: string | null;

  @Column('text', {nullable: true})
  tracking: string | null;

  @Column('text', {nullable: true})
  cancelReason: CancelReason | null;

  /** The shop's explanation to the shopper. */
  @Column('text', {default: ''})
  cancelNote: string;

  /** Created on collection or shipping. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Sale)
  saleId: string | null;

  /** When a `ready` reservation is released. */
  @TimestampColumn({nullable: true})
  collectBy: Date | null;

  @CreatedAtColumn()
  createdAt: Date;

  /** When `status` last changed. */
  @CreatedAtColumn()
  updatedAt: Date;

  @OneToMany(() => WebOrderLine, line => line.webOrder)
  lines: Relation<WebOrderLine>[];
}
