import {queueCardOutcome, setReaderAvailable} from '../support/fakeCardReader';
import {rejectRequests} from './requestStates';
import {captureScreen, test} from './support';

async function startPayment(device, owner, standInOptions = {}) {
  await device.signIn(owner, standInOptions);
  for (const title of ['Middlemarch', 'Tote bag', 'Jane Eyre']) await device.addToBasket(title);
  await device.pressButton(/^Pay /);
}

async function payPartByCard(device) {
  await device.pressButton(/^Pay .*: Card$/);
  await device.getText(/ of .* paid/).waitFor();
}

test('card states', async ({device, demoOwner}) => {
  await startPayment(device, demoOwner);
  await queueCardOutcome(device, 'decline');
  await device.pressButton('Card');
  await device.getText('Not enough funds').waitFor();
  await captureScreen(device, 'payment-declined');
  await queueCardOutcome(device, 'timeout', 60_000);
  await device.pressButton('Try the card again');
  await device.getText('Waiting for the card').waitFor();
  await captureScreen(device, 'payment-card-waiting');
  await device.pressButton('Cancel');
  await queueCardOutcome(device, 'chargeThenTimeout', 1000);
  await device.pressButton('Try the card again');
  await device.getText('Waiting for the card').waitFor();
  await setReaderAvailable(device, false);
  await device.getText('Check the card machine').waitFor();
  await captureScreen(device, 'payment-card-unknown');
});

test('a split over every tender', async ({device, demoOwner}) => {
  await startPayment(device, demoOwner);
  await device.pressButton('Split');
  await device.pressKeypad('1500');
  await captureScreen(device, 'payment-split');
  await payPartByCard(device);
  await device.pressKeypad('3000');
  await captureScreen(device, 'payment-part-paid');
  await device.pressButton('Voucher');
  await device.pressKeypad('500');
  await device.getField('Voucher number').fill('BT-00912');
  await captureScreen(device, 'payment-voucher');
  await device.pressButton(/by voucher$/);
  await device.getButton('Complete sale').waitFor();
  await device.pressButton('Account');
  await device.pressButton(/St Hilda/);
  await device.getField('Their order reference (optional)').fill('PO-2291');
  await captureScreen(device, 'payment-account');
  await device.pressButton(/on account$/);
  await device.getButton('New sale').waitFor();
  await captureScreen(device, 'receipt-split');
});

test('cancelling a part-paid sale, and paying offline', async ({device, demoOwner}) => {
  await startPayment(device, demoOwner);
  await device.pressButton('Split');
  await device.pressButton('Half');
  await payPartByCard(device);
  await device.pressButton('Back to basket');
  await captureScreen(device, 'payment-cancel');
  await setReaderAvailable(device, false);
  await device.pressButton('Cancel the sale');
  await device.getButton('Refund in cash').waitFor();
  await captureScreen(device, 'payment-refund-failed');
  await device.pressButton('Refund in cash');
  await captureScreen(device, 'payment-refunded');
  await device.pressButton('Done');
  await device.page.context().setOffline(true);
  await device.pressButton(/^Pay /);
  await captureScreen(device, 'payment-offline');
});

test('an unconfirmed payment that is set aside', async ({device, demoOwner, server}) => {
  await startPayment(device, demoOwner);
  await rejectRequests(device.page, `${server.url}/sales/*/payments`, 503, 'DATABASE_UNAVAILABLE');
  await device.pressButton('Split');
  await device.pressButton('Half');
  await device.pressButton(/^Pay .*: Cash$/);
  await device.pressButton('Take the cash');
  await device.getButton('Check again').waitFor();
  await captureScreen(device, 'payment-unconfirmed');
  await device.pressButton('Set the sale aside');
  await captureScreen(device, 'payment-set-aside');
  await device.page.context().setOffline(true);
  await device.pressButton('Set aside');
  await device.getHeading('Till').waitFor();
  await device.pressButton(/Offline: cash only/);
  await captureScreen(device, 'sync-set-aside');
  await device.page.unrouteAll();
  await device.page.context().setOffline(false);
  await device.getText('Every sale has been sent').waitFor();
  await device.openSection('Sales');
  await device.pressButton(/^Needs attention/);
  await device.pressButton(/Part paid/);
  await captureScreen(device, 'sale-part-paid');
});

test('a standalone card machine, and a void', async ({device, demoOwner}) => {
  await startPayment(device, demoOwner, {reader: 'standalone'});
  await device.pressButton('Card');
  await device.getButton('Approved').waitFor();
  await captureScreen(device, 'payment-standalone');
  await device.pressButton('Approved');
  await device.pressButton('New sale');
  await device.openSection('Sales');
  await device.page
    .getByRole('button', {name: /£32\.48/})
    .first()
    .click();
  await device.pressButton('Void sale');
  await captureScreen(device, 'void-sale');
  await device.pressButton(/^Void and refund/);
  await device.pressButton('Approved');
  await device.getButton('Done').waitFor();
  await captureScreen(device, 'void-done');
});
