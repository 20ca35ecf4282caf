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
  VirtualColumn,
  type Relation,
} from 'typeorm';
import {CheckOneOf, CreatedAtColumn, TimestampColumn} from '../database/columns.js';
import {PURCHASE_ORDER_STATUSES, type PurchaseOrderStatus} from '../domain/ordering.js';
import {Shop} from '../shops/shop.entity.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {Delivery} from './delivery.entity.js';
import {PurchaseOrderLine} from './purchase-order-line.entity.js';

function LineSumColumn(expression: string): PropertyDecorator {
  return VirtualColumn('bigint', {
    select: false,
    query: alias =>
      `SELECT coalesce(sum(${expression}), 0) FROM purchase_order_line WHERE purchase_order_id = ${alias}.id`,
  });
}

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

  @LineSumColumn('qty_ordered')
  qtyOrdered: number;

  @LineSumColumn('qty_received')
  qtyReceived: number;

  @LineSumColumn('greatest(qty_ordered - qty_received, 0)')
  qtyOutstanding: number;

  /** At cost, of the ordered copies. */
  @LineSumColumn('qty_ordered::bigint * unit_cost')
  total: number;
}
