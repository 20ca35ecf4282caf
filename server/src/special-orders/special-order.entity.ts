import {Check, Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {Customer} from '../customers/customer.entity.js';
import {CheckOneOf, CreatedAtColumn, TimestampColumn} from '../database/columns.js';
import {
  SPECIAL_ORDER_SOURCES,
  SPECIAL_ORDER_STATUSES,
  type SpecialOrderSource,
  type SpecialOrderStatus,
} from '../domain/ordering.js';
import {Sale} from '../sales/sale.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {Title} from '../titles/title.entity.js';

/** A customer's request for copies of one title. */
@Entity()
@Index(['shopId', 'status', 'createdAt', 'id'])
@Index(['titleId'])
@CheckOneOf('status', SPECIAL_ORDER_STATUSES)
@CheckOneOf('source', SPECIAL_ORDER_SOURCES)
@Check('qty > 0 AND reserved_qty BETWEEN 0 AND qty')
export class SpecialOrder {
  /** The `clientId` of the request that created it. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  titleId: string;

  @ManyToOne(() => Title, {nullable: false})
  @JoinColumn({name: 'title_id'})
  title: Relation<Title>;

  @Column('integer')
  qty: number;

  /** This order's share of the title's `reserved`. */
  @Column('integer', {default: 0})
  reservedQty: number;

  @Column('text', {default: 'waiting'})
  status: SpecialOrderStatus;

  @Column('text')
  source: SpecialOrderSource;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Customer)
  customerId: string | null;

  @Column('text')
  name: string;

  @Column('text', {default: ''})
  email: string;

  @Column('text', {default: ''})
  phone: string;

  @Column('text', {default: ''})
  note: string;

  /** The sale that collected it. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Sale)
  saleId: string | null;

  @CreatedAtColumn()
  createdAt: Date;

  @TimestampColumn({nullable: true})
  readyAt: Date | null;

  /** When it was collected or cancelled. */
  @TimestampColumn({nullable: true})
  closedAt: Date | null;
}
