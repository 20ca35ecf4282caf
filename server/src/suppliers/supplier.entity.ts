import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {PercentColumn} from '../database/columns.js';
import {Shop} from '../shops/shop.entity.js';

@Entity()
@Index(['shopId', 'name', 'id'])
export class Supplier {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('text')
  name: string;

  @Column('text', {default: ''})
  email: string;

  @Column('text', {default: ''})
  accountRef: string;

  @Column('integer', {default: 0})
  leadDays: number;

  /** The usual discount off the cover price. */
  @PercentColumn({default: 0})
  discountPct: number;

  /** Hides the supplier from lists and choices. Its orders, returns and titles keep it. */
  @Column('boolean', {default: false})
  archived: boolean;
}
