import {expect, importServerModule, test} from './support/fixtures';

const ISBN = '9780306406157';
const BOOK = {title: 'Middlemarch', isbn: ISBN, priceMinor: 1000, onHand: 5};

test('acceptance check 11: an offline cash sale appears once on another device', async ({
  device,
  secondDevice,
  owner,
}) => {
  await owner.post('/titles', BOOK);
  await device.signIn(owner);
  await secondDevice.signIn(owner);
  await device.getText('5 in stock').waitFor();

  await device.page.context().setOffline(true);
  await device.addToBasket('Middlemarch');
  await device.pressButton('Pay £10.00');
  await expect(device.getButton('Card')).toBeDisabled();
  await device.pressButton('Complete sale');
  await device.pressButton('New sale');
  await expect(device.getText('Offline: cash only')).toBeVisible();
  await expect(device.getText('1 sale waiting')).toBeVisible();
  await expect(device.getText('4 in stock')).toBeVisible();
  await expect(secondDevice.getText('5 in stock')).toBeVisible();

  await device.page.context().setOffline(false);

  await expect(secondDevice.getText('4 in stock')).toBeVisible();
  await secondDevice.openSection('Sales');
  await expect(secondDevice.page.getByRole('button', {name: /£10\.00/})).toHaveCount(1);
  await expect(device.getText('Offline: cash only')).toBeHidden();
});

test('two tills share price changes and parked baskets', async ({device, secondDevice, owner}) => {
  const title = await owner.post('/titles', BOOK);
  await device.signIn(owner);
  await secondDevice.signIn(owner);

  await owner.patch(`/titles/${title.id}`, {priceMinor: 1250});
  await expect(device.getText('£12.50')).toBeVisible();
  await device.addToBasket('Middlemarch');
  await device.pressButton('Park');
  await device.getField('Label (optional)').fill('Green coat');
  await device.pressButton('Park basket');
  await secondDevice.pressButton('1 parked');
  await secondDevice.pressButton(/Green coat/);

  await expect(secondDevice.getField('Total £12.50')).toBeVisible();
  await expect(device.getText('1 parked')).toBeHidden();
});

test('a hardware scan adds to the basket, and never changes an amount or presses a button', async ({device, owner}) => {
  await owner.post('/titles', BOOK);
  await device.signIn(owner);
  await device.getText('5 in stock').waitFor();
  await device.scanWithHardware(ISBN);
  await device.pressButton('One more Middlemarch');
  await device.scanWithHardware(ISBN);
  await expect(device.getField('Total £30.00')).toBeVisible();

  await device.pressButton(/^Quantity/);
  await device.pressKeypad('2');
  await device.scanWithHardware(ISBN);
  await device.pressButton('Set quantity');
  await device.pressButton('Pay £20.00');
  await device.pressKeypad('5000');
  await device.scanWithHardware(ISBN);
  await expect(device.getField('Cash given £50.00')).toBeVisible();
  await device.pressButton('Complete sale');

  await device.getButton('New sale').waitFor();
  await device.scanWithHardware(ISBN);
  await expect(device.getButton('Pay £10.00')).toBeVisible();
});

test('a PIN hands over the till, and deactivation signs it out', async ({device, server, owner, createStaff}) => {
  const {setTestPin} = await importServerModule('dev/test-shops.js');
  const {staff} = await createStaff('bookseller');
  const {pin} = await setTestPin(server, staff);
  await device.signIn(owner);
  await device.openSection('Reports');

  await device.pressButton('Signed in as Test Owner');
  await device.pressButton('Test Bookseller');
  await device.pressKeypad(pin);
  await expect(device.getButton('Signed in as Test Bookseller')).toBeVisible();
  await expect(device.getHeading('Till')).toBeVisible();
  await expect(device.page.getByRole('link', {name: 'Reports'})).toHaveCount(0);

  await owner.patch(`/staff/${staff.id}`, {active: false});
  await expect(device.getHeading('Sign in to Deckle')).toBeVisible();
});

test('a photographed cover appears on the Till', async ({device, owner}) => {
  await owner.post('/titles', BOOK);
  await device.signIn(owner);
  await device.openSection('Inventory');
  await device.pressButton(/^Middlemarch/);

  await device.pressButton('Change cover');
  await device.pressButton('Take a photo');
  await device.pressButton('Take photo');
  await device.getText('Cover saved').waitFor();
  await device.openSection('Till');

  await expect(device.page.locator('img[src$="/small"]')).toHaveCount(1);
});
