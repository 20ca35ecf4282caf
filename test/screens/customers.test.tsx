import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeReaderServices} from '../support/createFakeReaderServices';
import {deferResponse} from '../support/deferResponse';
import {buildCustomer, buildPage, buildPayment, buildStaff, buildTitle} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, openSection, pressButton, renderSignedInApp} from '../support/renderApp';

function buildAccountPayment({clientId, tender, amount, tillId}) {
  const status = tender === 'card' ? 'pending' : 'succeeded';
  return buildPayment({id: clientId, clientId, customerId: 'customer-1', tender, amount, status, tillId});
}

const PAYMENTS_ROUTE = 'POST /customers/customer-1/payments';
const PAYOUTS_ROUTE = 'POST /customers/customer-1/payouts';

function createServer(customers) {
  const server = new FakeServer();
  server.setResponse('GET /customers', buildPage(customers));
  server.setResponse('GET /customers/customer-1', customers[0] ?? {});
  server.setResponse('GET /customers/customer-1/entries', buildPage([]));
  server.setResponse(PAYMENTS_ROUTE, ({body}) => {
    const payment = buildAccountPayment(body);
    server.setResponse(`POST /payments/${payment.id}/settlement`, ({body: {status, message}}) => ({
      ...payment,
      status,
      message,
    }));
    return payment;
  });
  return server;
}

async function openCustomer(options = {}) {
  const {server} = await renderSignedInApp({server: createServer([buildCustomer()]), ...options});
  await openSection('Customers');
  await pressButton(/^Abbey School/);
  return server;
}

describe('Customers', () => {
  it('invites the first account customer', async () => {
    await renderSignedInApp({server: createServer([])});

    await openSection('Customers');

    expect(await screen.findByText('Add an account customer')).toBeOnTheScreen();
  });

  it('does not let a bookseller edit the credit limit', async () => {
    await openCustomer({staff: buildStaff({role: 'bookseller'})});

    await pressButton('Edit');

    expect(await screen.findByLabelText('Credit limit (GBP)')).toHaveProp('readOnly', true);
  });

  it('pays out the whole credit in cash by default', async () => {
    const server = createServer([buildCustomer({balanceMinor: -1250})]);
    server.setResponse(PAYOUTS_ROUTE, ({body}) => buildAccountPayment({...body, amount: -body.amount}));
    await openCustomer({server});

    await pressButton('Pay out credit');
    await pressButton('Pay out cash');

    expect(await screen.findByText('£12.50 paid out')).toBeOnTheScreen();
    expect(server.getBodies(PAYOUTS_ROUTE)).toMatchObject([{tender: 'cash', amount: 1250}]);
  });

  it('does not offer a bookseller the payout of credit', async () => {
    const server = createServer([buildCustomer({balanceMinor: -1250})]);

    await openCustomer({server, staff: buildStaff({role: 'bookseller'})});

    await screen.findByRole('button', {name: 'Record payment'});
    expect(screen.queryByRole('button', {name: 'Pay out credit'})).toBeNull();
  });

  it('sends only the edited fields', async () => {
    const server = await openCustomer();
    await pressButton('Edit');

    await fillField('Phone', '01632 960 221');
    await pressButton('Save customer');

    expect(server.getBodies('PATCH /customers/customer-1')).toEqual([{phone: '01632 960 221'}]);
  });

  it('says when a payment leaves the account in credit', async () => {
    await openCustomer();
    await pressButton('Record payment');

    await fillField('Amount (GBP)', '50');

    expect(await screen.findByText('Leaves £5.00 in credit.')).toBeOnTheScreen();
  });

  it('retries a payment with the same clientId after a server error', async () => {
    const server = await openCustomer();
    server.setResponse(PAYMENTS_ROUTE, {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await pressButton('Record payment');

    await pressButton('Record cash');
    await pressButton('Record cash');

    const [first, second] = server.getBodies(PAYMENTS_ROUTE);
    expect(second.clientId).toBe(first.clientId);
  });

  it('does not charge a card when the sheet was closed before the server answered', async () => {
    const {reader, readerServices} = await createFakeReaderServices();
    const server = await openCustomer(readerServices);
    const sendPayment = deferResponse(server, PAYMENTS_ROUTE);
    await pressButton('Record payment');
    await pressButton('Card');
    fireEvent.press(screen.getByRole('button', {name: 'Charge card'}));
    await waitFor(() => expect(server.getBodies(PAYMENTS_ROUTE)).toHaveLength(1));
    await pressButton('Close');

    await sendPayment(buildAccountPayment(server.getBodies(PAYMENTS_ROUTE)[0]));

    expect(await screen.findByText('The card payment of £45.00 didn’t go through.')).toBeOnTheScreen();
    expect(await reader.listTransactions()).toEqual([]);
  });

  it('does not list the previous rows as the result of a filter that failed', async () => {
    const {server} = await renderSignedInApp({server: createServer([buildCustomer()])});
    await openSection('Customers');
    await screen.findByText('Abbey School');
    server.isReachable = false;

    await pressButton('Over limit');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('charges once when a declined card is retried', async () => {
    const {reader, readerServices} = await createFakeReaderServices();
    reader.queueOutcome('decline', 0);
    reader.queueOutcome('approve', 0);
    await openCustomer(readerServices);
    await pressButton('Record payment');
    await pressButton('Card');

    await pressButton('Charge card');
    await screen.findByText('Not enough funds on the card.');
    await pressButton('Charge card');

    expect(await screen.findByText('Payment of £45.00 recorded')).toBeOnTheScreen();
    expect(await reader.listTransactions()).toMatchObject([{amount: 4500}]);
  });
});

describe("The basket's customer", () => {
  async function attachDiscountedCustomer() {
    await renderSignedInApp({
      server: createServer([buildCustomer({discountPct: 10})]),
      titles: [buildTitle({title: 'Middlemarch', priceMinor: 1000}), buildTitle({title: 'Emma', priceMinor: 2000})],
    });
    await pressButton(/^Middlemarch/);
    await pressButton('Attach customer');
    await pressButton(/^Abbey School/);
  }

  it('applies the standing discount to earlier and later lines', async () => {
    await attachDiscountedCustomer();

    await pressButton(/^Emma/);

    expect(await screen.findByLabelText('Total £27.00')).toBeOnTheScreen();
  });

  it('removes the standing discount with the customer', async () => {
    await attachDiscountedCustomer();

    await pressButton('Remove customer');

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
  });
});
