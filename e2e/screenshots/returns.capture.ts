import {queueCardOutcome} from '../support/fakeCardReader';
import {importServerModule} from '../support/fixtures';
import {captureRequestStates} from './requestStates';
import {captureScreen, saveSharedFile, test} from './support';

test('sales history', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Sales');
  await device.getButton(/Receipt \d+/).waitFor();
  await captureScreen(device, 'sales');
  await device.page
    .getByRole('button', {name: /Part returned/})
    .first()
    .click();
  await captureScreen(device, 'sale-detail');
  await device.pressButton('Gift receipt');
  await captureScreen(device, 'gift-receipt');
  await device.pressButton('Close');
  await device.pressButton('E-mail');
  await captureScreen(device, 'email-receipt');
});

test('a sale that does not load', async ({device, demoOwner, server}) => {
  await device.signIn(demoOwner);
  await device.openSection('Sales');
  await captureRequestStates(device, 'sale-detail', `${server.url}/sales/`, () => device.pressButton(/Receipt \d+/));
});

test("a bookseller's return that needs approval", async ({device, owner, createStaff, server}) => {
  const {setTestPin} = await importServerModule('dev/test-shops.js');
  await setTestPin(server, owner.staff);
  const {id} = await owner.post('/titles', {title: 'The Complete Pelican Shakespeare', priceMinor: 7500, onHand: 1});
  await owner.post('/sales', {
    clientId: crypto.randomUUID(),
    lines: [{titleId: id, qty: 1, unitPrice: 7500}],
    payments: [{tender: 'cash', amount: 7500}],
  });
  await device.signIn(await createStaff('bookseller'));
  await device.openSection('Sales');
  await device.pressButton(/Receipt 1/);
  await device.pressButton('Return items');
  await captureScreen(device, 'new-return-above-limit');
  await device.pressButton('Refund £75.00');
  await captureScreen(device, 'return-approval');
});

test('a return', async ({device, demoOwner}) => {
  const {items: titles} = await demoOwner.get('/titles?limit=3');
  const total = titles.reduce((sum, title) => sum + 2 * title.priceMinor, 0);
  await demoOwner.post('/sales', {
    clientId: crypto.randomUUID(),
    lines: titles.map(title => ({titleId: title.id, qty: 2, unitPrice: title.priceMinor})),
    payments: [{tender: 'card', amount: total}],
  });
  await device.signIn(demoOwner);
  await device.openSection('Returns');
  await device.pressButton(/Return 2/);
  await captureScreen(device, 'returns');
  await device.pressButton('New return');
  await captureScreen(device, 'find-sale');
  await device.page
    .getByRole('button', {name: /Receipt \d+ · Today/})
    .first()
    .click();
  await device.pressButton('Return everything');
  await captureScreen(device, 'new-return');
  await queueCardOutcome(device, 'decline');
  await device.pressButton(/^Refund £/);
  await device.getButton('Refund in cash').waitFor();
  await captureScreen(device, 'refund-due');
  await device.pressButton('Refund in cash');
  await device.pressButton('Give cash');
  await device.getButton('Done').waitFor();
  await captureScreen(device, 'refund');
  await saveSharedFile(device, 'Share', 'refund-receipt.pdf');
});

test('cash-up', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Sales');
  await device.pressButton('Cash-up');
  await device.page.getByRole('button', {name: /short/}).first().click();
  await captureScreen(device, 'cash-up-closed');
  await saveSharedFile(device, 'Share summary', 'cash-up.pdf');
  await device.pressButton('Open a float');
  await device.pressButton('Count notes and coins');
  for (const denomination of ['£20.00', '£10.00', '£10.00']) await device.pressButton(`One more ${denomination}`);
  await captureScreen(device, 'cash-up-denominations');
  await device.pressButton('Use £40.00');
  await device.pressButton('Save float');
  await device.pressButton('Pay out');
  await device.pressButton('Postage');
  await device.pressButton('Pay out');
  await captureScreen(device, 'cash-up-pay-out');
  await device.pressButton('Close');
  await device.pressButton('Discard');
  await captureScreen(device, 'cash-up-open');
  await device.pressButton('Count and close');
  await device.pressButton(/^Cash counted/);
  await device.pressKeypad('3950');
  await device.pressButton('Set amount');
  await captureScreen(device, 'cash-up-count');
});

test('returns in an empty shop', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Sales');
  await device.getText('No sales yet').waitFor();
  await captureScreen(device, 'sales-empty');
  await device.pressButton('Cash-up');
  await device.getText('No cash-ups yet').waitFor();
  await captureScreen(device, 'cash-ups-empty');
  await device.openSection('Returns');
  await device.getText('No returns yet').waitFor();
  await device.page.context().setOffline(true);
  await captureScreen(device, 'returns-empty-offline');
  await device.openSection('Sales');
  await captureScreen(device, 'sales-offline');
});
