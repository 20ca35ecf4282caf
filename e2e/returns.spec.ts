import {listCardTransactions, queueCardOutcome, setReaderAvailable} from './support/fakeCardReader';
import {expect, importServerModule, test} from './support/fixtures';

const DAY_MS = 86_400_000;

/** Sells two copies of Middlemarch at 1000. */
async function sellTwoCopies(owner, {tender = 'cash', daysAgo = 0} = {}) {
  const title = await owner.post('/titles', {title: 'Middlemarch', priceMinor: 1000, onHand: 5});
  await owner.post('/sales', {
    clientId: crypto.randomUUID(),
    createdAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
    lines: [{titleId: title.id, qty: 2, unitPrice: 1000}],
    payments: [{tender, amount: 2000}],
  });
  return title;
}

async function startReturnOfOneCopy(device) {
  await device.openSection('Returns');
  await device.pressButton('New return');
  await device.page.getByRole('searchbox').fill('R-1');
  await device.page.getByRole('searchbox').press('Enter');
  await device.pressButton('One more Middlemarch');
}

test('acceptance check 7: one of two copies is returned and restocked', async ({device, owner, createStaff}) => {
  const title = await sellTwoCopies(owner, {daysAgo: 10});
  await device.signIn(await createStaff('bookseller'));

  await startReturnOfOneCopy(device);
  await device.pressButton('Refund £10.00');
  await expect(device.getText('Cash to hand back')).toBeVisible();
  await device.pressButton('Done');

  expect(await owner.get(`/titles/${title.id}`)).toMatchObject({onHand: 4});
  await device.pressButton('New return');
  await device.pressButton(/Receipt 1/);
  await expect(device.getButton('Quantity of Middlemarch: 1')).toBeVisible();
  await expect(device.getButton('One more Middlemarch')).toBeDisabled();
});

test('acceptance check 8: a late return waits for a manager', async ({device, owner, createStaff, server}) => {
  const {setTestPin} = await importServerModule('dev/test-shops.js');
  const manager = await createStaff('manager');
  const {pin} = await setTestPin(server, manager.staff);
  await sellTwoCopies(owner, {daysAgo: 40});
  await device.signIn(await createStaff('bookseller'));

  await startReturnOfOneCopy(device);
  await device.pressButton('Refund £10.00');
  await expect(device.getHeading('Manager approval')).toBeVisible();
  expect((await owner.get('/returns')).items).toEqual([]);
  await device.pressKeypad(pin);

  await expect(device.getText('Cash to hand back')).toBeVisible();
  expect((await owner.get('/returns')).items).toMatchObject([{approvedBy: manager.staff.id}]);
});

test('a declined card refund is retried and moves the money once', async ({device, owner}) => {
  await sellTwoCopies(owner, {tender: 'card'});
  await device.signIn(owner);
  await startReturnOfOneCopy(device);

  await queueCardOutcome(device, 'decline');
  await device.pressButton('Refund £10.00');
  await device.pressButton('Try the card again');

  await expect(device.getButton('Done')).toBeVisible();
  expect(await listCardTransactions(device)).toMatchObject([{kind: 'refund', amount: 1000}]);
});

test('a card sale is refunded in cash while the reader is unavailable', async ({device, owner, createStaff}) => {
  await sellTwoCopies(owner, {tender: 'card'});
  await device.signIn(await createStaff('bookseller'));
  await setReaderAvailable(device, false);

  await startReturnOfOneCopy(device);
  await expect(device.getText('The card reader isn’t available')).toBeVisible();
  await device.pressButton('Refund £10.00');

  await expect(device.getText('Cash to hand back')).toBeVisible();
});

test('a bookseller voids a card sale with a manager’s PIN', async ({device, owner, createStaff, server}) => {
  const {setTestPin} = await importServerModule('dev/test-shops.js');
  const {pin} = await setTestPin(server, owner.staff);
  await sellTwoCopies(owner, {tender: 'card'});
  await device.signIn(await createStaff('bookseller'));
  await device.openSection('Sales');
  await device.pressButton(/Receipt 1/);

  await device.pressButton('Void sale');
  await device.pressButton('Void and refund £20.00');
  await device.pressKeypad(pin);

  await expect(device.getHeading('Sale voided')).toBeVisible();
  expect(await listCardTransactions(device)).toMatchObject([{kind: 'refund', amount: 2000}]);
});
