import {Check, Column, Entity, PrimaryGeneratedColumn} from 'typeorm';
import {CreatedAtColumn, PercentColumn} from '../database/columns.js';

@Entity()
@Check('tax_rate_pct BETWEEN 0 AND 100')
export class Shop {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text', {unique: true})
  slug: string;

  @Column('text')
  name: string;

  @Column('text')
  currency: string;

  @PercentColumn()
  taxRatePct: number;

  @Column('integer')
  returnsDays: number;

  @Column('integer')
  managerRefundLimit: number;

  @Column('text', {default: ''})
  receiptFooter: string;

  @Column('text')
  timeZone: string;

  @Column('text', {default: ''})
  address: string;

  @Column('text', {default: ''})
  phone: string;

  @Column('text', {default: ''})
  taxNumber: string;

  @Column('boolean', {default: false})
  webPublished: boolean;

  @Column('text', {default: ''})
  webBlurb: string;

  @Column('integer', {default: 0})
  shippingFee: number;

  @CreatedAtColumn()
  createdAt: Date;
}
