import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
  Unique,
  type Relation,
} from 'typeorm';
import {PercentColumn} from '../database/columns.js';
import {Title} from '../titles/title.entity.js';
import {Sale} from './sale.entity.js';

/** Keeps the title text, price, cost and tax rate of the moment of sale. */
@Entity()
@Index(['saleId'], {where: 'unit_price <> list_price'})
@Index(['titleId', 'saleId'])
@Unique(['saleId', 'lineIndex'])
@Check('qty > 0 AND returned_qty BETWEEN 0 AND qty')
@Check('discount_pct BETWEEN 0 AND 100')
export class SaleLine {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  saleId: string;

  @ManyToOne(() => Sale, sale => sale.lines, {nullable: false})
  @JoinColumn({name: 'sale_id'})
  sale?: Relation<Sale>;

  @Column('integer')
  lineIndex: number;

  /** Null for a charge that is not a title, such as shipping. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Title)
  titleId: string | null;

  @Column('text')
  title: string;

  @Column('integer')
  qty: number;

  @Column('integer')
  unitPrice: number;

  /** The title's price when the sale was stored. It differs from `unitPrice` if a queued sale missed a price change. */
  @Column('integer')
  listPrice: number;

  @Column('integer')
  unitCost: number;

  @PercentColumn()
  discountPct: number;

  @PercentColumn()
  taxRatePct: number;

  @Column('integer')
  lineTotal: number;

  @Column('integer')
  returnedQty: number;
}
