import {buildLine, createCashSale, createTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

async function listTitleNames(query) {
  const response = await owner.get(`/titles?${new URLSearchParams(query).toString()}`).expect(200);
  return response.body.items.map(title => title.title);
}

describe('search', () => {
  it.each(['BRONTE', 'eyre jane', 'char ey', 'jane-eyre!', 'chralotte', '9780306'])(
    'finds Jane Eyre for "%s"',
    async q => {
      await createTitle(owner, {title: 'Jane Eyre', author: 'Charlotte Brontë', isbn: '9780306406157'});
      await createTitle(owner, {title: 'Middlemarch'});

      expect(await listTitleNames({q})).toEqual(['Jane Eyre']);
    },
  );

  it.each(['978030640615751299', '978-0-306-40615-7', '0306406152'])('finds ISBN 9780306406157 for %s', async q => {
    await createTitle(owner, {title: 'Emma', isbn: '9780306406157'});

    expect(await listTitleNames({q})).toEqual(['Emma']);
  });

  it.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
  ])('finds barcode %s scanned as %s', async (barcode, q) => {
    await createTitle(owner, {title: 'Mug', barcode});

    expect(await listTitleNames({q})).toEqual(['Mug']);
  });

  it('ranks the exact title first, then titles in stock', async () => {
    await createTitle(owner, {title: 'Dune Messiah', onHand: 0});
    await createTitle(owner, {title: 'Heretics of Dune', onHand: 1});
    await createTitle(owner, {title: 'Dune', onHand: 0});

    expect(await listTitleNames({q: 'dune'})).toEqual(['Dune', 'Heretics of Dune', 'Dune Messiah']);
  });

  it('treats query operators as text', async () => {
    await createTitle(owner, {title: 'Emma'});

    expect(await listTitleNames({q: "' | !:* & (%"})).toEqual([]);
  });
});

describe('list', () => {
  it.each([
    ['lowStock', ['Low']],
    ['outOfStock', ['Oversold']],
    ['flagged', ['Oversold']],
    ['onWeb', ['Web']],
    ['archived', ['Old']],
  ])('filters by %s', async (filter, expected) => {
    await createTitle(owner, {title: 'Low', onHand: 2, reorderLevel: 2});
    await createTitle(owner, {title: 'Web', onHand: 5, onWeb: true});
    await createCashSale(owner, [buildLine(await createTitle(owner, {title: 'Oversold', onHand: 0}))]);
    await owner.patch(`/titles/${(await createTitle(owner, {title: 'Old'})).id}`, {archived: true});

    expect(await listTitleNames({filter})).toEqual(expected);
  });

  it('continues from nextCursor', async () => {
    for (const title of ['Carrie', 'Amo', 'Beloved']) await createTitle(owner, {title});
    const {nextCursor} = (await owner.get('/titles?limit=2')).body;

    expect(await listTitleNames({cursor: nextCursor})).toEqual(['Carrie']);
  });

  it('returns 400 for a malformed cursor', async () => {
    expect((await owner.get('/titles?cursor=abc')).body).toMatchObject({statusCode: 400, code: 'INVALID_CURSOR'});
  });
});
