import {readFile} from 'node:fs/promises';
import {shareFile} from './support/files';
import {expect, test} from './support/fixtures';

const ISBN = '9780306406157';
const MIDDLEMARCH = {title: 'Middlemarch', isbn: ISBN, priceMinor: 1000, onHand: 3};

async function addTwoCopiesAtTenPercentOff(device) {
  await device.addToBasket('Middlemarch');
  await device.pressButton('One more Middlemarch');
  await device.pressButton('Discount');
  await device.pressButton('10%');
}

test('acceptance check 1: a new owner sets up an empty shop', async ({device}) => {
  await device.openApp();
  await device.submitSignIn('new-owner@example.com');
  await device.getField('Shop name').fill('Harbour Lane Books');
  await device.getField('Tax rate (%)').fill('20');
  await device.pressButton('Open the till');

  await expect(device.getText('The basket is empty')).toBeVisible();
  await device.openSection('Inventory');
  await expect(device.getText('Add your first book')).toBeVisible();
});

test('acceptance check 2: scanning a known ISBN adds one line at its price', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner);

  await device.pressButton('Scan');
  await device.scanWithCamera(ISBN);
  await device.pressButton('Done · 1 item');

  await expect(device.page.getByRole('listitem')).toHaveText([/Middlemarch£10\.00/]);
});

test('acceptance check 3: 2 × 1000 at 10% off totals 1800 with tax 300', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner);

  await addTwoCopiesAtTenPercentOff(device);

  await expect(device.getField('Total £18.00')).toBeVisible();
  await expect(device.getField('Includes tax (20%) £3.00')).toBeVisible();
});

test('acceptance check 4: a cash sale shows the change and lowers the stock', async ({device, owner}) => {
  const {id} = await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner);
  await addTwoCopiesAtTenPercentOff(device);

  await device.pressButton('Pay £18.00');
  await device.pressKeypad('2000');
  await device.pressButton('Complete sale');

  await expect(device.getText('Receipt 1 ·')).toBeVisible();
  await expect(device.getField('Change £2.00')).toBeVisible();
  expect(await owner.get(`/titles/${id}`)).toMatchObject({onHand: 1});
  expect((await owner.get(`/titles/${id}/movements`)).items[0]).toMatchObject({reason: 'sale', qty: -2});
});

test('acceptance check 12: a denied camera offers Settings, and a typed ISBN adds the book', async ({
  device,
  owner,
}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner, {camera: 'denied'});

  await device.pressButton('Scan');
  await expect(device.getButton('Open Settings')).toBeVisible();
  await device.getField('Type the ISBN').fill('978-0-306-40615-7');
  await device.pressButton('Add to basket');

  await expect(device.getText('1 in basket')).toBeVisible();
});

test('an unknown ISBN becomes a title and joins the basket', async ({device, owner}) => {
  await device.signIn(owner);
  await device.pressButton('Scan');
  await device.scanWithCamera(ISBN);

  await device.pressButton('Create title');
  await device.getField('Title').fill('Persuasion');
  await device.getField('Price (GBP)').fill('7.99');
  await device.pressButton('Save title');

  await expect(device.getText('1 in basket')).toBeVisible();
});

test('the basket survives a restart', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner);
  await addTwoCopiesAtTenPercentOff(device);
  await device.pressButton('Pay £18.00');

  await device.page.reload();

  await expect(device.getField('Total £18.00')).toBeVisible();
});

test('a receipt is shared as a PDF', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner);
  await device.addToBasket('Middlemarch');
  await device.pressButton('Pay £10.00');
  await device.pressButton('Complete sale');
  await device.getText('Receipt 1 ·').waitFor();

  const download = await shareFile(device, 'Share');

  expect(download.suggestedFilename()).toBe('receipt-R-1.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});

test('a camera scan is paid on a standalone card machine in three taps', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await device.signIn(owner, {reader: 'standalone'});
  await device.pressButton('Scan');
  await device.scanWithCamera(ISBN);

  await device.pressButton('Pay £10.00');
  await device.pressButton('Card');
  await device.pressButton('Approved');

  await expect(device.getText('Receipt 1 ·')).toBeVisible();
});
