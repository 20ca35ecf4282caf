import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {ConflictError} from '../common/errors.js';
import {lockRecord} from '../common/shop-records.js';
import {getAvailableCredit} from '../domain/accounts.js';
import {LIMITS} from '../domain/limits.js';
import {AccountEntry} from './account-entry.entity.js';
import {Customer} from './customer.entity.js';

export type AccountEntryInput = Pick<AccountEntry, 'kind' | 'amount' | 'staffId'> &
  Partial<Pick<AccountEntry, 'id' | 'saleId' | 'method' | 'reference' | 'at'>>;

/** The only writer of balances. A transaction locks its customer, then posts entries. */
@Injectable()
export class AccountLedgerService {
  /** Throws a 404 if `id` is not one of the shop's customers. */
  lockCustomer(manager: EntityManager, shopId: string, id: string): Promise<Customer> {
    return lockRecord(manager, Customer, shopId, id);
  }

  /**
   * Inserts the entry and updates the balance, in the database and on `customer`, which must be locked.
   * Throws a 409 if a `sale` exceeds the credit limit. An `amount` of 0 posts nothing.
   */
  async postEntry(manager: EntityManager, customer: Customer, entry: AccountEntryInput): Promise<void> {
    if (entry.amount === 0) return;
    if (entry.kind === 'sale') this.assertWithinCreditLimit(customer, entry.amount);
    this.assertBalanceInRange(customer, entry.amount);
    const balanceMinor = customer.balanceMinor + entry.amount;
    await manager.insert(AccountEntry, {...entry, customerId: customer.id, at: entry.at ?? new Date()});
    await manager.update(Customer, customer.id, {balanceMinor});
    customer.balanceMinor = balanceMinor;
  }

  assertBalanceInRange({balanceMinor}: Customer, amount: number): void {
    if (Math.abs(balanceMinor + amount) <= LIMITS.amount) return;
    const message = `balanceMinor ${balanceMinor} + amount ${amount} exceeds ±${LIMITS.amount}`;
    throw new ConflictError('BALANCE_TOO_LARGE', message);
  }

  private assertWithinCreditLimit(customer: Customer, amount: number): void {
    if (amount <= getAvailableCredit(customer)) return;
    const {balanceMinor, creditLimitMinor} = customer;
    throw new ConflictError(
      'CREDIT_LIMIT_EXCEEDED',
      `balanceMinor ${balanceMinor} + amount ${amount} exceeds creditLimitMinor ${creditLimitMinor}`,
      {excessMinor: balanceMinor + amount - creditLimitMinor},
    );
  }
}
