import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {Shop} from './shop.entity.js';

/** The last number issued in each of a shop's gapless series. */
@Entity()
export class ShopCounter {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('integer', {default: 0})
  receiptNo: number;

  @Column('integer', {default: 0})
  returnNo: number;

  @Column('integer', {default: 0})
  purchaseOrderNo: number;

  @Column('integer', {default: 0})
  supplierReturnNo: number;

  @Column('integer', {default: 0})
  webOrderNo: number;

  /** Orders title changes. The row lock lasts until commit, so versions become visible in ascending order. */
  @Column('bigint', {default: 0})
  changeVersion: number;
}
