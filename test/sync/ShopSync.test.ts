import {serverUrlChanged, signedIn} from '../../src/features/session/sessionSlice';
import {api} from '../../src/services/api';
import {createStore} from '../../src/store';
import {selectIsOffline} from '../../src/sync/connectivitySlice';
import {ShopSync} from '../../src/sync/ShopSync';
import {createTestServices, TEST_SERVER_URL} from '../support/createTestServices';
import {buildPage, buildShop, buildStaff} from '../support/factories';
import {FakeServer} from '../support/FakeServer';

const REFUSAL = {statusCode: 404, code: 'NOT_FOUND', message: ''};
const QUEUED_SALE = {body: {clientId: 'sale-1', lines: [], payments: []}};
let server, store, shopSync, isServerSilent;

/** Never answers, until the request's timeout aborts it. */
function fetchSilently(request) {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  isServerSilent = false;
  server = new FakeServer();
  server.setResponse('GET /auth/session', {staff: buildStaff(), shop: buildShop()});
  server.setResponse('GET /staff', buildPage([]));
  server.setResponse('GET /catalogue/popular', {titleIds: []});
  server.setResponse('GET /catalogue/changes', {items: [], cursor: 'end', remainingCount: 0});
  server.setResponse('POST /sales', REFUSAL);
  const services = createTestServices({fetch: request => (isServerSilent ? fetchSilently : server.fetch)(request)});
  store = createStore(services);
  store.dispatch(serverUrlChanged(TEST_SERVER_URL));
  store.dispatch(signedIn({token: 'token-1', staff: buildStaff(), shop: buildShop()}));
  shopSync = new ShopSync('shop-1', store, services);
  await shopSync.load();
  shopSync.start();
  await shopSync.syncAll();
});

afterEach(() => {
  shopSync.stop();
  store.dispatch(api.util.resetApiState());
  jest.useRealTimers();
});

describe('ShopSync', () => {
  it('goes offline while the server is silent, and sends the sale once by timer when it recovers', async () => {
    isServerSilent = true;
    await shopSync.saleQueue.enqueueSale(QUEUED_SALE);
    void shopSync.syncSales();
    await jest.advanceTimersByTimeAsync(16_000);
    expect(selectIsOffline(store.getState())).toBe(true);

    isServerSilent = false;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.getBodies('POST /sales')).toEqual([QUEUED_SALE.body]);
    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it('sends waiting sales on return from the background', async () => {
    await shopSync.saleQueue.enqueueSale(QUEUED_SALE);

    shopSync.handleForeground();
    await jest.advanceTimersByTimeAsync(100);

    expect(server.getBodies('POST /sales')).toHaveLength(1);
  });

  it("does not send the queue with another shop's token", async () => {
    await shopSync.saleQueue.enqueueSale(QUEUED_SALE);
    store.dispatch(signedIn({token: 'token-2', staff: buildStaff(), shop: buildShop({id: 'shop-2'})}));

    await shopSync.syncSales();

    expect(server.getBodies('POST /sales')).toEqual([]);
  });
});
