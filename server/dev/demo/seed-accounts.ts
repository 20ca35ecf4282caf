import moment from 'moment-timezone';
import {AccountPaymentsService} from '../../src/customers/account-payments.service.js';
import type {Customer} from '../../src/customers/customer.entity.js';
import {sumBy} from '../../src/domain/money.js';
import {calculateLineTotal} from '../../src/domain/pricing.js';
import {SalesService} from '../../src/sales/sales.service.js';
import type {DemoContext} from './demo-context.js';

/** `customerIndex` refers to `DemoContext.customers`. They predate the other demo sales, so receipt numbers ascend. */
const ACCOUNT_SALES = [
  {customerIndex: 0, daysAgo: 58, lineCount: 6, orderReference: 'SH-2291'},
  {customerIndex: 1, daysAgo: 49, lineCount: 8, orderReference: 'LIB/0417'},
  {customerIndex: 2, daysAgo: 40, lineCount: 5, orderReference: ''},
  {customerIndex: 0, daysAgo: 36, lineCount: 4, orderReference: 'SH-2340'},
  {customerIndex: 3, daysAgo: 33, lineCount: 3, orderReference: 'Guest lounge'},
  {customerIndex: 0, daysAgo: 29, lineCount: 7, orderReference: 'SH-2368'},
];

const ACCOUNT_PAYMENTS = [
  {customerIndex: 0, daysAgo: 45, amount: 12_000, reference: 'BACS 77120'},
  {customerIndex: 1, daysAgo: 19, amount: 9_620, reference: 'NYC 30988'},
  {customerIndex: 0, daysAgo: 6, amount: 6_450, reference: 'BACS 78455'},
];

function getCustomer({customers}: DemoContext, customerIndex: number): Customer {
  const customer = customers[customerIndex];
  if (!customer) throw new Error(`customerIndex ${customerIndex} is out of range`);
  return customer;
}

function getLateMorning({owner}: DemoContext, daysAgo: number): Date {
  return moment.tz(owner.shop.timeZone).subtract(daysAgo, 'days').hour(11).toDate();
}

export async function seedAccounts(context: DemoContext): Promise<void> {
  const {app, owner, random, titles} = context;
  for (const {customerIndex, daysAgo, lineCount, orderReference} of ACCOUNT_SALES) {
    const {id: customerId, discountPct} = getCustomer(context, customerIndex);
    const stockedBooks = titles.filter(title => title.isbn && title.onHand > 4);
    const books = [...new Set(Array.from({length: lineCount}, () => random.pickItem(stockedBooks)))];
    for (const book of books) book.onHand -= 1;
    const lines = books.map(book => ({titleId: book.id, qty: 1, unitPrice: book.priceMinor, discountPct}));
    await app.get(SalesService).createSale(owner, {
      clientId: crypto.randomUUID(),
      createdAt: getLateMorning(context, daysAgo),
      customerId,
      orderReference,
      lines,
      payments: [{tender: 'account', amount: sumBy(lines, calculateLineTotal)}],
    });
  }
  for (const {customerIndex, daysAgo, amount, reference} of ACCOUNT_PAYMENTS) {
    const body = {clientId: crypto.randomUUID(), tender: 'transfer', amount, reference} as const;
    const {id} = getCustomer(context, customerIndex);
    await app.get(AccountPaymentsService).recordPayment(owner, id, body, getLateMorning(context, daysAgo));
  }
}
