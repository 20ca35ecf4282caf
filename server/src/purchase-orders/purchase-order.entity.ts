import {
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
import {CheckOneOf, CreatedAtColumn, LineSumColumn, TimestampColumn} from '../database/columns.js';
import {PURCHASE_ORDER_STATUSES, type PurchaseOrderStatus} from '../domain/ordering.js';
import {Shop} from '../shops/shop.entity.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {Delivery} from './delivery.entity.js';
import {PurchaseOrderLine} from './purchase-order-line.entity.js';

const LINES = ['purchase_order_line', 'purchase_order_id'] as const;

@Entity()
@Unique(['shopId', 'number'])
@Index(['shopId', 'status', 'number'])
@Index(['supplierId', 'sentAt'])
@CheckOneOf('status', PURCHASE_ORDER_STATUSES)
export class PurchaseOrder {
  /** The `clientId` of the request that created it. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  supplierId: string;

  @ManyToOne(() => Supplier, {nullable: false})
  @JoinColumn({name: 'supplier_id'})
  supplier: Relation<Supplier>;

  @Column('integer')
  number: number;

  /** An order that was closed short is `received` with outstanding lines. */
  @Column('text')
  status: PurchaseOrderStatus;

  /** Printed for the supplier. */
  @Column('text', {default: ''})
  note: string;

  @CreatedAtColumn()
  createdAt: Date;

  /** Null for a draft, and for the record of a delivery that had no order. */
  @TimestampColumn({nullable: true})
  sentAt: Date | null;

  /** The shop's day of sending plus the supplier's lead days. */
  @Column('date', {nullable: true})
  dueDate: string | null;

  @OneToMany(() => PurchaseOrderLine, line => line.purchaseOrder)
  lines: Relation<PurchaseOrderLine>[];

  @OneToMany(() => Delivery, delivery => delivery.purchaseOrder)
  deliveries: Relation<Delivery>[];

  @LineSumColumn(...LINES, 'qty_ordered')
  qtyOrdered: number;

  @LineSumColumn(...LINES, 'qty_received')
  qtyReceived: number;

  @LineSumColumn(...LINES, 'greatest(qty_ordered - qty_received, 0)')
  qtyOutstanding: number;

  /** At cost, of the ordered copies. */
  @LineSumColumn(...LINES, 'qty_ordered::bigint * unit_cost')
  total: number;
}
