import {captureScreen, test} from './support';

async function openDevices(device) {
  await device.openSection('Settings');
  await device.pressButton(/^Devices/);
}

test('devices', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await captureScreen(device, 'till-reader-ready');
  await openDevices(device);
  await device.pressButton('Connect a printer');
  await device.pressButton('Bluetooth');
  await device.pressButton(/^Simulated printer/);
  await captureScreen(device, 'devices-connect-printer');
  await device.pressButton('Connect');
  await device.page.getByRole('switch', {name: 'Cash drawer'}).click();
  await captureScreen(device, 'devices');
});

test('devices without hardware', async ({device, owner}) => {
  await device.signIn(owner, {reader: 'standalone', bluetooth: 'off'});
  await openDevices(device);
  await captureScreen(device, 'devices-empty');
  await device.pressButton('Connect a card reader');
  await device.pressButton('Connect');
  await captureScreen(device, 'devices-connect-reader');
  await device.pressButton('Bluetooth');
  await captureScreen(device, 'devices-bluetooth-off');
});
