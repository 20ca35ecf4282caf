import {screen} from '@testing-library/react-native';
import {parseTimeOfDay} from '../../src/screens/website/websiteForm';
import {buildPage, buildStaff, buildTitle} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, openSection, pressButton, pressElement, renderSignedInApp} from '../support/renderApp';

const TIME = '2026-01-01T00:00:00.000Z';
const NO_COUNTS = {all: 0, open: 0, new: 0, paid: 0, picking: 0, ready: 0, completed: 0, cancelled: 0, attention: 0};
const RESERVED_TITLE = buildTitle({title: 'Middlemarch', priceMinor: 1200, onHand: 1, reserved: 1});
const FAILED_REFUND = {id: 'refund-1', amount: 1000, status: 'failed', errorMessage: null, createdAt: TIME};

/** Returns an order that satisfies both the WebOrder and the WebOrderSummary schema. */
function buildOrder(fields = {}) {
  return {
    id: 'order-1',
    shopId: 'shop-1',
    number: 7,
    shopperName: 'Ada Reader',
    shopperEmail: 'ada@example.com',
    shopperPhone: '',
    fulfilment: 'collect',
    paymentMethod: 'online',
    status: 'paid',
    cancelReason: null,
    cancelNote: '',
    total: 1000,
    shippingFee: 0,
    itemCount: 1,
    needsAttention: false,
    note: '',
    address: null,
    paymentRef: 'pay_1',
    paymentWarning: null,
    tracking: null,
    saleId: null,
    collectBy: null,
    createdAt: TIME,
    updatedAt: TIME,
    titles: ['Middlemarch'],
    lines: [
      {...RESERVED_TITLE, webOrderId: 'order-1', titleId: RESERVED_TITLE.id, qty: 1, unitPrice: 1000, taxRatePct: 20},
    ],
    refunds: [],
    ...fields,
  };
}

function createServer(orders, counts = {}) {
  const server = new FakeServer();
  server.setResponse('GET /web-orders', buildPage(orders));
  server.setResponse('GET /web-orders/counts', {...NO_COUNTS, all: orders.length, ...counts});
  for (const order of orders) server.setResponse(`GET /web-orders/${order.id}`, order);
  return server;
}

async function openOrder(fields, options = {}) {
  const {server} = await renderSignedInApp({
    server: createServer([buildOrder(fields)]),
    titles: [RESERVED_TITLE],
    ...options,
  });
  await openSection('Online');
  await pressButton(/^Ada Reader/);
  await screen.findByText(/^Order 7/);
  return server;
}

