import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {CreatedAtColumn, PercentColumn} from '../database/columns.js';
import {Shop} from '../shops/shop.entity.js';

@Entity()
@Index(['shopId', 'name', 'id'])
@Check('credit_limit_minor >= 0')
export class Customer {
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
  phone: string;

  @Column('text', {default: ''})
  notes: string;

  @Column('integer', {default: 0})
  creditLimitMinor: number;

  /** The sum of the customer's account entries. Negative is credit. */
  @Column('integer', {default: 0})
  balanceMinor: number;

  /** The standing discount. */
  @PercentColumn({default: 0})
  discountPct: number;

  @CreatedAtColumn()
  createdAt: Date;
}
