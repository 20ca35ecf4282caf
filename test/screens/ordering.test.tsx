import {screen} from '@testing-library/react-native';
import {buildPage, buildTitle} from '../support/factories';
import {buildDemand, buildReadySpecialOrder, buildSentOrder, buildSupplier} from '../support/orderingFactories';
import {fillField, openSection, pressButton, renderSignedInApp} from '../support/renderApp';

const title = buildTitle({onHand: 2, reorderLevel: 2});

async function renderOrdering(order = buildSentOrder(title)) {
  const {server} = await renderSignedInApp({titles: [title]});
  server.setResponse('GET /suppliers', buildPage([buildSupplier()]));
  server.setResponse('GET /purchase-orders', buildPage([order]));
  server.setResponse(`GET /purchase-orders/${order.id}`, order);
  await openSection('Ordering');
  return server;
}

describe('Ordering', () => {
  it('marks a sent order as overdue after its due date', async () => {
    await renderOrdering(buildSentOrder(title, {dueDate: '2026-01-07'}));

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('lists a suggested title as "10 on order", proposing 0', async () => {
    const demand = buildDemand(title, {onOrderQty: 10, suggestedQty: 0});
    const server = await renderOrdering();
    server.setResponse('GET /order-suggestions', {items: [demand], remainingCount: 0});
    await pressButton('New order');

    await pressButton('Auto-suggest');

    expect(await screen.findByText('10 on order')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of Middlemarch: 0')).toBeOnTheScreen();
  });

  it('shows that a customer is waiting for a title of a reopened draft', async () => {
    const server = await renderOrdering(buildSentOrder(title, {status: 'draft'}));
    const items = [buildDemand(title, {specialOrderQty: 1})];
    server.setResponse('POST /order-suggestions/lookup', {items, remainingCount: 0});
    await pressButton(/Order 1/);

    await pressButton('Edit');

    expect(await screen.findByText('1 for a customer')).toBeOnTheScreen();
  });

  it.each([
    {action: 'close', label: 'Close short', confirmLabel: 'Close order', expectedMessage: 'Order 1 closed'},
    {action: 'cancel', label: 'Cancel order', confirmLabel: 'Cancel order', expectedMessage: 'Order 1 cancelled'},
  ])('confirms $label of a part-received order', async ({action, label, confirmLabel, expectedMessage}) => {
    const order = buildSentOrder(title, {status: 'partReceived'});
    const server = await renderOrdering(order);
    server.setResponse(`POST /purchase-orders/${order.id}/${action}`, order);
    await pressButton(/Order 1/);

    await pressButton(label);
    await pressButton(confirmLabel);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('special orders on the Till', () => {
  it('adds a ready order to the basket without a stock warning', async () => {
    const reservedTitle = buildTitle({onHand: 1, reserved: 1, priceMinor: 1000});
    const {server} = await renderSignedInApp({titles: [reservedTitle]});
    server.setResponse('GET /special-orders', buildPage([buildReadySpecialOrder(reservedTitle)]));
    await pressButton('Special orders');

    await pressButton(/Ida Marsh/);

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
    expect(screen.queryByText('Not enough in stock')).toBeNull();
  });

  it('requires an e-mail address or a phone number', async () => {
    await renderSignedInApp({titles: [title]});
    await pressButton('Special orders');
    await pressButton('Order for a customer');
    await fillField('Name', 'Ida Marsh');

    await pressButton('Save special order');

    expect(await screen.findByText('Enter an e-mail address or a phone number.')).toBeOnTheScreen();
  });
});