describe('Web orders', () => {
  it('marks a line whose title has fewer copies on hand than reserved', async () => {
    const [line] = buildOrder().lines;

    await openOrder({status: 'ready', lines: [{...line, onHand: 1, reserved: 2}]});

    expect(screen.getByText('Copy missing')).toBeOnTheScreen();
  });

  it('says when there are no orders', async () => {
    await renderSignedInApp({server: createServer([])});

    await openSection('Online');

    expect(await screen.findByText('No online orders yet')).toBeOnTheScreen();
  });

  it('counts paid and picking orders in the menu', async () => {
    await renderSignedInApp({server: createServer([], {paid: 2, picking: 1, ready: 5})});

    await pressButton('Menu');

    expect(await screen.findByLabelText('3 web orders waiting')).toBeOnTheScreen();
  });

  it('sends the tracking text of a shipped order', async () => {
    const server = await openOrder({status: 'ready', fulfilment: 'ship'});
    await pressButton('Mark shipped');

    await fillField('Tracking (optional)', 'QM 4471');
    await pressButton('Mark shipped');

    expect(server.getBodies('POST /web-orders/order-1/shipped')).toEqual([{tracking: 'QM 4471'}]);
  });

  it('asks before it discards a typed cancellation message', async () => {
    await openOrder({status: 'paid'});
    await pressButton('Cancel order');
    await fillField('Message to the shopper (optional)', 'The copy is damaged.');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('puts a reservation in the basket at its own price without a stock warning', async () => {
    await openOrder({status: 'ready', paymentMethod: 'till', paymentRef: null});

    await pressButton('Take payment');

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
    expect(screen.queryByText('Not enough in stock')).toBeNull();
  });

  it('disables the next step when the server stops answering', async () => {
    const server = await openOrder({status: 'paid'});
    server.isReachable = false;

    await pressButton('Mark picked');

    expect(await screen.findByRole('button', {name: 'Mark picked', disabled: true})).toBeOnTheScreen();
  });

  it('lets a manager retry a failed refund', async () => {
    const server = await openOrder({status: 'cancelled', refunds: [FAILED_REFUND]});

    await pressButton('Retry refund');

    expect(server.getBodies('POST /web-orders/order-1/refunds/refund-1/retry')).toHaveLength(1);
  });

  it('offers a bookseller no refund retry', async () => {
    await openOrder({status: 'cancelled', refunds: [FAILED_REFUND]}, {staff: buildStaff({role: 'bookseller'})});

    expect(screen.queryByRole('button', {name: 'Retry refund'})).toBeNull();
  });
});

describe('Website settings', () => {
  const SETTINGS = {
    webPublished: true,
    headline: '',
    webBlurb: '',
    contactEmail: '',
    openingHours: [],
    collectionEnabled: true,
    deliveryEnabled: false,
    shippingFee: 0,
    collectionDays: 7,
    terms: '',
    privacy: '',
    publicUrl: 'https://example.com/shops/test-books',
    onlinePaymentAvailable: true,
  };

  async function openSettings() {
    const app = await renderSignedInApp({server: createServer([])});
    app.server.setResponse('GET /website', SETTINGS);
    await openSection('Online');
    await pressButton('Website');
    return app;
  }

  it('shares the public address', async () => {
    const {services} = await openSettings();

    await pressButton('Share');

    expect(services.files.shareLink).toHaveBeenCalledWith('https://example.com/shops/test-books');
  });

  it('saves the hours of open days only', async () => {
    const {server} = await openSettings();

    await pressElement(await screen.findByRole('switch', {name: 'Saturday'}));
    await fillField('Saturday opens', '10');
    await pressButton('Save');

    expect(server.getBodies('PATCH /website')[0].openingHours).toEqual([{weekday: 6, opens: '10:00', closes: '17:30'}]);
  });

  it.each([
    ['9', '09:00'],
    ['17', '17:00'],
    ['930', '09:30'],
    ['1730', '17:30'],
    ['17.30', '17:30'],
    ['24', null],
    ['9:60', null],
    ['9:3', null],
    ['', null],
  ])('parses the time "%s" as %s', (text, expected) => {
    expect(parseTimeOfDay(text)).toBe(expected);
  });
});

describe('Putting titles on the web', () => {
  async function openPicker() {
    const {server} = await renderSignedInApp();
    server.setResponse('GET /titles', buildPage([RESERVED_TITLE, buildTitle({title: 'Emma'})]));
    await openSection('Inventory');
    await pressButton('Tools');
    await pressButton(/^Choose titles for the website/);
    await screen.findByText('Emma');
    return server;
  }

  it('sends the selected titles', async () => {
    const server = await openPicker();

    await pressButton(/^Middlemarch/);
    await pressButton('Put on web');
    await pressButton('Put on web');

    expect(server.getBodies('POST /website/titles')).toEqual([{onWeb: true, titleIds: [RESERVED_TITLE.id]}]);
  });

  it('sends the search and filter when no title is selected', async () => {
    const server = await openPicker();

    await pressButton('Take off web');
    await pressButton('Take off web');

    expect(server.getBodies('POST /website/titles')).toEqual([{onWeb: false, matching: {q: '', filter: 'all'}}]);
  });
});
