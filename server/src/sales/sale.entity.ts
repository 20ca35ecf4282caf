import {Check, Column, Entity, ForeignKey, Index, OneToMany, PrimaryColumn, Unique, type Relation} from 'typeorm';
import {Customer} from '../customers/customer.entity.js';
import {CheckOneOf, TimestampColumn} from '../database/columns.js';
import {SALE_STATUSES, type SaleStatus} from '../domain/sales.js';
import {Payment} from '../payments/payment.entity.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {SaleLine} from './sale-line.entity.js';

@Entity()
@Unique(['shopId', 'clientId'])
@Unique(['shopId', 'receiptNo'])
@Index(['shopId', 'createdAt', 'id'])
@CheckOneOf('status', SALE_STATUSES)
@Check("status <> 'paid' OR receipt_no IS NOT NULL")
export class Sale {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  clientId: string;

  /** Assigned when the sale is paid. */
  @Column('integer', {nullable: true})
  receiptNo: number | null;

  @Column('uuid')
  @ForeignKey(() => Staff)
  staffId: string;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Customer)
  customerId: string | null;

  @Column('text')
  status: SaleStatus;

  @Column('integer')
  subtotal: number;

  @Column('integer')
  tax: number;

  @Column('integer')
  total: number;

  /** When the sale took place: for a queued sale, the time on the device. */
  @TimestampColumn()
  createdAt: Date;

  /** When the server stored the sale. */
  @TimestampColumn()
  syncedAt: Date;

  @OneToMany(() => SaleLine, line => line.sale)
  lines: Relation<SaleLine>[];

  @OneToMany(() => Payment, payment => payment.sale)
  payments: Relation<Payment>[];
}
