import {Check, Column, Entity, ForeignKey, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {PercentColumn} from '../database/columns.js';
import {Title} from '../titles/title.entity.js';
import {WebOrder} from './web-order.entity.js';

/** Keeps the title text, price and tax rate of the moment of ordering. */
@Entity()
@Check('qty > 0 AND unit_price >= 0')
export class WebOrderLine {
  @PrimaryColumn('uuid')
  webOrderId: string;

  @ManyToOne(() => WebOrder, order => order.lines, {nullable: false})
  @JoinColumn({name: 'web_order_id'})
  webOrder?: Relation<WebOrder>;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Title)
  titleId: string;

  @Column('text')
  title: string;

  @Column('text')
  author: string;

  @Column('integer')
  qty: number;

  @Column('integer')
  unitPrice: number;

  @PercentColumn()
  taxRatePct: number;
}
