import {readFile} from 'node:fs/promises';
import {pickFile} from '../support/files';
import {expect, importServerModule} from '../support/fixtures';
import {captureScreen, doubleTextSize, holdRequests, LONG_TITLE, test} from './support';

test('tools, a cover, archiving and a title from its ISBN', async ({device, demoOwner, secondDevice: {page}}) => {
  const [title] = (await demoOwner.get('/titles?q=middlemarch')).items;
  await device.signIn(demoOwner);
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await captureScreen(device, 'inventory-tools');
  await device.pressButton(/^Choose titles for the website/);
  await captureScreen(device, 'inventory-web-picker');
  await device.pressButton('Done');
  await device.getField('Title, author or ISBN').fill('9781999000011');
  await device.getButton('Create title').waitFor();
  await captureScreen(device, 'inventory-no-matches');
  await device.getField('Title, author or ISBN').fill('middlemarch');
  await device.pressButton(/^Middlemarch/);
  await captureScreen(device, 'title-detail');
  await device.pressButton('Change cover');
  await captureScreen(device, 'title-cover');
  await device.pressButton('Take a photo');
  await captureScreen(device, 'title-cover-camera');
  await device.pressButton('Close');
  await pickFile(device, 'Choose a file', 'cover.png', await readFile('screenshots/title-detail.phone.dark.png'));
  await device.getText('Cover saved').waitFor();
  await page.goto(`${(await demoOwner.get('/website')).publicUrl}/books/${title.id}`);
  await expect(page.locator('main img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await page.screenshot({path: 'screenshots/website-book-cover.landscape.light.png'});

  await device.pressButton('Edit');
  await captureScreen(device, 'title-edit');
  await device.pressButton('Archive');
  await captureScreen(device, 'title-archive');
  await device.pressButton('Archive title');
  await device.getText('Title archived').waitFor();
  await device.pressButton('Back');
  await captureScreen(device, 'title-archived');

  await device.pressButton('Add title');
  await device.getField('ISBN').fill('9781999000011');
  await expect(device.getField('Title')).toHaveValue('The Riddle of the Sands');
  await captureScreen(device, 'title-from-isbn');
});

test('a title while loading, failed, offline and at 200% text', async ({device, owner, server}) => {
  const {id} = await owner.post('/titles', {title: 'Middlemarch', author: 'George Eliot', priceMinor: 1000, onHand: 3});
  await device.signIn(owner);
  await device.openSection('Inventory');
  const failRequests = await holdRequests(device.page, `${server.url}/titles/${id}`);
  await device.pressButton(/^Middlemarch/);
  await captureScreen(device, 'title-loading');
  failRequests();
  await device.getButton('Try again').waitFor();
  await captureScreen(device, 'title-failed');
  await device.page.unrouteAll({behavior: 'ignoreErrors'});
  await device.pressButton('Try again');
  await device.getText('Opening stock').waitFor();
  await device.pressButton('Adjust stock');
  await device.page.context().setOffline(true);
  await captureScreen(device, 'title-adjust-offline');
  await device.pressButton('Close');
  await doubleTextSize(device);
  await captureScreen(device, 'title-large-text');
});

test('a 180-character title with a seven-digit price', async ({device, owner, server}) => {
  const {createPaidOrder} = await importServerModule('dev/test-web-orders.js');
  const supplier = await owner.post('/suppliers', {name: 'Northgate Antiquarian and Rare Book Wholesale Limited'});
  const title = await owner.post('/titles', {
    title: LONG_TITLE,
    author: 'Daniel Defoe',
    priceMinor: 123_456_789,
    costMinor: 100_000_000,
    onHand: 3,
    onWeb: true,
  });
  const {publicUrl} = await owner.patch('/website', {webPublished: true});
  await createPaidOrder(server, owner.shop, {titles: [title]});
  await owner.post('/purchase-orders', {
    clientId: crypto.randomUUID(),
    supplierId: supplier.id,
    lines: [{titleId: title.id, qtyOrdered: 2}],
  });
  await device.signIn(owner);
  await device.openSection('Inventory');
  await captureScreen(device, 'inventory-long');
  await device.pressButton(/^The Life/);
  await captureScreen(device, 'title-detail-long');
  await device.openSection('Ordering');
  await device.pressButton(/Order 1/);
  await captureScreen(device, 'ordering-long');
  await device.pressButton('Edit');
  await captureScreen(device, 'ordering-form-long');
  await device.pressButton('Back');
  await device.openSection('Online');
  await device.pressButton(/^Ada Reader/);
  await captureScreen(device, 'web-order-long');
  await device.openSection('Reports');
  await captureScreen(device, 'reports-long');

  await device.page.goto(`${publicUrl}/books`);
  await captureScreen(device, 'website-browse-long');
  await device.page.goto(`${publicUrl}/books/${title.id}`);
  await captureScreen(device, 'website-book-long');
  await device.pressButton('Add to basket');
  await captureScreen(device, 'website-basket-long');
});
