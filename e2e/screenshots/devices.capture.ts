import {setReaderAvailable} from '../support/fakeCardReader';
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
  await device.pressButton('End of day');
  await captureScreen(device, 'devices-end-of-day');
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
  await device.pressButton('Close');
  await device.page.context().setOffline(true);
  await captureScreen(device, 'devices-offline');
});

test('devices that are slow or fail', async ({device, owner}) => {
  await device.signIn(owner);
  await setReaderAvailable(device, false);
  await openDevices(device);
  await captureScreen(device, 'devices-failed');
  await device.pressButton('Connect a printer');
  await device.getField('Network address').fill('unreachable');
  await device.pressButton('Connect');
  await captureScreen(device, 'devices-connect-failed');
  await device.pressButton('Close');
  await device.openSection('Till');
  await device.page.evaluate(() => void (globalThis.fakeCardReader.checkAvailability = () => new Promise(() => {})));
  await openDevices(device);
  await captureScreen(device, 'devices-loading');
});
