import {Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {Customer} from '../customers/customer.entity.js';
import {TimestampColumn} from '../database/columns.js';
import {Shop} from '../shops/shop.entity.js';
import type {ParkBasketBody} from './parked-baskets.schemas.js';

/** A basket set aside. It holds no stock and no money. */
@Entity()
@Index(['shopId', 'parkedAt', 'id'], {where: 'resumed_at IS NULL'})
export class ParkedBasket {
  /** Chosen by the device, so that a repeated upload stores nothing. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('text')
  label: string;

  @Column('jsonb')
  lines: ParkBasketBody['lines'];

  @Column('jsonb', {nullable: true})
  reservation: ParkBasketBody['reservation'];

  @Column('uuid', {nullable: true})
  customerId: string | null;

  @ManyToOne(() => Customer)
  @JoinColumn({name: 'customer_id'})
  customer?: Relation<Customer> | null;

  @TimestampColumn()
  parkedAt: Date;

  /** The row outlives its resumption, so that a repeated upload cannot park the basket again. */
  @TimestampColumn({nullable: true})
  resumedAt: Date | null;
}
