import {connectPrinter, DRAWER_PULSE, listPrintJobs} from './support/fakePrinter';
import {expect, test} from './support/fixtures';

async function connectReader(device) {
  await device.openSection('Settings');
  await device.pressButton(/^Devices/);
  await device.pressButton('Connect a card reader');
  await device.pressButton('Bluetooth');
  await device.pressButton(/^Simulated card reader/);
  await device.pressButton('Connect');
}

test('a second till is refused a card reader until a manager moves it', async ({
  device,
  secondDevice,
  owner,
  createStaff,
}) => {
  await device.signIn(owner, {reader: 'standalone'});
  await connectReader(device);
  await expect(device.getButton('Test reader')).toBeVisible();
  await secondDevice.signIn(await createStaff('manager'), {reader: 'standalone'});

  await connectReader(secondDevice);
  await expect(secondDevice.getText(/Another till uses this card reader/)).toBeVisible();
  await secondDevice.page.getByRole('switch', {name: 'Move it to this till'}).click();
  await secondDevice.pressButton('Connect');

  await expect(secondDevice.getButton('Test reader')).toBeVisible();
  await expect(device.getText('Standalone card machine')).toBeVisible();
});

test('a cash sale opens the drawer and prints one numbered receipt', async ({device, owner}) => {
  await owner.post('/titles', {title: 'Middlemarch', priceMinor: 1000, onHand: 3});
  await device.signIn(owner);
  await connectPrinter(device);
  for (const name of ['Print every sale', 'Cash drawer']) await device.page.getByRole('switch', {name}).click();
  await device.openSection('Till');
  await device.addToBasket('Middlemarch');

  await device.pressButton('Pay £10.00');
  await device.pressButton('Complete sale');
  await device.getText('Receipt 1 ·').waitFor();
  await device.pressButton('New sale');

  await expect
    .poll(async () => (await listPrintJobs(device)).slice(1))
    .toEqual([expect.stringContaining(DRAWER_PULSE), expect.stringContaining('Receipt 1 ')]);
});
