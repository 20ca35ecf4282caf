import {captureScreen, test} from './support';

test('staff and PINs', async ({device, demoOwner}) => {
  await demoOwner.post('/staff', {name: 'Wilhelmina Featherstonehaugh', email: 'w@example.com', role: 'bookseller'});
  await device.signIn(demoOwner);
  await device.openSection('Settings');
  await device.pressButton(/^Staff/);
  await captureScreen(device, 'staff');
  await device.pressButton('Add person');
  await device.pressButton('Add to staff');
  await captureScreen(device, 'staff-add');
  await device.pressButton('Close');
  await device.pressButton(/^Priya/);
  await captureScreen(device, 'staff-edit');
  await device.pressButton('Deactivate');
  await captureScreen(device, 'staff-deactivate');
  await device.pressButton('Cancel');
  await device.pressButton('Change PIN');
  await device.pressKeypad('123');
  await captureScreen(device, 'staff-pin');
});

test('switching staff', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.pressButton(/^Signed in as/);
  await captureScreen(device, 'switch-staff');
  await device.pressButton(/^Priya/);
  await device.pressKeypad('000000');
  await device.getText('That PIN isn’t right').waitFor();
  await captureScreen(device, 'switch-staff-wrong-pin');
  await device.page.context().setOffline(true);
  await captureScreen(device, 'switch-staff-offline');
  await device.pressButton('Sign out');
  await captureScreen(device, 'sign-out');
});

test('parking and the sale queue', async ({device, demoOwner, server}) => {
  await device.signIn(demoOwner);
  await device.addToBasket('Middlemarch');
  await device.page.context().setOffline(true);
  await device.pressButton(/^Pay /);
  await device.pressButton('Complete sale');
  await device.pressButton('New sale');
  await device.addToBasket('Jane Eyre');
  await captureScreen(device, 'till-offline');
  await device.pressButton('1 parked');
  await captureScreen(device, 'parked-baskets');
  await device.pressButton('Close');
  await device.pressButton(/^Pay /);
  await device.pressButton('Complete sale');
  await device.pressButton('New sale');
  await device.pressButton(/Offline: cash only/);
  await captureScreen(device, 'sync-waiting');

  await server.dataSource.query("UPDATE title SET price_minor = price_minor + 100 WHERE title = 'Jane Eyre'");
  const refusal = {statusCode: 404, code: 'NOT_FOUND', message: ''};
  await device.page.route(
    `${server.url}/sales`,
    route => route.fulfill({status: 404, json: refusal, headers: {'Access-Control-Allow-Origin': '*'}}),
    {times: 1},
  );
  await device.page.context().setOffline(false);
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'sync-refused');
  await device.pressButton('Remove');
  await captureScreen(device, 'sync-remove');
  await device.pressButton('Close');
  await device.pressButton('Price differences');
  await captureScreen(device, 'price-differences');
});

test('covers', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Inventory');
  await device.pressButton(/^A Little Princess/);
  await device.pressButton('Change cover');
  await captureScreen(device, 'cover');
  await device.pressButton('Take a photo');
  await device.pressButton('Take photo');
  await device.getText('Cover saved').waitFor();
  await captureScreen(device, 'cover-saved');
});
