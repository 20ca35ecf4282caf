import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {buildPage, buildStaff, buildTitle} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, pressButton, renderApp, renderSignedInApp, scanCode} from '../support/renderApp';

const ISBN = '9780306406157';
const REFUSAL = {statusCode: 404, code: 'NOT_FOUND', message: ''};

function buildQueuedSale(fields = {}) {
  const clientId = crypto.randomUUID();
  const lines = [{title: 'Emma', qty: 1, taxRatePct: 0, lineTotal: 799}];
  return {
    body: {clientId, lines: [], payments: [{tender: 'cash', amount: 799}]},
    receiptSale: {clientId, receiptNo: null, createdAt: '2026-01-01T10:00:00.000Z', lines, payments: []},
    ...fields,
  };
}

async function renderWithQueue(entries, overrides = {}) {
  const storage = createMemoryStorage();
  await storage.setItem('saleQueue/shop-1', JSON.stringify({version: 1, entries}));
  const server = new FakeServer();
  server.setResponse('POST /sales', {statusCode: 429, code: 'RATE_LIMITED', message: ''});
  return renderSignedInApp({storage, server, ...overrides});
}

async function removeRefusedSale(reason) {
  await pressButton(/1 sale couldn’t be sent/);
  await pressButton('Remove');
  await fillField('Reason', reason);
  await pressButton('Remove sale');
}

describe('The sale queue on screen', () => {
  it('warns from 180 waiting sales', async () => {
    await renderWithQueue(Array.from({length: 180}, () => buildQueuedSale()));

    expect(screen.getByText('Room for only 20 more sales. Reconnect soon.')).toBeOnTheScreen();
  });

  it('leads from the Till to a refused sale and retries it', async () => {
    const {server} = await renderWithQueue([buildQueuedSale({refusal: REFUSAL})]);

    await pressButton(/1 sale couldn’t be sent/);
    await pressButton('Retry');

    await waitFor(() => expect(server.getBodies('POST /sales')).not.toEqual([]));
  });

  it('records a refused sale on the server when it is removed', async () => {
    const entry = buildQueuedSale({refusal: REFUSAL});
    const {server} = await renderWithQueue([entry]);
    server.setResponse('POST /removed-sales', {});

    await removeRefusedSale('Rung up again');

    expect(await screen.findByText('Every sale has been sent')).toBeOnTheScreen();
    expect(server.getBodies('POST /removed-sales')).toMatchObject([
      {clientId: entry.body.clientId, queueEntryJson: JSON.stringify(entry), amount: 799, reason: 'Rung up again'},
    ]);
  });

  it('keeps a refused sale whose removal the server has not stored', async () => {
    const entry = buildQueuedSale({refusal: REFUSAL});
    const {server, services} = await renderWithQueue([entry]);
    server.setResponse('POST /removed-sales', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});

    await removeRefusedSale('Rung up again');

    await screen.findByText(/went wrong/);
    expect(await services.storage.getItem('saleQueue/shop-1')).toContain(entry.body.clientId);
  });

  it('does not offer a bookseller the removal of a refused sale', async () => {
    await renderWithQueue([buildQueuedSale({refusal: REFUSAL})], {staff: buildStaff({role: 'bookseller'})});

    await pressButton(/1 sale couldn’t be sent/);

    await screen.findByRole('button', {name: 'Retry'});
    expect(screen.queryByRole('button', {name: 'Remove'})).toBeNull();
  });

  it('shows unsent sales after signing out', async () => {
    await renderWithQueue([buildQueuedSale(), buildQueuedSale()]);

    await pressButton('Signed in as Ada Owner');
    await pressButton('Sign out');
    await pressButton('Sign out now');

    expect(await screen.findByText(/2 sales are waiting on this device. Sign in to Test Books/)).toBeOnTheScreen();
  });
});

describe('Starting without a connection', () => {
  it('scans a title from the stored catalogue', async () => {
    const {server, services} = await renderSignedInApp({titles: [buildTitle({isbn: ISBN, priceMinor: 1000})]});
    screen.unmount();
    server.isReachable = false;
    renderApp(services);
    await screen.findByText('Offline: cash only');

    await scanCode(ISBN);

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
  });
});

describe('Parking', () => {
  it('parks and resumes on the device while offline', async () => {
    const {server} = await renderSignedInApp({titles: [buildTitle({priceMinor: 1000})]});
    server.isReachable = false;
    await pressButton(/^Middlemarch/);
    await pressButton('Park');
    await fillField('Label (optional)', 'Green coat');
    await pressButton('Park basket');
    expect(screen.getByText('The basket is empty')).toBeOnTheScreen();

    await pressButton('1 parked');
    await pressButton(/^Green coat/);

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: '1 parked'})).toBeNull();
  });

  it("resumes another till's basket at today's price", async () => {
    const title = buildTitle({priceMinor: 1200});
    const line = {id: title.id, titleId: title.id, title: 'Middlemarch', qty: 1, discountPct: 0, taxRatePct: null};
    const basket = {
      id: 'basket-1',
      shopId: 'shop-1',
      label: 'Green coat',
      lines: [{...line, unitPrice: 1000}],
      customer: null,
      reservation: null,
      parkedAt: '2026-01-01T10:00:00.000Z',
    };
    const server = new FakeServer();
    server.setResponse('GET /parked-baskets', buildPage([basket]));
    server.setResponse('POST /parked-baskets/basket-1/resumption', basket);
    await renderSignedInApp({server, titles: [title]});

    await pressButton('1 parked');
    await pressButton(/^Green coat/);

    expect(await screen.findByLabelText('Total £12.00')).toBeOnTheScreen();
  });
});

describe('A hardware scanner', () => {
  it('offers to create an unknown title', async () => {
    await renderSignedInApp({titles: [buildTitle()]});

    await scanCode(ISBN);

    expect(await screen.findByRole('button', {name: 'Create title'})).toBeOnTheScreen();
  });

  it('adds a book scanned after text in the search field', async () => {
    await renderSignedInApp({titles: [buildTitle({isbn: ISBN, priceMinor: 1000})]});

    fireEvent(screen.getByLabelText('Title, author or ISBN'), 'submitEditing', {nativeEvent: {text: `1984${ISBN}`}});

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
  });
});
