import {screen} from '@testing-library/react-native';
import {buildPage, buildStaff, buildTitle} from '../support/factories';
import {openSection, pressButton, renderSignedInApp, scanCode} from '../support/renderApp';

const ISBN = '9780306406157';
const STOCKTAKE = {
  id: 'st-1',
  location: 'Poetry',
  status: 'counting',
  createdAt: '2027-01-11T09:00:00Z',
  closedAt: null,
};
const COUNTS_ROUTE = 'POST /stocktakes/st-1/counts';

async function openStocktake({location = 'Poetry', ...options} = {}) {
  const title = buildTitle({title: 'Ariel', isbn: ISBN, location});
  const {server} = await renderSignedInApp({titles: [title], ...options});
  server.setResponse('GET /stocktakes', buildPage([STOCKTAKE]));
  server.setResponse('GET /stocktakes/st-1', STOCKTAKE);
  server.setResponse('GET /stocktakes/st-1/counts', buildPage([]));
  server.setResponse(COUNTS_ROUTE, {totals: [{titleId: title.id, countedQty: 4}]});
  await openSection('Inventory');
  await pressButton('Tools');
  await pressButton(/^Stocktake/);
  await pressButton(/^Poetry/);
  return server;
}

describe('Stocktake', () => {
  it("shows a scanned title's total from all devices", async () => {
    await openStocktake();

    await scanCode(ISBN);

    expect(await screen.findByLabelText('Quantity of Ariel: 4')).toBeOnTheScreen();
  });

  it('explains an unknown barcode and sends nothing', async () => {
    const server = await openStocktake();

    await scanCode('9780141439587');

    expect(await screen.findByText(/isn’t in your inventory/)).toBeOnTheScreen();
    expect(server.getBodies(COUNTS_ROUTE)).toEqual([]);
  });

  it('says when a title belongs to another location', async () => {
    await openStocktake({location: 'Crime'});

    await scanCode(ISBN);

    expect(await screen.findByText(/Belongs in Crime/)).toBeOnTheScreen();
  });

  it('tells a bookseller that a manager posts it', async () => {
    const server = await openStocktake({staff: buildStaff({role: 'bookseller'})});
    const titleCounts = {difference: 0, uncounted: 0, match: 0, elsewhere: 0};
    server.setResponse('GET /stocktakes/st-1/review', {
      titleCounts,
      missingValue: 0,
      surplusValue: 0,
      uncountedValue: 0,
    });

    await pressButton('Review');

    expect(await screen.findByText('A manager posts the stocktake')).toBeOnTheScreen();
  });
});
