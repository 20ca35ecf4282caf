import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {MAX_QUEUED_SALE_COUNT, SaleQueue} from '../../src/sync/SaleQueue';

const UNREACHABLE = {statusCode: 0, code: 'SERVER_UNREACHABLE', message: ''};
const INTERNAL_ERROR = {statusCode: 500, code: 'INTERNAL_ERROR', message: ''};
const NOT_FOUND = {statusCode: 404, code: 'NOT_FOUND', message: ''};

/** Stores each `clientId` once, as the real server does. */
class SaleServer {
  readonly storedIds = [];
  readonly errorsById = new Map();
  isHealthy = true;

  readonly sendSale = jest.fn(async ({body: {clientId}}) => {
    if (this.errorsById.has(clientId)) throw this.errorsById.get(clientId);
    if (!this.storedIds.includes(clientId)) this.storedIds.push(clientId);
    return {clientId, receiptNo: this.storedIds.indexOf(clientId) + 1};
  });

  readonly assertHealthy = async () => {
    if (!this.isHealthy) throw INTERNAL_ERROR;
  };
}

let server, storage;
beforeEach(() => {
  server = new SaleServer();
  storage = createMemoryStorage();
});

async function openQueue(clientIds = [], shopId = 'shop-1') {
  const queue = new SaleQueue(shopId, storage, server.sendSale, server.assertHealthy);
  await queue.load();
  for (const clientId of clientIds) await queue.enqueueSale({body: {clientId}});
  return queue;
}

function listQueuedIds(queue) {
  return queue.getSnapshot().entries.map(entry => entry.body.clientId);
}

async function flushRepeatedly(queue, flushCount) {
  for (let index = 0; index < flushCount; index++) await queue.flushSales().catch(() => {});
}

describe('SaleQueue', () => {
  it('repeats a sale whose response was lost, before the next one', async () => {
    const queue = await openQueue(['a', 'b']);
    server.sendSale.mockImplementationOnce(async () => {
      server.storedIds.push('a');
      throw UNREACHABLE;
    });

    await flushRepeatedly(queue, 2);

    expect(server.sendSale.mock.calls.map(([entry]) => entry.body.clientId)).toEqual(['a', 'a', 'b']);
    expect(queue.getSnapshot()).toMatchObject({entries: [], lastSyncedSale: {clientId: 'b', receiptNo: 2}});
  });

  it('recognises the sale sent last after a restart, so that its basket is not sold again', async () => {
    await (await openQueue(['a'])).flushSales();

    const restartedQueue = await openQueue();

    expect(restartedQueue.hasSale('a')).toBe(true);
  });

  it('removes a refused sale from storage', async () => {
    const queue = await openQueue(['a']);
    server.errorsById.set('a', NOT_FOUND);
    await queue.flushSales();

    await queue.removeRefusedSale('a');

    expect(listQueuedIds(await openQueue())).toEqual([]);
  });

  it('rejects the removal of a waiting sale', async () => {
    const queue = await openQueue(['a']);

    await expect(queue.removeRefusedSale('a')).rejects.toThrow('no refused sale');
  });

  it('recognises earlier sent sales after a restart, because the stored basket can be several sales old', async () => {
    await (await openQueue(['a', 'b', 'c'])).flushSales();

    const restartedQueue = await openQueue();

    expect(restartedQueue.hasSale('a')).toBe(true);
  });

  it('sends each sale once and in order when two flushes start together', async () => {
    const queue = await openQueue(['a', 'b', 'c']);

    await Promise.all([queue.flushSales(), queue.flushSales()]);

    expect(server.sendSale).toHaveBeenCalledTimes(3);
    expect(server.storedIds).toEqual(['a', 'b', 'c']);
  });

  it('resumes after a restart when the connection dropped after two of five', async () => {
    server.errorsById.set('c', UNREACHABLE);
    await flushRepeatedly(await openQueue(['a', 'b', 'c', 'd', 'e']), 1);

    const restartedQueue = await openQueue();
    expect(listQueuedIds(restartedQueue)).toEqual(['c', 'd', 'e']);
    server.errorsById.clear();
    await restartedQueue.flushSales();

    expect(server.storedIds).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('keeps a refused sale with its reason and sends later ones', async () => {
    const queue = await openQueue(['a', 'b']);
    server.errorsById.set('a', NOT_FOUND);

    await queue.flushSales();

    expect(server.storedIds).toEqual(['b']);
    expect(queue.getSnapshot().entries).toMatchObject([{body: {clientId: 'a'}, refusal: NOT_FOUND}]);
  });

  it('does not treat an expired session as a refusal', async () => {
    const queue = await openQueue(['a']);
    server.errorsById.set('a', {statusCode: 401, code: 'SESSION_INVALID', message: ''});

    await flushRepeatedly(queue, 5);

    expect(queue.getSnapshot().entries).toEqual([{body: {clientId: 'a'}}]);
  });

  it('sends later sales after a healthy server has failed three times on one', async () => {
    const queue = await openQueue(['a', 'b']);
    server.errorsById.set('a', INTERNAL_ERROR);

    await flushRepeatedly(queue, 3);

    expect(server.storedIds).toEqual(['b']);
    expect(listQueuedIds(queue)).toEqual(['a']);
  });

  it('sends a faulted sale again once it is requeued', async () => {
    const queue = await openQueue(['a']);
    server.errorsById.set('a', INTERNAL_ERROR);
    await flushRepeatedly(queue, 3);
    server.errorsById.clear();

    await queue.requeueFaultedSales();
    await queue.flushSales();

    expect(server.storedIds).toEqual(['a']);
  });

  it('keeps the order while the whole server is failing', async () => {
    const queue = await openQueue(['a', 'b']);
    server.errorsById.set('a', INTERNAL_ERROR);
    server.isHealthy = false;

    await flushRepeatedly(queue, 10);

    expect(server.storedIds).toEqual([]);
  });

  it('does not let a late response overwrite the queue of the next sign-in', async () => {
    const oldQueue = await openQueue(['a']);
    let resolveResponse;
    server.sendSale.mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
    const oldFlush = flushRepeatedly(oldQueue, 1);
    oldQueue.close();
    await openQueue(['b']);

    resolveResponse({clientId: 'a'});
    await oldFlush;

    expect(listQueuedIds(await openQueue())).toEqual(['a', 'b']);
  });

  it("neither sends nor discards another shop's sales", async () => {
    await openQueue(['a'], 'shop-1');

    await (await openQueue(['b'], 'shop-2')).flushSales();

    expect(server.storedIds).toEqual(['b']);
    expect(listQueuedIds(await openQueue([], 'shop-1'))).toEqual(['a']);
  });

  it('rejects a sale that cannot be written to storage', async () => {
    const queue = await openQueue();
    storage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(queue.enqueueSale({body: {clientId: 'a'}})).rejects.toThrow('disk full');

    expect(listQueuedIds(queue)).toEqual([]);
  });

  it('rejects the sale after the 200th', async () => {
    const queue = await openQueue(Array.from({length: MAX_QUEUED_SALE_COUNT}, (_, index) => `sale-${index}`));

    await expect(queue.enqueueSale({body: {clientId: 'extra'}})).rejects.toThrow('200');
  });
});
