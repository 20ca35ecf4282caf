import {captureScreen, test} from './support';

test('stocktake', async ({device, demoOwner}) => {
  const [title] = (await demoOwner.get('/titles?q=middlemarch')).items;
  await device.signIn(demoOwner);
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Stocktake/);
  await captureScreen(device, 'stocktakes');
  await device.pressButton(/^Whole shop/);
  await device.pressButton('Use camera');
  await device.scanWithCamera(title.isbn);
  await captureScreen(device, 'stocktake-count');
  await device.pressButton('Review');
  await captureScreen(device, 'stocktake-review');
  await device.pressButton('Post stocktake');
  await captureScreen(device, 'stocktake-post');
  await device.pressButton('Close');
  await device.pressButton('Back');
  await device.pressButton('Stop camera');
  await device.page.context().setOffline(true);
  await device.pressButton(/^One more/);
  await captureScreen(device, 'stocktake-offline');
});

test('stocktake in a new shop', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Stocktake/);
  await captureScreen(device, 'stocktakes-empty');
  await device.pressButton('New stocktake');
  await captureScreen(device, 'stocktake-start');
  await device.pressButton('Start counting');
  await captureScreen(device, 'stocktake-count-empty');
});
