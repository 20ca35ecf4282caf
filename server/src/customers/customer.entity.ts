import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {CreatedAtColumn, PercentColumn, TimestampColumn} from '../database/columns.js';
import {Shop} from '../shops/shop.entity.js';

/** Replaces a name wherever a customer's details are erased. */
export const ERASED_NAME = 'Erased customer';

@Entity()
@Index(['shopId', 'searchText', 'id'])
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
  address: string;

  @Column('text', {default: ''})
  notes: string;

  /** From `buildCustomerSearchText`. It starts with the normalised name, so it is also the sort key. */
  @Column('text', {default: ''})
  searchText: string;

  @Column('integer', {default: 0})
  creditLimitMinor: number;

  /** The sum of the customer's account entries. Negative is credit. */
  @Column('integer', {default: 0})
  balanceMinor: number;

  /** The standing discount. */
  @PercentColumn({default: 0})
  discountPct: number;

  @TimestampColumn({nullable: true})
  erasedAt: Date | null;

  @CreatedAtColumn()
  createdAt: Date;
}
