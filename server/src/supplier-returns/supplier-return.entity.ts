import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  PrimaryColumn,
  Unique,
  type Relation,
} from 'typeorm';
import {CheckOneOf, CreatedAtColumn, LineSumColumn, TimestampColumn} from '../database/columns.js';
import {SUPPLIER_RETURN_STATUSES, type SupplierReturnStatus} from '../domain/ordering.js';
import {Shop} from '../shops/shop.entity.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {SupplierReturnLine} from './supplier-return-line.entity.js';

const LINES = ['supplier_return_line', 'supplier_return_id'] as const;

/** Unsold copies that go back to a supplier for credit. */
@Entity()
@Unique(['shopId', 'number'])
@Index(['shopId', 'status', 'number'])
@CheckOneOf('status', SUPPLIER_RETURN_STATUSES)
@Check('received_credit >= 0')
export class SupplierReturn {
  /** The `clientId` of the request that created it. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  supplierId: string;

  @ManyToOne(() => Supplier, {nullable: false})
  @JoinColumn({name: 'supplier_id'})
  supplier: Relation<Supplier>;

  @Column('integer')
  number: number;

  @Column('text')
  status: SupplierReturnStatus;

  /** The supplier's returns authorisation number. */
  @Column('text', {default: ''})
  authorisationRef: string;

  /** The total of the supplier's credit notes so far. */
  @Column('integer', {default: 0})
  receivedCredit: number;

  @Column('text', {default: ''})
  creditRef: string;

  @CreatedAtColumn()
  createdAt: Date;

  @TimestampColumn({nullable: true})
  shippedAt: Date | null;

  @OneToMany(() => SupplierReturnLine, line => line.supplierReturn)
  lines: Relation<SupplierReturnLine>[];

  @LineSumColumn(...LINES, 'qty')
  qty: number;

  @LineSumColumn(...LINES, 'qty::bigint * unit_cost')
  expectedCredit: number;
}
