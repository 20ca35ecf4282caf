import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildPage, buildTitle} from '../support/factories';
import {buildDemand, buildSentOrder, buildSupplier} from '../support/orderingFactories';
import {fillField, openSection, pressButton, renderApp, renderSignedInApp, scanCode} from '../support/renderApp';

const ISBN = '9780306406157';
const DELIVERY_ROUTE = 'POST /purchase-orders/order-1/deliveries';
const LOOKUP_ROUTE = 'POST /order-suggestions/lookup';
const UNAVAILABLE_ERROR = {statusCode: 503, code: 'DATABASE_UNAVAILABLE', message: ''};

const title = buildTitle({isbn: ISBN});
const order = buildSentOrder(title);

let server;
let services;
beforeEach(async () => {
  ({server, services} = await renderSignedInApp({titles: [title]}));
  server.setResponse('GET /suppliers', buildPage([buildSupplier()]));
  server.setResponse('GET /purchase-orders', buildPage([order]));
  server.setResponse('GET /purchase-orders/order-1', order);
  await openSection('Ordering');
});

async function restartInOrdering() {
  await waitFor(async () => expect(await services.storage.getItem('persist:deliveryCounts')).toContain(title.id));
  screen.unmount();
  renderApp(services);
  await openSection('Ordering');
}

describe('receiving an order for 1 copy', () => {
  beforeEach(async () => {
    await pressButton(/Order 1/);
    await pressButton('Receive');
    await screen.findByText('1 due');
  });

  it('sends an excess delivery again after a confirmation, with the same clientId', async () => {
    server.setResponse(DELIVERY_ROUTE, ({body}) =>
      body.isExcessConfirmed
        ? {qty: 2, purchaseOrder: order, allocations: []}
        : {statusCode: 409, code: 'DELIVERY_EXCEEDS_ORDER', message: ''},
    );
    await scanCode(ISBN);
    await scanCode(ISBN);
    await pressButton('Book in');

    await pressButton('Book in all');

    const [firstBody, secondBody] = server.getBodies(DELIVERY_ROUTE);
    expect(await screen.findByText('2 copies booked in')).toBeOnTheScreen();
    expect(secondBody).toMatchObject({clientId: firstBody.clientId, lines: [{qty: 2}]});
  });

  it('keeps the scanned quantity when booking in fails', async () => {
    server.setResponse(DELIVERY_ROUTE, UNAVAILABLE_ERROR);
    await scanCode(ISBN);

    await pressButton('Book in');

    expect(await screen.findByText(/The server isn’t ready/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of Middlemarch: 1')).toBeOnTheScreen();
  });

  it('offers to create a scanned title without opening stock', async () => {
    await scanCode('9780141439549');

    await pressButton('Create title');

    expect(await screen.findByLabelText('Copies in stock')).toHaveDisplayValue('');
  });

  it('counts an unknown scanned code once its title has been created', async () => {
    const newTitle = buildTitle({title: 'Emma', isbn: '9780141439549'});
    await scanCode(newTitle.isbn);
    await pressButton('Create title');
    await fillField('Title', 'Emma');
    await fillField(/^Price/, '8.99');
    server.setResponse('POST /titles', newTitle);
    server.setResponse('GET /catalogue/changes', {items: [newTitle], cursor: 'next', remainingCount: 0});
    server.setResponse(LOOKUP_ROUTE, {items: [buildDemand(newTitle)], remainingCount: 0});

    // Outside `act`, so that the form renders its submitting state before it navigates back.
    fireEvent.press(screen.getByRole('button', {name: 'Save title'}));

    expect(await screen.findByLabelText('Quantity of Emma: 1')).toBeOnTheScreen();
  });

  it('restores the count after a restart', async () => {
    await fillField(/^Delivery note number/, 'DN-7');
    await scanCode(ISBN);
    await restartInOrdering();

    await pressButton(/Order 1/);
    await pressButton('Carry on receiving');

    expect(await screen.findByLabelText('Quantity of Middlemarch: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Delivery note number/)).toHaveDisplayValue('DN-7');
  });

  it('repeats the clientId of a failed request after a restart', async () => {
    server.setResponse(DELIVERY_ROUTE, UNAVAILABLE_ERROR);
    await scanCode(ISBN);
    await pressButton('Book in');
    await restartInOrdering();
    await pressButton(/Order 1/);
    await pressButton('Carry on receiving');

    await pressButton('Book in');

    await waitFor(() => expect(server.getBodies(DELIVERY_ROUTE)).toHaveLength(2));
    const [firstBody, secondBody] = server.getBodies(DELIVERY_ROUTE);
    expect(secondBody).toEqual(firstBody);
  });

  it('ignores a stored count that the server has recorded as a delivery', async () => {
    server.setResponse(DELIVERY_ROUTE, UNAVAILABLE_ERROR);
    await scanCode(ISBN);
    await pressButton('Book in');
    const [{clientId}] = server.getBodies(DELIVERY_ROUTE);
    const delivery = {id: clientId, reference: '', qty: 1, staff: {name: 'Ada'}, at: order.sentAt};
    server.setResponse('GET /purchase-orders/order-1', {...order, deliveries: [delivery]});
    await restartInOrdering();

    await pressButton(/Order 1/);
    await pressButton('Receive');

    expect(await screen.findByLabelText('Quantity of Middlemarch: 0')).toBeOnTheScreen();
  });

  it('removes the stored count once it is booked in', async () => {
    server.setResponse(DELIVERY_ROUTE, {qty: 1, purchaseOrder: order, allocations: []});
    await scanCode(ISBN);

    await pressButton('Book in');
    await pressButton('Done');

    expect(await screen.findByRole('button', {name: 'Receive'})).toBeOnTheScreen();
  });

  it('clears the count on "Start again"', async () => {
    await scanCode(ISBN);

    await pressButton('Start again');
    await pressButton('Clear count');

    expect(await screen.findByLabelText('Quantity of Middlemarch: 0')).toBeOnTheScreen();
  });
});

describe('a delivery without an order', () => {
  it('restores the count after a restart', async () => {
    server.setResponse(LOOKUP_ROUTE, {items: [buildDemand(title)], remainingCount: 0});
    await pressButton('Book in');
    await scanCode(ISBN);
    await restartInOrdering();

    await pressButton('Book in');

    expect(await screen.findByLabelText('Quantity of Middlemarch: 1')).toBeOnTheScreen();
  });
});
