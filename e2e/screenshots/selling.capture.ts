import {captureScreen, saveSharedFile, test} from './support';

test('sign-in and setup', async ({device}) => {
  await device.openApp();
  await device.getField('E-mail').waitFor();
  await captureScreen(device, 'sign-in');
  await device.submitSignIn('new-owner@example.com');
  await device.pressButton('Open the till');
  await captureScreen(device, 'shop-setup-errors');
  await device.getField('Shop name').fill('Harbour Lane Books');
  await device.getField('Tax rate (%)').fill('20');
  await device.pressButton('Open the till');
  await device.getText('Nothing to sell yet').waitFor();
  await captureScreen(device, 'till-empty');
});

test('a cash sale', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.addToBasket('Middlemarch');
  await device.pressButton('One more Middlemarch');
  await device.pressButton('Discount');
  await device.pressButton('10%');
  await device.addToBasket('Tote bag');
  await device.addToBasket('Jane Eyre');
  await captureScreen(device, 'till');
  await device.pressButton(/^Pay /);
  await device.pressKeypad('6000');
  await captureScreen(device, 'payment-cash');
  await device.pressButton('Complete sale');
  await device.getButton('New sale').waitFor();
  await captureScreen(device, 'receipt');
  await saveSharedFile(device, 'Share', 'receipt.pdf');
});

test('scanning without a camera', async ({device, owner}) => {
  await device.signIn(owner, {camera: 'denied'});
  await device.pressButton('Scan');
  await device.getField('Type the ISBN').fill('978 0 14 143954 1');
  await device.pressButton('Add to basket');
  await captureScreen(device, 'scan-denied');
});

test('inventory and settings', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Inventory');
  await device.pressButton(/^A Little Princess/);
  await captureScreen(device, 'inventory');
  await device.pressButton('Adjust stock');
  await captureScreen(device, 'adjust-stock');
  await device.pressButton('Close');
  await device.pressButton('Edit');
  await captureScreen(device, 'title-form');
  await device.openSection('Settings');
  await captureScreen(device, 'shop-settings');
});
