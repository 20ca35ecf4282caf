import {Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {CreatedAtColumn} from '../database/columns.js';
import type {Allocation} from '../special-orders/special-order-stock.service.js';
import {Staff} from '../staff/staff.entity.js';
import {PurchaseOrder} from './purchase-order.entity.js';

/** One receipt of stock against a purchase order. Append-only. */
@Entity()
@Index(['purchaseOrderId'])
export class Delivery {
  /** The `clientId` of the request that created it. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  purchaseOrderId: string;

  @ManyToOne(() => PurchaseOrder, order => order.deliveries, {nullable: false})
  @JoinColumn({name: 'purchase_order_id'})
  purchaseOrder: Relation<PurchaseOrder>;

  /** The number of the supplier's delivery note or invoice. */
  @Column('text')
  reference: string;

  @Column('integer')
  qty: number;

  /** The copies that were reserved for special orders. */
  @Column('jsonb')
  allocations: Allocation[];

  @Column('uuid')
  staffId: string;

  @ManyToOne(() => Staff, {nullable: false})
  @JoinColumn({name: 'staff_id'})
  staff: Relation<Staff>;

  @CreatedAtColumn()
  at: Date;
}
