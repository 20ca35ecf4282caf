import {test as baseTest, expect} from '@playwright/test';
import {createApiClient} from './apiClient';
import {Device} from './Device';

/** Imports a module of the server's compiled dev build, for example `dev/test-shops.js`. */
export function importServerModule(path) {
  return import(`../../server/dist-dev/${path}`);
}

export const test = baseTest.extend({
  /** The real server, on a database that belongs to this worker. */
  server: [
    async ({}, use, {parallelIndex}) => {
      const {dropDatabase, getSiblingDatabaseUrl, recreateDatabase} = await importServerModule('dev/databases.js');
      const {startDevServer} = await importServerModule('dev/dev-server.js');
      const DATABASE_URL = getSiblingDatabaseUrl(`e2e_${parallelIndex}`);
      await recreateDatabase(DATABASE_URL);
      const server = await startDevServer({DATABASE_URL});
      await use(server);
      await server.stopServer();
      await dropDatabase(DATABASE_URL);
    },
    {scope: 'worker'},
  ],

  emptyDatabase: [
    async ({server}, use) => {
      const {deleteAllData} = await importServerModule('dev/test-shops.js');
      await deleteAllData(server);
      await use(undefined);
    },
    {auto: true},
  ],

  /** An API client for the owner of a new GBP shop with 20% tax. */
  owner: async ({server}, use) => {
    const {createTestShop} = await importServerModule('dev/test-shops.js');
    await use(createApiClient(server, await createTestShop(server)));
  },

  /** An API client for the owner of the demo shop. */
  demoOwner: async ({server}, use) => {
    const {seedDemoShop} = await importServerModule('dev/demo/seed-demo-shop.js');
    const {createTestSession} = await importServerModule('dev/test-shops.js');
    await use(createApiClient(server, await createTestSession(server, await seedDemoShop(server))));
  },

  /** Returns an API client for a new member of the owner's staff. */
  createStaff: async ({server, owner}, use) => {
    const {createTestStaff} = await importServerModule('dev/test-shops.js');
    await use(async role => createApiClient(server, await createTestStaff(server, owner.shop, role)));
  },

  /** The app in `page`. An uncaught error in it fails the test. */
  device: async ({page, server}, use) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await use(new Device(page, server));
    expect(pageErrors).toEqual([]);
  },

  /** The app in a browser context of its own. */
  secondDevice: async ({browser, server}, use) => {
    const context = await browser.newContext();
    await use(new Device(await context.newPage(), server));
    await context.close();
  },
});

export {expect};
