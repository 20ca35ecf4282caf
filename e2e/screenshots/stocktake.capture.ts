import {captureScreen, doubleTextSize, holdRequests, LONG_TITLE, test} from './support';

async function openStocktakes(device) {
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Stocktake/);
}

test('stocktake', async ({device, demoOwner}) => {
  const [title] = (await demoOwner.get('/titles?q=middlemarch')).items;
  await device.signIn(demoOwner);
  await openStocktakes(device);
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
  await device.pressButton('Discard');
  await captureScreen(device, 'stocktake-discard');
  await device.pressButton('Keep it');
  await device.pressButton('Back');
  await device.pressButton('Stop camera');
  await device.page.context().setOffline(true);
  await device.pressButton(/^One more/);
  await captureScreen(device, 'stocktake-offline');
});

test('stocktake in a new shop', async ({device, owner}) => {
  await device.signIn(owner);
  await openStocktakes(device);
  await captureScreen(device, 'stocktakes-empty');
  await device.pressButton('New stocktake');
  await captureScreen(device, 'stocktake-start');
  await device.pressButton('Start counting');
  await captureScreen(device, 'stocktake-count-empty');
  await device.pressButton('Review');
  await captureScreen(device, 'stocktake-review-empty');
});

test('a review with a 180-character title: loading, failed, at 200% text and posted', async ({
  device,
  owner,
  server,
}) => {
  const title = await owner.post('/titles', {
    title: LONG_TITLE,
    priceMinor: 123_456_789,
    costMinor: 100_000_000,
    onHand: 5,
  });
  const {id} = await owner.post('/stocktakes', {clientId: crypto.randomUUID()});
  await owner.post(`/stocktakes/${id}/counts`, {counts: [{clientId: crypto.randomUUID(), titleId: title.id, qty: 2}]});
  await device.signIn(owner);
  await openStocktakes(device);
  await device.pressButton(/^Whole shop/);
  await device.pressButton(/^The Life/);
  await captureScreen(device, 'stocktake-count-long');
  await device.pressButton(/^Quantity of/);
  await captureScreen(device, 'stocktake-recount');
  await device.pressButton('Close');
  const failRequests = await holdRequests(device.page, `${server.url}/stocktakes/${id}/review`);
  await device.pressButton('Review');
  await captureScreen(device, 'stocktake-review-loading');
  failRequests();
  await device.getButton('Try again').waitFor();
  await captureScreen(device, 'stocktake-review-failed');
  await device.page.unrouteAll({behavior: 'ignoreErrors'});
  await device.pressButton('Try again');
  await device.getButton(/^The Life/).waitFor();
  const largeTextStyle = await doubleTextSize(device);
  await captureScreen(device, 'stocktake-review-large-text');
  await largeTextStyle.evaluate(element => element.remove());
  await owner.post(`/stocktakes/${id}/posting`, {});
  await device.getText('Posted').waitFor();
  await captureScreen(device, 'stocktake-posted-long');
});
