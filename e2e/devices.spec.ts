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
