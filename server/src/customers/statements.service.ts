import {Injectable} from '@nestjs/common';
import {And, DataSource, LessThan, MoreThanOrEqual, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {BadRequestError} from '../common/errors.js';
import {getDayStart, getNextDayStart, type DateRange} from '../common/local-dates.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {sumBy} from '../domain/money.js';
import {AccountEntry} from './account-entry.entity.js';
import {calculateAgeing, type AgeingBand, type DatedCharge} from './ageing.js';
import type {Customer} from './customer.entity.js';
import {CustomersService} from './customers.service.js';

const MAX_STATEMENT_ENTRY_COUNT = 2_000;

export interface Statement extends DateRange {
  customer: Customer;
  openingBalanceMinor: number;
  closingBalanceMinor: number;
  entries: AccountEntry[];
  ageing: AgeingBand[];
}

@Injectable()
export class StatementsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly customers: CustomersService,
  ) {}

  async listEntries(actor: Actor, customerId: string, query: PageQuery): Promise<Page<AccountEntry>> {
    await this.customers.getCustomer(actor, customerId);
    const builder = this.selectEntries(this.dataSource.manager).where({customerId});
    return loadPage(builder, query, {keys: ['at', 'id'], direction: 'DESC'});
  }

  async getStatement(actor: Actor, customerId: string, {from, to}: DateRange): Promise<Statement> {
    const {timeZone} = actor.shop;
    const customer = await this.customers.getCustomer(actor, customerId);
    const startTime = getDayStart(from, timeZone);
    const endTime = getNextDayStart(to, timeZone);

    // One snapshot, so that the entries, balances and ageing agree while the account is in use.
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      const entries = await this.loadPeriodEntries(manager, customerId, startTime, endTime);
      const openingBalanceMinor =
        (await manager.sum(AccountEntry, 'amount', {customerId, at: LessThan(startTime)})) ?? 0;
      const closingBalanceMinor = openingBalanceMinor + sumBy(entries, entry => entry.amount);
      const charges = await this.loadCharges(manager, customerId, endTime, timeZone);
      const ageing = calculateAgeing(closingBalanceMinor, charges);
      return {customer, from, to, openingBalanceMinor, closingBalanceMinor, entries, ageing};
    });
  }

  private selectEntries(manager: EntityManager) {
    return manager
      .createQueryBuilder(AccountEntry, 'entry')
      .leftJoin('entry.sale', 'sale')
      .addSelect(['sale.id', 'sale.receiptNo']);
  }

  private async loadPeriodEntries(
    manager: EntityManager,
    customerId: string,
    startTime: Date,
    endTime: Date,
  ): Promise<AccountEntry[]> {
    const builder = this.selectEntries(manager).where({
      customerId,
      at: And(MoreThanOrEqual(startTime), LessThan(endTime)),
    });
    const page = await loadPage(builder, {limit: MAX_STATEMENT_ENTRY_COUNT}, {keys: ['at', 'id'], direction: 'ASC'});
    if (page.nextCursor) {
      throw new BadRequestError('STATEMENT_TOO_LONG', `period has more than ${MAX_STATEMENT_ENTRY_COUNT} entries`);
    }
    return page.items;
  }

  /** A void or return reduces its own sale, not the oldest debt. A reversed payment or a payout is no new charge. */
  private loadCharges(
    manager: EntityManager,
    customerId: string,
    endTime: Date,
    timeZone: string,
  ): Promise<DatedCharge[]> {
    return manager.query(
      `SELECT ($2::timestamptz AT TIME ZONE $3)::date - 1 - (min(at) AT TIME ZONE $3)::date AS "ageDays",
              sum(amount) AS amount
       FROM account_entry WHERE customer_id = $1 AND at < $2 AND kind NOT IN ('payment', 'payout')
       GROUP BY coalesce(sale_id, id) HAVING sum(amount) > 0`,
      [customerId, endTime, timeZone],
    );
  }
}
