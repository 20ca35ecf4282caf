import {setTimeout as sleep} from 'node:timers/promises';
import {OVERSELL_TRIGGER_SQL} from './checks';
import {FaultyNetwork} from './FaultyNetwork';
import {Till} from './Till';

const TILL_COUNT = 4;
const TITLE_COUNT = 40;
const CUSTOMER_COUNT = 4;
const OWNER_PIN = '739164';
const MAX_DRAIN_ATTEMPT_COUNT = 300;

/** The tills, and the simulation's own record of what happened, against which the database is checked. */
export class SimulatedShop {
  readonly network;
  readonly tills = [];
  readonly customerIds = [];
  readonly signInCodes = [];
  readonly confirmationLinks = [];
  /** The total of each sale that a till confirmed to its customer, by `clientId`. */
  readonly acknowledgedSales = new Map();
  /** What the card readers really charged and refunded. */
  readonly cardTransactions = [];
  recentSales = [];
  tillRestartCount = 0;
  id;
  slug;
  supplierId;
  approval;

  constructor(readonly cluster) {
    this.network = new FaultyNetwork(cluster.servers);
    cluster.mailCatcher.on('mail', ({text}) => {
      const link = /http\S+confirm\S+/.exec(text)?.[0];
      if (link) this.confirmationLinks.push(new URL(link));
    });
  }

  async openShop(createRandom) {
    const {servers, mailCatcher, dataSource} = this.cluster;
    await dataSource.query(OVERSELL_TRIGGER_SQL);
    for (let index = 0; index < TILL_COUNT; index++) {
      const email = `staff${index}@example.com`;
      await this.tills[0]?.callApi('createStaff', {createStaffBody: {email, name: email, role: 'manager'}});
      const till = new Till(createRandom(), this.network, servers[index % servers.length].url);
      await till.signIn(email, mailCatcher);
      this.signInCodes.push(mailCatcher.getSignInCode(email));
      this.tills.push(till);
    }
    await this.createRecords(this.tills[0]);
    await this.drainTills();
  }

  async restartTill(till) {
    this.tillRestartCount++;
    await till.restartApp();
  }

  /** Reconnects every till, and syncs until none has a sale waiting. */
  async drainTills() {
    for (const till of this.tills) till.isOffline = false;
    const hasWaitingSales = till => till.shopSync.saleQueue.getSnapshot().entries.some(entry => !entry.refusal);
    for (let attempt = 0; attempt < MAX_DRAIN_ATTEMPT_COUNT && this.tills.some(hasWaitingSales); attempt++) {
      await Promise.all(this.tills.map(till => till.shopSync.syncSales()));
      await sleep(100);
    }
    await Promise.all(this.tills.map(till => till.shopSync.syncAll()));
  }

  private async createRecords(till) {
    const {shop, staff} = till.store.getState().session;
    Object.assign(this, {id: shop.id, slug: shop.slug, approval: {staffId: staff.id, pin: OWNER_PIN}});
    await till.callApi('setStaffPin', {id: staff.id, setPinBody: {pin: OWNER_PIN}});
    await till.callApi('updateWebsiteSettings', {
      updateWebsiteSettingsBody: {webPublished: true, deliveryEnabled: true, shippingFee: 295},
    });
    this.supplierId = (await till.callApi('createSupplier', {createSupplierBody: {name: 'Wholesaler'}})).id;
    for (let index = 0; index < CUSTOMER_COUNT; index++) {
      const customer = await till.callApi('createCustomer', {
        createCustomerBody: {name: `Customer ${index}`, creditLimitMinor: 10_000},
      });
      this.customerIds.push(customer.id);
    }
    for (let index = 0; index < TITLE_COUNT; index++) {
      const createTitleBody = {
        title: `Title ${index}`,
        priceMinor: 795 + index * 50,
        taxRatePct: index % 3 ? 0 : null,
        onHand: 5,
        onWeb: true,
      };
      await till.callApi('createTitle', {createTitleBody});
    }
  }
}
