import {captureScreen, test} from './support';

test("the Till's sheets", async ({device, owner}) => {
  await owner.post('/titles', {title: 'Middlemarch', author: 'George Eliot', priceMinor: 999, onHand: 1});
  await owner.post('/titles', {title: 'Second-hand', priceMinor: 0, openPrice: true, trackStock: false});
  await device.signIn(owner);
  await device.addToBasket('Middlemarch');
  await device.pressButton('One more Middlemarch');
  await captureScreen(device, 'till-stock-warning');
  await device.pressButton('Sell anyway');
  await device.addToBasket('Second-hand');
  await device.pressKeypad('350');
  await captureScreen(device, 'till-open-price');
  await device.pressButton('Add to basket');
  await device.scanWithHardware('9780306406157');
  await captureScreen(device, 'till-unknown-code');
  await device.pressButton('Skip');
  await device.getField('Title, author or ISBN').fill('zzzz');
  await captureScreen(device, 'till-no-matches');
  await device.pressButton('Scan');
  await device.scanWithCamera('9780306406157');
  await captureScreen(device, 'scan-unknown');
  await device.pressButton('Back');
  await device.page.setViewportSize({width: 390, height: 844});
  await device.pressButton('Basket');
  await captureScreen(device, 'basket');
  // The Till unmounts its basket at a phone's size, so the basket's sheets are captured here.
  await device.pressButton('Discount');
  await captureScreen(device, 'basket-discount');
  await device.pressButton('10%');
  await device.pressButton('Park');
  await captureScreen(device, 'basket-park');
  await device.pressButton('Close');
  await device.pressButton('Clear');
  await captureScreen(device, 'basket-clear');
  await device.pressButton('Cancel');
  await device.pressButton('Attach customer');
  await captureScreen(device, 'customer-picker-empty');
});

test('a reserved copy that is sold anyway', async ({device, owner}) => {
  const title = await owner.post('/titles', {title: 'Middlemarch', author: 'George Eliot', priceMinor: 999, onHand: 1});
  const orderBody = {clientId: crypto.randomUUID(), titleId: title.id, qty: 1, name: 'Ruth Okafor'};
  const {id} = await owner.post('/special-orders', orderBody);
  await owner.post(`/special-orders/${id}/reserve`);
  await device.signIn(owner);
  await device.addToBasket('Middlemarch');
  await captureScreen(device, 'till-reserved-warning');
  await device.pressButton('Sell anyway');
  await device.pressButton(/^Pay /);
  await device.pressButton('Complete sale');
  await device.pressButton('New sale');
  await device.openSection('Ordering');
  await device.pressButton(/^Special orders/);
  await device.pressButton(/Copy missing/);
  await captureScreen(device, 'special-order-copy-missing');
});
