import {screen, waitFor} from '@testing-library/react-native';
import {createFakeReaderServices} from '../support/createFakeReaderServices';
import {buildCustomer, buildPage, buildTitle} from '../support/factories';
import {addSaleRoutes} from '../support/fakeSaleRoutes';
import {fillField, pressButton, pressKeypad, renderApp, renderSignedInApp} from '../support/renderApp';

async function openPaymentOf1800({hasReader = true} = {}) {
  const title = buildTitle({priceMinor: 1800});
  const {reader, readerServices} = await createFakeReaderServices();
  const {server, services} = await renderSignedInApp({titles: [title], ...(hasReader && readerServices)});
  const sale = addSaleRoutes(server);
  await pressButton(/^Middlemarch/);
  await pressButton('Pay £18.00');
  return {title, reader, server, services, sale};
}

describe('Payment', () => {
  it('completes a sale on a standalone card machine with Card and Approved', async () => {
    const {sale} = await openPaymentOf1800({hasReader: false});

    await pressButton('Card');
    await pressButton('Approved');

    expect(await screen.findByText(/^Receipt 1 ·/)).toBeOnTheScreen();
    expect(sale.payments).toMatchObject([{tender: 'card', amount: 1800, status: 'succeeded'}]);
  });

  it('does not ask the reader when the server has not recorded the payment', async () => {
    const {reader, server} = await openPaymentOf1800();
    server.isReachable = false;

    await pressButton('Card');

    expect(await screen.findByText('Offline: cash only')).toBeOnTheScreen();
    expect(await reader.listTransactions()).toEqual([]);
  });

  it('takes cash for the same sale after a timeout that charged nothing', async () => {
    const {reader, sale} = await openPaymentOf1800();
    reader.queueOutcome('timeout', 0);
    await pressButton('Card');
    await screen.findByText(/didn’t answer in time. Nothing was taken/);

    await pressButton('Cash');
    await pressButton('Complete sale');

    await screen.findByText(/^Receipt 1 ·/);
    expect(sale.payments).toMatchObject([
      {tender: 'card', status: 'failed'},
      {tender: 'cash', amount: 1800},
    ]);
  });

  it('completes the sale without a retry when the reader charged and then timed out', async () => {
    const {reader} = await openPaymentOf1800();
    reader.queueOutcome('chargeThenTimeout', 0);

    await pressButton('Card');

    expect(await screen.findByText(/^Receipt 1 ·/)).toBeOnTheScreen();
    expect(await reader.listTransactions()).toHaveLength(1);
  });

  it('shows the receipt, and reports later, when the server goes away after the charge', async () => {
    const {server, sale} = await openPaymentOf1800({hasReader: false});
    await pressButton('Card');
    await screen.findByText('Take it on the card machine');
    server.isReachable = false;

    await pressButton('Approved');
    await screen.findByText(/^Receipt T-/);
    server.isReachable = true;

    await waitFor(() => expect(sale.status).toBe('paid'));
  });

  it('reprices the basket when the server has a newer price', async () => {
    const {title, server} = await openPaymentOf1800();
    const details = {titleId: title.id, title: 'Middlemarch', priceMinor: 2000};
    server.setResponse('POST /sales', {statusCode: 409, code: 'PRICE_CHANGED', message: '', details});

    await pressButton('Card');

    expect(await screen.findByText('Middlemarch now costs £20.00.')).toBeOnTheScreen();
    expect(screen.getByText('£20.00 by card')).toBeOnTheScreen();
  });

  it('offers no other tender until an unanswered payment is confirmed', async () => {
    const {server} = await openPaymentOf1800();
    server.setResponse('POST /sales/sale-1/payments', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await pressButton('Voucher');
    await fillField('Voucher number', 'BT-1');
    await pressButton('Take £18.00 by voucher');
    await screen.findByText('The last payment isn’t confirmed');

    await pressButton('Check again');

    await waitFor(() => expect(server.getBodies('POST /sales/sale-1/payments')).toHaveLength(2));
    const [first, repeat] = server.getBodies('POST /sales/sale-1/payments');
    expect(repeat).toEqual(first);
    expect(screen.queryByRole('button', {name: 'Cash'})).toBeNull();
  });

  it('sends an unconfirmed part payment again after its sale is set aside', async () => {
    const {server, sale} = await openPaymentOf1800();
    server.setResponse('POST /sales/sale-1/payments', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await pressButton('Split');
    await pressKeypad('500');
    await pressButton('Pay £5.00: Cash');
    await pressButton('Take the cash');
    await pressButton('Set the sale aside');
    server.setResponse('POST /sales/sale-1/payments', sale);

    await pressButton('Set aside');

    await screen.findByText('The basket is empty');
    await waitFor(() => expect(server.getBodies('POST /sales/sale-1/payments')).toHaveLength(2));
    const [first, repeat] = server.getBodies('POST /sales/sale-1/payments');
    expect(repeat).toEqual(first);
  });

  it('names the tender and amount of an unconfirmed payment', async () => {
    const {server} = await openPaymentOf1800();
    server.setResponse('POST /sales/sale-1/payments', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await pressButton('Voucher');
    await fillField('Voucher number', 'BT-1');

    await pressButton('Take £18.00 by voucher');

    expect(await screen.findByText(/^The voucher payment of £18.00 may have gone through/)).toBeOnTheScreen();
  });

  it('reopens a part-paid sale after a restart', async () => {
    const {services} = await openPaymentOf1800();
    await pressButton('Split');
    await pressKeypad('500');
    await pressButton('Card');
    await screen.findByText(/^£5.00 of £18.00 paid/);
    await waitFor(async () => expect(await services.storage.getItem('persist:checkout')).toContain('succeeded'));

    screen.unmount();
    renderApp(services);

    expect(await screen.findByText(/^£5.00 of £18.00 paid/)).toBeOnTheScreen();
  });
});

describe('Receipt', () => {
  it("proposes the attached customer's e-mail address", async () => {
    const customer = buildCustomer({email: 'office@abbey.example'});
    const {server} = await renderSignedInApp({titles: [buildTitle({priceMinor: 1800})]});
    server.setResponse('GET /customers', buildPage([customer]));
    server.setResponse(`GET /customers/${customer.id}`, customer);
    await pressButton(/^Middlemarch/);
    await pressButton('Attach customer');
    await pressButton(/^Abbey School/);
    await pressButton('Pay £18.00');
    await pressButton('Complete sale');

    await pressButton('E-mail');

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('office@abbey.example');
  });
});
