import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeReaderServices} from '../support/createFakeReaderServices';
import {buildPage, buildStaff, buildTitle} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, openSection, pressButton, pressKeypad, renderSignedInApp, scanCode} from '../support/renderApp';
import {buildRefund, buildSaleDetails, buildSaleReturn, buildSaleSummary} from '../support/returnFactories';
import {setWindowSize} from '../support/setWindowSize';

/** Starts the app with receipt 7: two copies of Middlemarch for 2000. */
function renderWithSale(details = buildSaleDetails(), options = {}) {
  const server = new FakeServer();
  server.setResponse('GET /sales', ({query}) => buildPage(query.get('filter') ? [] : [buildSaleSummary()]));
  server.setResponse('GET /sales/sale-1/details', details);
  server.setResponse('GET /returns', buildPage([]));
  return renderSignedInApp({server, ...options});
}

async function openSale() {
  await openSection('Sales');
  await pressButton(/Receipt 7/);
}

async function startReturnOfOneCopy() {
  await openSale();
  await pressButton('Return items');
  await pressButton('One more Middlemarch');
}

describe('Sales', () => {
  it('opens the sale of a scanned receipt', async () => {
    await renderWithSale();
    await openSection('Sales');

    await scanCode('R-7');

    expect(await screen.findByText('Sold by Ada Owner')).toBeOnTheScreen();
  });

  it("e-mails the receipt to the customer's address", async () => {
    const {server} = await renderWithSale(buildSaleDetails({customerEmail: 'reader@example.com'}));
    server.setResponse('POST /receipt-emails', {});
    await openSale();

    await pressButton('E-mail');
    await pressButton('Send receipt');

    await screen.findByText('Receipt on its way to reader@example.com');
    expect(server.getBodies('POST /receipt-emails')).toMatchObject([{email: 'reader@example.com', isGift: false}]);
  });

  it('lists a sale that is still queued, for reprinting offline', async () => {
    const {server} = await renderWithSale(buildSaleDetails(), {titles: [buildTitle({title: 'Emma'})]});
    server.isReachable = false;
    await pressButton(/^Emma/);
    await pressButton('Pay £10.00');
    await pressKeypad('1000');
    await pressButton('Complete sale');
    await pressButton('New sale');

    await openSection('Sales');
    await pressButton(/Receipt T-/);

    expect(await screen.findByRole('button', {name: 'Print'})).toBeEnabled();
  });
});

describe('New return', () => {
  it('does not restock damaged copies by default', async () => {
    const {server} = await renderWithSale();
    server.setResponse('POST /returns', buildSaleReturn());
    await startReturnOfOneCopy();

    await pressButton('Reason: Unwanted');
    fireEvent(screen.getByLabelText('Reason'), 'valueChange', 'damaged');
    await pressButton('Done');
    await pressButton('Refund £10.00');

    await screen.findByText('Cash to hand back');
    expect(server.getBodies('POST /returns')).toMatchObject([{reason: 'damaged', lines: [{qty: 1, restock: false}]}]);
  });

  it('warns a bookseller that a late return needs a manager', async () => {
    await renderWithSale(buildSaleDetails({saleAgeDays: 31}), {staff: buildStaff({role: 'bookseller'})});

    await startReturnOfOneCopy();

    expect(screen.getByText(/past the 30-day window\. A manager must approve it/)).toBeOnTheScreen();
  });

  it('keeps the approval sheet open when the device rotates', async () => {
    const {server} = await renderWithSale(buildSaleDetails({saleAgeDays: 31}), {
      staff: buildStaff({role: 'bookseller'}),
    });
    server.setResponse('POST /returns', {statusCode: 403, code: 'APPROVAL_REQUIRED', message: ''});
    await startReturnOfOneCopy();
    await pressButton('Refund £10.00');
    await screen.findByText('Manager approval');

    await setWindowSize({width: 1200, height: 800});

    expect(screen.getByText('Manager approval')).toBeOnTheScreen();
  });

  it('does not ask the reader when the server refuses the return', async () => {
    const {reader, readerServices} = await createFakeReaderServices();
    const refundSources = [{paymentId: 'payment-1', tender: 'card', refundableAmount: 2000, isOnline: false}];
    const {server} = await renderWithSale(buildSaleDetails({refundSources}), readerServices);
    const details = {title: 'Middlemarch', returnableQty: 0};
    server.setResponse('POST /returns', {statusCode: 409, code: 'RETURN_QTY_EXCEEDED', message: '', details});
    await startReturnOfOneCopy();

    await pressButton('Refund £10.00');

    expect(await screen.findByText('Middlemarch has already been returned.')).toBeOnTheScreen();
    expect(await reader.listTransactions()).toEqual([]);
  });

  it('pays out a return whose response was lost', async () => {
    const {server} = await renderWithSale();
    server.setResponse('POST /returns', ({body: {clientId}}) => {
      server.setResponse('GET /sales/sale-1/details', buildSaleDetails({returns: [buildSaleReturn({clientId})]}));
      throw new TypeError('Network request failed');
    });
    await startReturnOfOneCopy();

    await pressButton('Refund £10.00');

    expect(await screen.findByText('Cash to hand back')).toBeOnTheScreen();
  });

  it('keeps the note after a failure', async () => {
    const {server} = await renderWithSale();
    server.setResponse('POST /returns', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await startReturnOfOneCopy();
    await fillField('Note (optional)', 'A duplicate present');

    await pressButton('Refund £10.00');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByDisplayValue('A duplicate present')).toBeOnTheScreen();
  });
});

describe('Returns', () => {
  it('pays a failed card refund in cash', async () => {
    const payments = [buildRefund({tender: 'card', status: 'failed'})];
    const saleReturn = buildSaleReturn({refundStatus: 'due', amountDue: 1000, payments});
    const {server} = await renderWithSale();
    server.setResponse('GET /returns', buildPage([saleReturn]));
    server.setResponse('GET /returns/return-1', saleReturn);
    server.setResponse('POST /returns/return-1/refunds', buildSaleReturn());
    await openSection('Returns');
    await pressButton(/Refund due/);

    await pressButton('Refund in cash');
    await pressButton('Give cash');

    expect(server.getBodies('POST /returns/return-1/refunds')).toMatchObject([{refundMethod: 'cash'}]);
  });

  it('disables a new return while offline', async () => {
    const {server} = await renderWithSale();
    server.isReachable = false;

    await openSection('Returns');

    await screen.findByText('Needs a connection');
    expect(screen.getByRole('button', {name: 'New return'})).toBeDisabled();
  });
});
