import {Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {Title} from '../titles/title.entity.js';
import {PurchaseOrder} from './purchase-order.entity.js';

/** A title that arrived without being ordered has `qtyOrdered` 0. */
@Entity()
@Index(['titleId'])
@Check('qty_ordered >= 0 AND qty_received >= 0 AND unit_cost >= 0')
export class PurchaseOrderLine {
  @PrimaryColumn('uuid', {name: 'purchase_order_id'})
  poId: string;

  @ManyToOne(() => PurchaseOrder, order => order.lines, {nullable: false})
  @JoinColumn({name: 'purchase_order_id'})
  purchaseOrder: Relation<PurchaseOrder>;

  @PrimaryColumn('uuid')
  titleId: string;

  @ManyToOne(() => Title, {nullable: false})
  @JoinColumn({name: 'title_id'})
  title: Relation<Title>;

  @Column('integer')
  qtyOrdered: number;

  @Column('integer', {default: 0})
  qtyReceived: number;

  @Column('integer')
  unitCost: number;
}
