import {Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {SaleLine} from '../sales/sale-line.entity.js';
import {Return} from './return.entity.js';

@Entity()
@Check('qty > 0 AND amount >= 0 AND tax >= 0')
export class ReturnLine {
  @PrimaryColumn('uuid')
  returnId: string;

  @ManyToOne(() => Return, saleReturn => saleReturn.lines, {nullable: false})
  @JoinColumn({name: 'return_id'})
  saleReturn?: Relation<Return>;

  @Index()
  @PrimaryColumn('uuid')
  saleLineId: string;

  @ManyToOne(() => SaleLine, {nullable: false})
  @JoinColumn({name: 'sale_line_id'})
  saleLine: Relation<SaleLine>;

  @Column('integer')
  qty: number;

  /** The refund for these copies, tax included. */
  @Column('integer')
  amount: number;

  @Column('integer')
  tax: number;

  @Column('boolean')
  restock: boolean;
}
