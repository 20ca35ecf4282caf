import {readFile} from 'node:fs/promises';
import {shareFile} from './support/files';
import {expect, test} from './support/fixtures';

const ISBN = '9780306406157';
const MIDDLEMARCH = {title: 'Middlemarch', isbn: ISBN, priceMinor: 1000};

test('acceptance check 9: a suggested title is ordered, and 5 of 10 are received', async ({device, owner}) => {
  const {id} = await owner.post('/titles', {...MIDDLEMARCH, onHand: 2, reorderLevel: 2});
  await owner.post('/suppliers', {name: 'Northgate', discountPct: 40});
  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.pressButton('New order');
  await device.getField('Supplier').selectOption({label: 'Northgate'});

  await device.pressButton('Auto-suggest');
  await device.pressButton('Quantity of Middlemarch: 1');
  await device.pressKeypad('10');
  await device.pressButton('Done');
  await device.pressButton('Save order');
  await device.pressButton('Send order');
  await device.pressButton('CSV');
  const download = await shareFile(device, 'Share CSV');
  await device.pressButton('Receive');
  await device.pressButton('Quantity of Middlemarch: 0');
  await device.pressKeypad('5');
  await device.pressButton('Done');
  await device.pressButton('Book in');
  await device.pressButton('Done');

  await expect(device.getField('Received 5')).toBeVisible();
  expect(await readFile(await download.path(), 'utf8')).toContain(`${ISBN},10,Middlemarch,,6.00`);
  expect((await owner.get('/purchase-orders')).items).toMatchObject([{status: 'partReceived'}]);
  expect(await owner.get(`/titles/${id}`)).toMatchObject({onHand: 7});
});

test('a special order is taken at the till, scanned in and collected', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await owner.post('/suppliers', {name: 'Northgate'});
  await device.signIn(owner);
  await device.pressButton('Special orders');
  await device.pressButton('Order for a customer');
  await device.pressButton('Title: Search or scan');
  await device.getField('Find by title, author or ISBN').fill('middle');
  await device.pressButton(/^Middlemarch/);
  await device.getField('Name').fill('Ida Marsh');
  await device.getField('Phone').fill('01632 960 001');
  await device.pressButton('Save special order');
  await expect(device.getHeading('Till')).toBeVisible();

  await device.openSection('Ordering');
  await device.pressButton('Book in');
  await device.getField('Supplier').selectOption({label: 'Northgate'});
  await expect(device.getField('Barcode reader input')).toBeFocused();
  await device.page.keyboard.type(`${ISBN}\n`);
  await expect(device.getText('Middlemarch: 1 copy')).toBeVisible();
  await device.pressButton('Book in');
  await expect(device.getText('1 copy for Ida Marsh · Ring them on 01632 960 001')).toBeVisible();
  await device.pressButton('Done');

  await device.pressButton('Special orders 1');
  await device.pressButton(/^Middlemarch/);
  await device.pressButton('Add to basket');
  await device.pressButton('Pay £10.00');
  await device.pressKeypad('1000');
  await device.pressButton('Complete sale');

  await expect
    .poll(async () => (await owner.get('/special-orders?status=collected')).items)
    .toMatchObject([{title: {onHand: 0, reserved: 0}}]);
});

test('a book requested on the website is suggested, received and collected', async ({
  device,
  owner,
  secondDevice: {page: sitePage},
}) => {
  const {id} = await owner.post('/titles', {...MIDDLEMARCH, onWeb: true});
  await owner.post('/suppliers', {name: 'Northgate'});
  const {publicUrl} = await owner.patch('/website', {webPublished: true});
  await sitePage.goto(`${publicUrl}/books/${id}`);
  await sitePage.getByRole('link', {name: 'Request this book'}).click();
  await sitePage.getByLabel('Name').fill('Ada Reader');
  await sitePage.getByLabel('E-mail address').fill('ada@example.com');
  await sitePage.getByRole('button', {name: 'Send request'}).click();

  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.pressButton('New order');
  await device.getField('Supplier').selectOption({label: 'Northgate'});
  await device.pressButton('Auto-suggest');
  await device.getButton('One more Middlemarch').waitFor();
  await device.pressButton('Save order');
  await device.pressButton('Send order');
  await device.pressButton('Share PDF');
  await device.pressButton('Receive');
  await device.pressButton('Everything arrived');
  await device.pressButton('Book in');
  await expect(device.getText('1 copy for Ada Reader')).toBeVisible();
  await device.pressButton('Done');

  await device.pressButton(/^Special orders/);
  await device.pressButton(/^Middlemarch/);
  await device.pressButton('Add to basket');
  await device.pressButton('Pay £10.00');
  await device.pressButton('Card');

  await expect
    .poll(async () => (await owner.get('/special-orders?status=collected')).items)
    .toMatchObject([{source: 'website', title: {onHand: 0, reserved: 0}}]);
});

test('a scanned copy is returned to its supplier and credited', async ({device, owner}) => {
  const {id} = await owner.post('/titles', {...MIDDLEMARCH, costMinor: 600, onHand: 3});
  await owner.post('/suppliers', {name: 'Northgate'});
  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.pressButton('Returns');
  await device.pressButton('New return');
  await device.getField('Supplier').selectOption({label: 'Northgate'});

  await device.pressButton('Scan');
  await device.scanWithCamera(ISBN);
  await device.pressButton('Done');
  await device.pressButton('Save return');
  await device.pressButton('Send back');
  await device.getField('Authorisation number').fill('RA-1');
  await device.pressButton('Take out of stock');
  await device.pressButton('Record credit');
  await device.pressButton('Save credit');

  await expect(device.getField('Credited £6.00')).toBeVisible();
  expect(await owner.get(`/titles/${id}`)).toMatchObject({onHand: 2});
});

test('a title gets a supplier, joins a draft from its page, and the draft is edited', async ({device, owner}) => {
  await owner.post('/titles', MIDDLEMARCH);
  await owner.post('/suppliers', {name: 'Northgate', discountPct: 35});
  await device.signIn(owner);
  await device.openSection('Inventory');
  await device.pressButton(/^Middlemarch/);
  await device.pressButton('Edit');
  await device.getField('Preferred supplier').selectOption({label: 'Northgate'});
  await device.pressButton('Use £6.50 as the cost (35% off)');
  await device.pressButton('Save title');
  await expect(device.getText(/cost £6\.50/)).toBeVisible();

  await device.pressButton('Order');
  await device.pressButton('Put on the next order');
  await expect(device.getText('Draft order 1 now has 1 copy')).toBeVisible();
  await device.openSection('Ordering');
  await device.pressButton(/Order 1/);
  await device.pressButton('Edit');
  await device.pressButton('One more Middlemarch');
  await device.pressButton('Save order');

  await expect(device.getField('At cost £13.00')).toBeVisible();
});

test('a swipe removes a line from an order', async ({device, owner, page}) => {
  await owner.post('/titles', {...MIDDLEMARCH, reorderLevel: 7});
  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.pressButton('New order');
  await device.pressButton('Auto-suggest');
  const {x, y} = await device.getButton('Quantity of Middlemarch: 8').boundingBox();

  await page.mouse.move(x - 300, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 500, y + 20, {steps: 10});
  await page.mouse.up();
  await page.getByText('Remove', {exact: true}).click();

  await expect(device.getText('No titles yet')).toBeVisible();
});
