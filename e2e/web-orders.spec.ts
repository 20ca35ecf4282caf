import {expect, importServerModule, test} from './support/fixtures';

const LAST_COPY = {title: 'Middlemarch', priceMinor: 1000, onHand: 1, onWeb: true};

async function buyOnWebsite(page, bookUrl) {
  await page.goto(bookUrl);
  await page.getByRole('button', {name: 'Add to basket'}).click();
  await page.getByRole('link', {name: 'Go to checkout'}).click();
  await page.getByLabel('Name', {exact: true}).fill('Ada Reader');
  await page.getByLabel('E-mail address').fill('ada@example.com');
  await page.getByRole('radio', {name: 'Pay now and collect'}).check();
  await page.getByRole('button', {name: 'Place order'}).click();
  await page.getByRole('button', {name: 'Pay with a test card'}).click();
  await page.getByRole('heading', {name: 'Thank you for your order'}).waitFor();
}

test('acceptance check 10: a paid web order reserves the last copy, and cancelling restores it', async ({
  device,
  secondDevice: {page: sitePage},
  owner,
}) => {
  const title = await owner.post('/titles', LAST_COPY);
  const {publicUrl} = await owner.patch('/website', {webPublished: true});
  const bookUrl = `${publicUrl}/books/${title.id}`;
  await device.signIn(owner);

  await buyOnWebsite(sitePage, bookUrl);

  expect(await owner.get(`/titles/${title.id}`)).toMatchObject({onHand: 1, reserved: 1});
  await sitePage.goto(bookUrl);
  await expect(sitePage.getByText('Order in', {exact: true})).toBeVisible();
  await expect(device.getField('1 web order waiting')).toBeVisible();

  await device.openSection('Online');
  await device.pressButton(/^Ada Reader/);
  await device.pressButton('Cancel order');
  await device.pressButton('Cancel and refund £10.00');

  await expect(device.getField('Refunded £10.00')).toBeVisible();
  expect(await owner.get(`/titles/${title.id}`)).toMatchObject({onHand: 1, reserved: 0});
  await sitePage.reload();
  await expect(sitePage.getByText('In stock', {exact: true})).toBeVisible();
});

test('a paid order is picked, made ready and collected', async ({device, owner, server}) => {
  const {createPaidOrder} = await importServerModule('dev/test-web-orders.js');
  const title = await owner.post('/titles', LAST_COPY);
  await createPaidOrder(server, owner.shop, {titles: [title]});
  await device.signIn(owner);
  await device.openSection('Online');
  await device.pressButton(/^Ada Reader/);

  await device.pressButton('Mark picked');
  await device.pressButton('Mark ready');
  await device.getText('Order 1 is ready').waitFor();
  await device.pressButton('Mark collected');

  await expect(device.getButton('View sale')).toBeVisible();
  expect(await owner.get(`/titles/${title.id}`)).toMatchObject({onHand: 0, reserved: 0});
});

test('a reservation is paid at the till at its own price', async ({device, owner, server}) => {
  const {createReservation} = await importServerModule('dev/test-web-orders.js');
  const title = await owner.post('/titles', LAST_COPY);
  const order = await createReservation(server, owner.shop, {titles: [title]});
  await owner.patch(`/titles/${title.id}`, {priceMinor: 1200});
  await device.signIn(owner);
  await device.openSection('Online');
  await device.pressButton(/^Ada Reader/);

  await device.pressButton('Take payment');
  await device.pressButton('Pay £10.00');
  await device.pressButton('Card');

  await expect.poll(() => owner.get(`/web-orders/${order.id}`)).toMatchObject({status: 'collected'});
  expect(await owner.get(`/titles/${title.id}`)).toMatchObject({onHand: 0, reserved: 0});
});
