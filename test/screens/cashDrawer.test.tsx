import {screen, waitFor} from '@testing-library/react-native';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {buildPayment, buildTitle} from '../support/factories';
import {addSaleRoutes} from '../support/fakeSaleRoutes';
import {pressButton, pressKeypad, renderSignedInApp} from '../support/renderApp';

const PRINTER = {address: {kind: 'tcp', host: 'printer.invalid', port: 9100}, paperWidthMm: 80, hasCashDrawer: true};

/** The printer prints no receipts, so each of `printJobs` opens the drawer. */
async function openPaymentWithDrawer() {
  const storage = createMemoryStorage();
  await storage.setItem('persist:devices', JSON.stringify({printer: JSON.stringify(PRINTER)}));
  const {server, services} = await renderSignedInApp({storage, titles: [buildTitle({priceMinor: 1800})]});
  const sale = addSaleRoutes(server);
  await pressButton(/^Middlemarch/);
  await pressButton('Pay £18.00');
  return {server, sale, printJobs: services.printJobs};
}

async function pay500InCash() {
  await pressButton('Split');
  await pressKeypad('500');
  await pressButton('Pay £5.00: Cash');
  await pressButton('Take the cash');
}

describe('The cash drawer', () => {
  it('opens when an unconfirmed cash payment is confirmed', async () => {
    const {server, sale, printJobs} = await openPaymentWithDrawer();
    server.setResponse('POST /sales/sale-1/payments', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await pay500InCash();
    await screen.findByText('The last payment isn’t confirmed');
    server.setResponse('POST /sales/sale-1/payments', sale);

    await pressButton('Check again');

    await waitFor(() => expect(printJobs).toHaveLength(1));
  });

  it('stays closed when no cash is taken because the sale has changed', async () => {
    const {sale, printJobs} = await openPaymentWithDrawer();
    await pay500InCash();
    await screen.findByText(/^£5.00 of £18.00 paid/);
    sale.payments.push(buildPayment({id: 'other-till-payment', tender: 'voucher', amount: 100}));

    await pay500InCash();

    await screen.findByText(/^This sale has changed/);
    expect(printJobs).toHaveLength(1);
  });
});
