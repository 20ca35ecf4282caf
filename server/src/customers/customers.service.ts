import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {assertPermission, type Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {buildFilterCounts} from '../common/list-filters.js';
import {loadPage, type Page} from '../common/pagination.js';
import {loadRecord} from '../common/shop-records.js';
import {getSearchTerms} from '../domain/search.js';
import {AccountLedgerService} from './account-ledger.service.js';
import {buildCustomerSearchText} from './customer-search.js';
import {Customer, ERASED_NAME} from './customer.entity.js';
import type {
  CreateCustomerBody,
  CustomerCounts,
  CustomerFilter,
  ListCustomersQuery,
  UpdateCustomerBody,
} from './customers.schemas.js';

/** An erased customer stays listed until their balance is settled. */
const FILTER_CONDITIONS: Record<CustomerFilter, string> = {
  all: '(erased_at IS NULL OR balance_minor <> 0)',
  owing: 'balance_minor > 0',
  inCredit: 'balance_minor < 0',
  overLimit: 'balance_minor > credit_limit_minor',
};

const CREDIT_FIELDS = ['creditLimitMinor', 'discountPct'] as const;

/** Blanks another module's copy of the details of `customer`, which are not yet erased. */
export type ErasureHandler = (manager: EntityManager, customer: Customer) => Promise<unknown>;

@Injectable()
export class CustomersService {
  private readonly erasureHandlers: ErasureHandler[] = [];

  constructor(
    private readonly dataSource: DataSource,
    private readonly ledger: AccountLedgerService,
  ) {}

  getCustomer({shop}: Actor, id: string): Promise<Customer> {
    return loadRecord(this.dataSource.manager, Customer, shop.id, id);
  }

  listCustomers({shop}: Actor, {q = '', filter, ...pageQuery}: ListCustomersQuery): Promise<Page<Customer>> {
    const patterns = getSearchTerms(q).map(term => `% ${term}%`);
    const builder = this.dataSource.manager
      .createQueryBuilder(Customer, 'customer')
      .where({shopId: shop.id})
      .andWhere(FILTER_CONDITIONS[filter])
      .andWhere("' ' || search_text LIKE ALL (:patterns)", {patterns});
    return loadPage(builder, pageQuery, {keys: ['searchText', 'id'], direction: 'ASC'});
  }

  async countCustomers({shop}: Actor): Promise<CustomerCounts> {
    const [row] = await this.dataSource.query<[CustomerCounts]>(
      `SELECT ${buildFilterCounts(FILTER_CONDITIONS)}, coalesce(sum(greatest(balance_minor, 0)), 0) AS "totalOwedMinor"
       FROM customer WHERE shop_id = $1`,
      [shop.id],
    );
    return row;
  }

  /** `clientId`, when given, becomes the customer's id, so that a repeated request creates nothing. */
  createCustomer(actor: Actor, {clientId = crypto.randomUUID(), ...body}: CreateCustomerBody): Promise<Customer> {
    if (body.creditLimitMinor || body.discountPct || body.openingBalanceMinor) {
      assertPermission(actor, 'customers:credit');
    }
    return createIdempotently(
      () => this.dataSource.transaction(manager => this.insertCustomer(manager, actor, {...body, clientId})),
      () => this.dataSource.manager.findOneBy(Customer, {id: clientId, shopId: actor.shop.id}),
    );
  }

  /** Inserts a customer and their opening balance in the caller's transaction. Checks no permission. */
  async insertCustomer(manager: EntityManager, {shop, staff}: Actor, body: CreateCustomerBody): Promise<Customer> {
    const {clientId: id = crypto.randomUUID(), openingBalanceMinor = 0, ...fields} = body;
    await manager.insert(Customer, {...fields, id, shopId: shop.id, searchText: buildCustomerSearchText(fields)});
    const customer = await this.ledger.lockCustomer(manager, shop.id, id);
    await this.ledger.postEntry(manager, customer, {kind: 'opening', amount: openingBalanceMinor, staffId: staff.id});
    return customer;
  }

  updateCustomer(actor: Actor, id: string, body: UpdateCustomerBody): Promise<Customer> {
    return this.dataSource.transaction(async manager => {
      const customer = await this.ledger.lockCustomer(manager, actor.shop.id, id);
      if (customer.erasedAt) throw new ConflictError('CUSTOMER_ERASED', `Customer ${id} has erasedAt set`);
      if (CREDIT_FIELDS.some(field => body[field] !== undefined && body[field] !== customer[field])) {
        assertPermission(actor, 'customers:credit');
      }
      const changes = {...body, searchText: buildCustomerSearchText({...customer, ...body})};
      await manager.update(Customer, id, changes);
      return Object.assign(customer, changes);
    });
  }

  registerErasureHandler(handler: ErasureHandler): void {
    this.erasureHandlers.push(handler);
  }

  /** Removes the personal details and ends the credit terms. The balance, entries and sales remain. */
  eraseCustomer({shop}: Actor, id: string): Promise<Customer> {
    return this.dataSource.transaction(async manager => {
      // The lock order puts the orders that the handlers change before the customer.
      const storedCustomer = await loadRecord(manager, Customer, shop.id, id);
      for (const eraseCopies of this.erasureHandlers) await eraseCopies(manager, storedCustomer);
      const customer = await this.ledger.lockCustomer(manager, shop.id, id);
      const details = {name: ERASED_NAME, email: '', phone: '', address: '', notes: ''};
      const changes = {
        ...details,
        searchText: buildCustomerSearchText(details),
        creditLimitMinor: 0,
        discountPct: 0,
        erasedAt: customer.erasedAt ?? new Date(),
      };
      await manager.update(Customer, id, changes);
      return Object.assign(customer, changes);
    });
  }
}
