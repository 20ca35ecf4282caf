import {Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn, type Relation} from 'typeorm';
import {CheckOneOf, CreatedAtColumn} from '../database/columns.js';
import {
  ACCOUNT_ENTRY_KINDS,
  ACCOUNT_PAYMENT_METHODS,
  type AccountEntryKind,
  type AccountPaymentMethod,
} from '../domain/accounts.js';
import {Sale} from '../sales/sale.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {Customer} from './customer.entity.js';

/** Append-only. A customer's `balanceMinor` is the sum of `amount`. */
@Entity()
@Index(['customerId', 'at', 'id'])
@CheckOneOf('kind', ACCOUNT_ENTRY_KINDS)
@CheckOneOf('method', ACCOUNT_PAYMENT_METHODS)
export class AccountEntry {
  /** A `payment` or `payout` entry has the id of its Payment. */
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Customer)
  customerId: string;

  @Column('text')
  kind: AccountEntryKind;

  /** Positive raises what the customer owes. */
  @Column('integer')
  amount: number;

  @Column('uuid', {nullable: true})
  saleId: string | null;

  /** Supplies the receipt number, which a split sale gets after its entry. Deferred, so either may be inserted first. */
  @ManyToOne(() => Sale, {deferrable: 'INITIALLY DEFERRED'})
  @JoinColumn({name: 'sale_id'})
  sale?: Relation<Sale> | null;

  /** Set when `kind` is `payment` or `payout`. */
  @Column('text', {nullable: true})
  method: AccountPaymentMethod | null;

  /** The customer's own reference: their order number on a sale, their remittance on a payment. */
  @Column('text', {default: ''})
  reference: string;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Staff)
  staffId: string | null;

  @CreatedAtColumn()
  at: Date;
}
