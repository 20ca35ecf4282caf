import moment from 'moment';
import {Any} from 'typeorm';
import {getAvailableStock} from '../../src/domain/stock.js';
import {PurchaseOrder} from '../../src/purchase-orders/purchase-order.entity.js';
import {PurchaseOrdersService} from '../../src/purchase-orders/purchase-orders.service.js';
import {ReceivingService} from '../../src/purchase-orders/receiving.service.js';
import {SpecialOrdersService} from '../../src/special-orders/special-orders.service.js';
import {SupplierReturnsService} from '../../src/supplier-returns/supplier-returns.service.js';
import type {Supplier} from '../../src/suppliers/supplier.entity.js';
import {SuppliersService} from '../../src/suppliers/suppliers.service.js';
import {Title} from '../../src/titles/title.entity.js';
import type {DemoContext} from './demo-context.js';

const WHOLESALER = {
  name: 'Northgate Wholesale',
  email: 'orders@northgate.example',
  accountRef: 'HLB-2041',
  leadDays: 2,
  discountPct: 40,
};
const DISTRIBUTOR = {
  name: 'Tern Book Distribution',
  email: 'trade@tern.example',
  accountRef: '55-0917',
  leadDays: 5,
  discountPct: 45,
};
const STATIONER = {
  name: 'Larkfield Cards & Gifts',
  email: 'hello@larkfield.example',
  accountRef: 'WHITBY3',
  leadDays: 10,
};

async function seedSupplier(
  {app, dataSource, owner}: DemoContext,
  fields: typeof STATIONER,
  titles: Title[],
): Promise<Supplier> {
  const supplier = await app.get(SuppliersService).createSupplier(owner, fields);
  // Devices do not hold `supplierId`, so this needs no new `changeVersion`.
  await dataSource.manager.update(Title, {id: Any(titles.map(title => title.id))}, {supplierId: supplier.id});
  return supplier;
}

/** Without `sentDaysAgo`, the order stays a draft. */
async function seedOrder(
  {app, dataSource, owner, random}: DemoContext,
  supplier: Supplier,
  titles: Title[],
  sentDaysAgo?: number,
): Promise<PurchaseOrder> {
  const orders = app.get(PurchaseOrdersService);
  const lines = titles.map(title => ({titleId: title.id, qtyOrdered: random.pickItem([2, 3, 3, 5])}));
  const order = await orders.createOrder(owner, {clientId: crypto.randomUUID(), supplierId: supplier.id, lines});
  if (sentDaysAgo === undefined) return order;
  await orders.sendOrder(owner, order.id);
  const sentAt = moment().subtract(sentDaysAgo, 'days').toDate();
  const dueDate = moment(sentAt).add(supplier.leadDays, 'days').format('YYYY-MM-DD');
  await dataSource.manager.update(PurchaseOrder, order.id, {createdAt: sentAt, sentAt, dueDate});
  return order;
}

async function seedDelivery({app, owner}: DemoContext, order: PurchaseOrder, lineCount: number): Promise<void> {
  const lines = order.lines.slice(0, lineCount).map(({titleId, qtyOrdered}) => ({titleId, qty: qtyOrdered}));
  await app
    .get(ReceivingService)
    .receiveOrder(owner, order.id, {clientId: crypto.randomUUID(), reference: `DN-8841${order.number}`, lines});
}

async function seedSpecialOrders({app, owner, customers}: DemoContext, titles: Title[]): Promise<void> {
  for (const [index, title] of titles.entries()) {
    const customer = customers.at(-1 - index);
    if (!customer) return;
    const {id: customerId, name, email, phone} = customer;
    const request = {
      clientId: crypto.randomUUID(),
      shopId: owner.shop.id,
      titleId: title.id,
      qty: 1,
      name,
      email,
      phone,
    };
    await app
      .get(SpecialOrdersService)
      .createSpecialOrder(index % 3 === 2 ? {...request, source: 'website'} : {...request, source: 'shop', customerId});
  }
}

async function seedSupplierReturn(
  {app, owner}: DemoContext,
  supplier: Supplier,
  titles: Title[],
  receivedCredit: number,
): Promise<void> {
  const returns = app.get(SupplierReturnsService);
  const lines = titles.map(title => ({titleId: title.id, qty: 2}));
  const {id, number} = await returns.createReturn(owner, {
    clientId: crypto.randomUUID(),
    supplierId: supplier.id,
    lines,
  });
  await returns.shipReturn(owner, id, {authorisationRef: `RA-7730${number}`});
  await returns.recordCredit(owner, id, {receivedCredit, creditRef: `CN-1204${number}`});
}

/** Runs after the sales, so that it orders the titles that have run low. */
export async function seedOrdering(context: DemoContext): Promise<void> {
  const titles = await context.dataSource.manager.find(Title, {
    where: {shopId: context.owner.shop.id, trackStock: true},
    order: {onHand: 'ASC', sortTitle: 'ASC'},
  });
  const books = titles.filter(title => title.isbn);
  const wholesalerBooks = books.filter((_, index) => index % 3 !== 2);
  const distributorBooks = books.filter((_, index) => index % 3 === 2);
  const gifts = titles.filter(title => !title.isbn);
  const wholesaler = await seedSupplier(context, WHOLESALER, wholesalerBooks);
  const distributor = await seedSupplier(context, DISTRIBUTOR, distributorBooks);
  const stationer = await seedSupplier(context, STATIONER, gifts);

  await seedSpecialOrders(context, [
    ...wholesalerBooks.slice(0, 2),
    ...wholesalerBooks.slice(4, 6),
    ...distributorBooks.slice(0, 1),
  ]);
  await seedDelivery(context, await seedOrder(context, wholesaler, wholesalerBooks.slice(20, 32), 16), 12);
  await seedDelivery(
    context,
    await seedOrder(context, wholesaler, [...wholesalerBooks.slice(0, 2), ...wholesalerBooks.slice(32, 38)], 9),
    8,
  );
  await seedDelivery(context, await seedOrder(context, distributor, distributorBooks.slice(2, 9), 4), 4);
  await seedOrder(context, wholesaler, wholesalerBooks.slice(3, 9), 1);
  await seedOrder(context, stationer, gifts);
  const overstockedBooks = distributorBooks.filter(title => getAvailableStock(title) >= 6).slice(0, 4);
  await seedSupplierReturn(context, distributor, overstockedBooks, 2400);
}
