import moment from 'moment';
import {captureScreen, test} from './support';

test('reports', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Reports');
  await device.getHeading('Top titles').waitFor();
  await captureScreen(device, 'reports');
  await device.pressButton(/\d+ – /);
  await captureScreen(device, 'reports-dates');
  await device.pressButton('Last month');
  await captureScreen(device, 'reports-month');
  for (const report of ['Tax', 'Margin', 'Stock value', 'Chart sales']) {
    await device.pressButton(report);
    await captureScreen(device, `reports-${report.toLowerCase().replace(' ', '-')}`);
  }
  await device.pressButton('Slow stock');
  await device.pressButton(/Unsold since/);
  await device.getField('Date').fill(moment().subtract(3, 'weeks').format('YYYY-MM-DD'));
  await device.pressButton('Done');
  await device.page
    .getByRole('button', {name: /Never sold/})
    .first()
    .click();
  await captureScreen(device, 'reports-slow-stock');
});

test('reports without sales', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Reports');
  await captureScreen(device, 'reports-empty');
  await device.page.context().setOffline(true);
  await device.pressButton('Tax');
  await captureScreen(device, 'reports-offline');
});
