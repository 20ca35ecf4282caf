import {buildLine, createCashSale, createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const MINUTE_MS = 60_000;

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

async function startStocktake(location = '') {
  const response = await owner.post('/stocktakes', {clientId: crypto.randomUUID(), location}).expect(201);
  return `/stocktakes/${response.body.id}`;
}

function buildCount(title, qty, fields = {}) {
  return {clientId: crypto.randomUUID(), titleId: title.id, qty, ...fields};
}

async function addCount(path, title, qty, fields = {}) {
  const response = await owner.post(`${path}/counts`, {counts: [buildCount(title, qty, fields)]}).expect(200);
  return response.body.totals[0].countedQty;
}

const postStocktake = (path, body = {}) => owner.post(`${path}/posting`, body).expect(200);
const getOnHand = async title => (await getTitle(owner, title.id)).onHand;
const listGroup = async (path, group) =>
  (await owner.get(`${path}/review/lines?group=${group}`).expect(200)).body.items;

function createQueuedSale(title, ageMs) {
  return createCashSale(owner, [buildLine(title)], {createdAt: new Date(Date.now() - ageMs).toISOString()});
}

describe('starting a stocktake', () => {
  it('returns the first stocktake for a repeated clientId', async () => {
    const body = {clientId: crypto.randomUUID()};
    const first = await owner.post('/stocktakes', body).expect(201);

    await owner.post('/stocktakes', body).expect(201, first.body);
  });

  it('refuses a second open stocktake of a location', async () => {
    await startStocktake('Poetry');

    const response = await owner.post('/stocktakes', {clientId: crypto.randomUUID(), location: 'Poetry'}).expect(409);

    expect(response.body.code).toBe('STOCKTAKE_ALREADY_OPEN');
  });
});

describe('counting', () => {
  it('sums the counts of devices that send at the same time', async () => {
    const [title, path] = [await createTitle(owner), await startStocktake()];

    await Promise.all(Array.from({length: 6}, () => addCount(path, title, 1)));

    expect((await owner.get(`${path}/counts`)).body.items).toMatchObject([{id: title.id, countedQty: 6}]);
  });

  it('ignores a repeated count', async () => {
    const [title, path] = [await createTitle(owner), await startStocktake()];
    const clientId = crypto.randomUUID();
    await addCount(path, title, 2, {clientId});

    expect(await addCount(path, title, 2, {clientId})).toBe(2);
  });

  it('lets a recount replace an earlier count that arrives later', async () => {
    const [title, path] = [await createTitle(owner), await startStocktake()];
    await addCount(path, title, 4, {isRecount: true});

    expect(await addCount(path, title, 9, {ageMs: MINUTE_MS})).toBe(4);
  });

  it('reports progress against the titles in stock', async () => {
    const title = await createTitle(owner, {onHand: 3});
    await createTitle(owner, {onHand: 1});
    await createTitle(owner, {onHand: 0});
    const path = await startStocktake();
    await addCount(path, title, 2);

    await owner.get(`${path}/progress`).expect({countedTitleCount: 1, countedCopyCount: 2, uncountedTitleCount: 1});
  });

  it("refuses another shop's title", async () => {
    const foreignTitle = await createTitle(await createOwnerClient(server));

    await owner.post(`${await startStocktake()}/counts`, {counts: [buildCount(foreignTitle, 1)]}).expect(404);
  });

  it.each(['', '/progress', '/counts', '/review', '/review/lines?group=match'])(
    'hides GET /stocktakes/:id%s from another shop',
    async suffix => {
      const otherOwner = await createOwnerClient(server);

      await otherOwner.get(`${await startStocktake()}${suffix}`).expect(404);
    },
  );

  it('refuses counts after cancellation', async () => {
    const [title, path] = [await createTitle(owner), await startStocktake()];
    await owner.post(`${path}/cancellation`).expect(200);

    await owner.post(`${path}/counts`, {counts: [buildCount(title, 1)]}).expect(409);
  });
});

describe('reviewing', () => {
  it('values missing, surplus and uncounted copies at cost', async () => {
    const short = await createTitle(owner, {onHand: 5, costMinor: 600});
    const over = await createTitle(owner, {onHand: 1, costMinor: 250});
    await createTitle(owner, {onHand: 3, costMinor: 100});
    const path = await startStocktake();
    await addCount(path, short, 3);
    await addCount(path, over, 2);

    await owner.get(`${path}/review`).expect({
      titleCounts: {difference: 2, uncounted: 1, match: 0, elsewhere: 0},
      missingValue: 1200,
      surplusValue: 250,
      uncountedValue: 300,
    });
  });

  it('pages through titles, largest value first', async () => {
    await createTitle(owner, {onHand: 1, costMinor: 100});
    await createTitle(owner, {onHand: 1, costMinor: 900});
    const url = `${await startStocktake()}/review/lines?group=uncounted&limit=1`;

    const firstPage = (await owner.get(url)).body;
    const secondPage = (await owner.get(`${url}&cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{differenceValue: -900}]);
    expect(secondPage).toMatchObject({items: [{differenceValue: -100}], nextCursor: null});
  });
});

describe('posting', () => {
  it('writes one movement per difference, once', async () => {
    const [title, path] = [await createTitle(owner, {onHand: 5}), await startStocktake()];
    await addCount(path, title, 3);

    await Promise.all([postStocktake(path), postStocktake(path)]);

    const movements = await owner.get(`/titles/${title.id}/movements`);
    expect(movements.body.items).toMatchObject([{reason: 'stocktake', qty: -2}, {reason: 'opening'}]);
  });

  it('is refused to a bookseller', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await bookseller.post(`${await startStocktake()}/posting`, {}).expect(403);
  });

  it.each([
    {zeroesUncounted: false, expectedOnHand: 4},
    {zeroesUncounted: true, expectedOnHand: 0},
  ])(
    'leaves an uncounted title at $expectedOnHand when zeroesUncounted is $zeroesUncounted',
    async ({zeroesUncounted, expectedOnHand}) => {
      const title = await createTitle(owner, {onHand: 4});

      await postStocktake(await startStocktake(), {zeroesUncounted});

      expect(await getOnHand(title)).toBe(expectedOnHand);
    },
  );

  it('does not zero stock that arrived during the stocktake', async () => {
    const path = await startStocktake();
    const title = await createTitle(owner, {onHand: 4});

    await postStocktake(path, {zeroesUncounted: true});

    expect(await getOnHand(title)).toBe(4);
  });

  it('leaves a scanned title of another location unchanged', async () => {
    const title = await createTitle(owner, {onHand: 6, location: 'Crime'});
    const path = await startStocktake('Poetry');
    await addCount(path, title, 1);

    await postStocktake(path, {zeroesUncounted: true});

    expect(await getOnHand(title)).toBe(6);
    expect(await listGroup(path, 'elsewhere')).toMatchObject([{countedQty: 1, differenceQty: 0}]);
  });

  it('corrects a title once when two open stocktakes count it', async () => {
    const title = await createTitle(owner, {onHand: 5, location: 'Poetry'});
    const paths = [await startStocktake('Poetry'), await startStocktake()];
    for (const path of paths) await addCount(path, title, 3);

    for (const path of paths) await postStocktake(path);

    expect(await getOnHand(title)).toBe(3);
  });
});

describe('trading during a stocktake', () => {
  let title;
  let path;
  beforeEach(async () => {
    title = await createTitle(owner, {onHand: 5});
    path = await startStocktake();
  });

  it('does not treat a sale after the count as a difference', async () => {
    await addCount(path, title, 5);
    await createCashSale(owner, [buildLine(title)]);

    await postStocktake(path);

    expect(await listGroup(path, 'match')).toMatchObject([{countedQty: 5, expectedQty: 5}]);
    expect(await getOnHand(title)).toBe(4);
  });

  it('dates a count that was sent late by its age', async () => {
    await addCount(path, title, 0, {ageMs: MINUTE_MS});

    // The opening stock of 5 arrived after the count.
    expect(await listGroup(path, 'match')).toMatchObject([{countedQty: 0, expectedQty: 0}]);
  });

  it('allows for a sale made before the count that syncs before posting', async () => {
    await addCount(path, title, 4);

    await createQueuedSale(title, MINUTE_MS);

    expect(await listGroup(path, 'match')).toMatchObject([{countedQty: 4, expectedQty: 4}]);
  });

  it('does not remove a copy twice when a sale made before the count syncs after posting', async () => {
    await addCount(path, title, 4);
    await postStocktake(path);

    await createQueuedSale(title, MINUTE_MS);

    expect(await getOnHand(title)).toBe(4);
    expect(await listGroup(path, 'difference')).toEqual([]);
  });

  it('removes the copy when a sale made after the count syncs after posting', async () => {
    await addCount(path, title, 5);
    await postStocktake(path);

    await createQueuedSale(title, 0);

    expect(await getOnHand(title)).toBe(4);
  });
});
