import {importServerModule} from '../support/fixtures';
import {captureScreen, doubleTextSize, holdRequests, LONG_TITLE, saveSharedFile, test} from './support';

test('web orders', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Online');
  await captureScreen(device, 'web-orders');
  await device.pressButton(/^Felix Warner/);
  await captureScreen(device, 'web-order');
  await saveSharedFile(device, 'Packing slip', 'packing-slip.pdf');
  await device.pressButton('Cancel order');
  await captureScreen(device, 'web-order-cancel');
  await device.pressButton('Close');
  await device.pressButton('Mark picked');
  await device.pressButton('Mark shipped');
  await device.getField('Tracking (optional)').fill('Royal Mail AB123456789GB');
  await captureScreen(device, 'web-order-ship');
  await device.pressButton('Mark shipped');
  await device.getButton('View sale').waitFor();
  await captureScreen(device, 'web-order-shipped');
  await device.pressButton(/^Nadia Rahman/);
  await device.getButton('Take payment').waitFor();
  await device.page.context().setOffline(true);
  await captureScreen(device, 'web-order-offline');
});

test('website settings and titles', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Online');
  await device.pressButton('Website');
  await captureScreen(device, 'website-settings');
  await device.getField('Tuesday closes').fill('8');
  await device.pressButton('Save');
  await captureScreen(device, 'website-hours');
  await device.getField('Tuesday closes').fill('17:30');
  await device.pressButton('Save');
  await device.getText('Website settings saved').waitFor();
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Choose titles for the website/);
  await device.pressButton(/^A Little Princess/);
  await captureScreen(device, 'inventory-web');
  await device.pressButton('Take off web');
  await device.getHeading('Hide 1 ticked title?').waitFor();
  await device.pressButton('Take off web');
  await device.getText('1 title taken off the website').waitFor();
});

test('no orders, then a failed refund', async ({device, owner, server}) => {
  await device.signIn(owner);
  await device.openSection('Online');
  await captureScreen(device, 'web-orders-empty');
  await device.pressButton('Set up your website');
  await captureScreen(device, 'website-settings-empty');
  await device.openSection('Online');

  const {createPaidOrder} = await importServerModule('dev/test-web-orders.js');
  const title = await owner.post('/titles', {title: 'Middlemarch', priceMinor: 1000, onHand: 1, onWeb: true});
  const order = await createPaidOrder(server, owner.shop, {titles: [title]});
  server.gateway.refundStatus = 'failed';
  await owner.post(`/web-orders/${order.id}/cancel`, {});
  await device.pressButton('Show');
  await device.pressButton(/^Ada Reader/);
  await captureScreen(device, 'web-order-failed-refund');
  await device.pressButton('Paid another way');
  await captureScreen(device, 'web-order-settle-refund');
  await device.pressButton('Mark refunded');
  await device.getButton('Retry refund').waitFor({state: 'hidden'});

  await server.dataSource.query("UPDATE web_order SET payment_warning = 'amount_mismatch'");
  await owner.post(`/web-orders/${(await createPaidOrder(server, owner.shop, {titles: [title]})).id}/cancel`, {});
  await device.getButton('I’ve checked it').waitFor();
  await captureScreen(device, 'web-order-payment-warning');
  await device.pressButton('I’ve checked it');
  await device.getButton('I’ve checked it').waitFor({state: 'hidden'});
  await device.pressButton(/^Ada Reader · #2/);
  await device.getButton('Retry refund').waitFor();
  server.gateway.refundStatus = 'succeeded';
  await device.pressButton('Retry refund');
  await device.getField('Refunded £10.00').waitFor();
});

test('an order while loading, failed, and with long text', async ({device, owner, server}) => {
  const {createPaidOrder} = await importServerModule('dev/test-web-orders.js');
  const title = await owner.post('/titles', {title: LONG_TITLE, priceMinor: 4_999_999, onHand: 2, onWeb: true});
  const shopperName = 'Wilhelmina Featherstonehaugh-Cholmondeley';
  const order = await createPaidOrder(server, owner.shop, {titles: [title, title], shopperName});
  await device.signIn(owner);
  await device.openSection('Online');
  const failRequests = await holdRequests(device.page, `${server.url}/web-orders/${order.id}`);
  await device.pressButton(/^Wilhelmina/);
  await captureScreen(device, 'web-order-loading');
  failRequests();
  await device.getButton('Try again').waitFor();
  await captureScreen(device, 'web-order-failed');
  await device.page.unrouteAll({behavior: 'ignoreErrors'});
  await device.pressButton('Try again');
  await captureScreen(device, 'web-order-extremes');
  await doubleTextSize(device);
  await captureScreen(device, 'web-order-large-text');
});
