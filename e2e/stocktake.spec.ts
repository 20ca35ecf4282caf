import {expect, test} from './support/fixtures';

const ISBN = '9780306406157';

async function openStocktakes(device) {
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Stocktake/);
}

test('two devices count a title, one of them offline across a restart, and a manager posts it', async ({
  device,
  secondDevice,
  owner,
  createStaff,
}) => {
  const title = await owner.post('/titles', {title: 'Ariel', isbn: ISBN, priceMinor: 1000, costMinor: 600, onHand: 5});
  await device.signIn(owner);
  await openStocktakes(device);
  await device.pressButton('New stocktake');
  await device.pressButton('Start counting');
  await device.pressButton('Use camera');
  await device.scanWithCamera(ISBN);
  await expect(device.getText('1 copy')).toBeVisible();

  await secondDevice.signIn(await createStaff('bookseller'));
  await openStocktakes(secondDevice);
  await secondDevice.pressButton(/^Whole shop/);
  await secondDevice.page.route('**/stocktakes/*/counts', route => route.abort());
  await expect(secondDevice.getField('Barcode reader input')).toBeFocused();
  await secondDevice.page.keyboard.type(`${ISBN}\n${ISBN}\n`);
  await expect(secondDevice.getText(/2 scans saved on this device/)).toBeVisible();
  await secondDevice.page.waitForRequest(request => request.postDataJSON()?.counts?.[1]?.ageMs > 1000);
  await secondDevice.page.reload();
  await secondDevice.page.unrouteAll();
  await openStocktakes(secondDevice);
  await expect(device.getText('3 copies')).toBeVisible();

  await device.pressButton('Review');
  await expect(device.getField('Missing £12.00')).toBeVisible();
  await device.pressButton('Post stocktake');
  await device.pressButton('Post and update stock');

  await expect(device.getText('Stocktake posted')).toBeVisible();
  expect(await owner.get(`/titles/${title.id}`)).toMatchObject({onHand: 3});
});
