import type {Actor} from '../../src/auth/actor.js';
import {insertShop} from '../../src/shops/shops.service.js';
import {Staff} from '../../src/staff/staff.entity.js';
import type {DevServer} from '../dev-server.js';
import {SeededRandom} from '../random.js';
import type {DemoContext} from './demo-context.js';
import {DEMO_STAFF} from './demo-staff.js';
import {seedAccounts} from './seed-accounts.js';
import {seedCashUps} from './seed-cash-ups.js';
import {seedCustomers} from './seed-customers.js';
import {seedOrdering} from './seed-ordering.js';
import {seedReferenceTitles} from './seed-reference-titles.js';
import {seedReturns} from './seed-returns.js';
import {seedSales} from './seed-sales.js';
import {seedStaff} from './seed-staff.js';
import {seedStocktakes} from './seed-stocktakes.js';
import {seedTitles} from './seed-titles.js';
import {seedWebsite} from './seed-website.js';

const DEMO_SHOP = {
  name: 'Harbour Lane Books',
  currency: 'GBP',
  taxRatePct: 20,
  timeZone: 'Europe/London',
  address: '14 Harbour Lane\nWhitby YO21 3PU',
  phone: '01632 960 414',
  taxNumber: 'GB 999 9999 73',
  receiptFooter: 'Thank you. Returns within 30 days.',
};

/** Creates the demo shop through the product's own services, and returns its owner. */
export async function seedDemoShop(server: DevServer): Promise<Actor> {
  const {manager} = server.dataSource;
  const [ownerFields, ...otherStaff] = DEMO_STAFF;
  const owner = await insertShop(manager, {...DEMO_SHOP, ownerName: ownerFields.name}, ownerFields.email);
  const staffList = await manager.save(
    otherStaff.map(fields => manager.create(Staff, {...fields, shopId: owner.shop.id})),
  );
  const actors = [owner, ...staffList.map(staff => ({staff, shop: owner.shop}))];
  const context: DemoContext = {...server, random: new SeededRandom(1871), owner, actors, titles: [], customers: []};

  await seedTitles(context);
  await seedReferenceTitles(context);
  await seedStaff(context);
  await seedCustomers(context);
  await seedAccounts(context);
  await seedSales(context);
  await seedReturns(context);
  await seedCashUps(context);
  await seedWebsite(context);
  await seedOrdering(context);
  await seedStocktakes(context);
  return owner;
}
