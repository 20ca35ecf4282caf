import {setTimeout as sleep} from 'node:timers/promises';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {FakeCardReader} from '../../dev/standIns/FakeCardReader';
import {discardRecordedBasket} from '../../src/features/basket/basketThunks';
import {restoreStore} from '../../src/features/session/restoreStore';
import {storeSession} from '../../src/features/session/sessionThunks';
import {api} from '../../src/services/api';
import {isRefusal} from '../../src/services/api/apiError';
import {createStore} from '../../src/store';
import {ShopSync} from '../../src/sync/ShopSync';

const RETRY_DELAY_MS = 20;
const MAX_ATTEMPT_COUNT = 3000;

/** One device: the app's real store, sale queue, catalogue and sync, on storage that survives a restart. */
export class Till {
  isOffline = false;
  store;
  shopSync;
  reader;
  private readonly storage = createMemoryStorage();
  private readonly secureStorage = createMemoryStorage();
  private processState = {isAlive: true};

  constructor(
    readonly random,
    private readonly network,
    private readonly serverUrl,
  ) {}

  get tillId() {
    return this.store.getState().preferences.tillId;
  }

  get titles() {
    return this.shopSync.catalogue.getSnapshot().index.titles;
  }

  async startApp() {
    this.processState = {isAlive: true};
    const services = this.createServices(this.processState);
    this.store = createStore(services);
    this.reader = new FakeCardReader(services.storage);
    await restoreStore(this.store, services);
    return services;
  }

  async signIn(email, mailCatcher) {
    const services = await this.startApp();
    await this.callApi('startSignIn', {startSignInBody: {email}});
    const result = await this.callApi('verifySignIn', {
      verifySignInBody: {email, code: mailCatcher.getSignInCode(email)},
    });
    await this.store.dispatch(storeSession(result));
    if (!result.shop) {
      await this.callApi('createShop', {createShopBody: {name: 'Simulation', currency: 'GBP', taxRatePct: 20}});
      await this.callApi('getSession');
    }
    await this.startSync(services);
  }

  /** Kills the app wherever it is: its writes and responses in flight never arrive. */
  killApp() {
    this.processState.isAlive = false;
    this.shopSync.stop();
    this.store.dispatch(api.util.resetApiState());
  }

  async restartApp() {
    this.killApp();
    await this.startSync(await this.startApp());
  }

  /** Repeats the request, as staff press "Try again", until it is answered. Returns null if it is refused. */
  async callApi(endpointName, args?) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const options = {track: false, subscribe: false, forceRefetch: true};
      const {data, error} = await this.store.dispatch(api.endpoints[endpointName].initiate(args, options));
      if (error?.code === 'VALIDATION_FAILED' || error?.code === 'INVALID_RESPONSE')
        throw new Error(`${endpointName}: ${error.message}`);
      // The network has recorded an unexpected 500, and the checks report it.
      const isUnexpectedFault = error?.statusCode === 500 && !this.network.isDatabaseRestarting;
      if (isRefusal(error) || isUnexpectedFault) return null;
      if (data && !error) return data;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${endpointName} was not answered in ${MAX_ATTEMPT_COUNT} attempts`);
  }

  private async startSync(services) {
    this.shopSync = new ShopSync(this.store.getState().session.shop.id, this.store, services);
    await this.shopSync.load();
    this.store.dispatch(discardRecordedBasket(this.shopSync.saleQueue));
    this.shopSync.start();
  }

  private createServices(processState) {
    const guardWrite =
      write =>
      (...args) =>
        processState.isAlive ? write(...args) : new Promise(() => {});
    return {
      defaultServerUrl: this.serverUrl,
      storage: {
        ...this.storage,
        setItem: guardWrite(this.storage.setItem),
        removeItem: guardWrite(this.storage.removeItem),
      },
      secureStorage: this.secureStorage,
      network: {
        subscribe(listener) {
          listener(true);
          return () => {};
        },
      },
      fetch: async request => {
        if (this.isOffline || !processState.isAlive) throw new TypeError('Network request failed');
        const path = request.url.slice(this.serverUrl.length);
        const body = (await request.text()) || undefined;
        return this.network.send(this.random, {method: request.method, path, headers: request.headers, body});
      },
    };
  }
}
