import moment from 'moment';
import {captureScreen, doubleTextSize, LONG_TITLE, test} from './support';

test('reports', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Reports');
  await device.getHeading('Top titles').waitFor();
  await captureScreen(device, 'reports');
  await device.pressButton(/\d+ – /);
  await captureScreen(device, 'reports-dates');
  await device.pressButton('Last month');
  await captureScreen(device, 'reports-month');
  for (const report of ['Top titles', 'Tax', 'Margin', 'Stock value', 'Chart sales']) {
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

test('reports with a 180-character title, seven-digit figures and 200% text', async ({device, owner}) => {
  const title = {title: LONG_TITLE, author: 'Daniel Defoe', priceMinor: 4_999_999, costMinor: 3_000_000, onHand: 90};
  await owner.post('/titles', title);
  await device.signIn(owner);
  await device.addToBasket('The Life');
  await device.pressButton(/^One more/);
  await device.pressButton(/^Pay /);
  await device.pressButton('Complete sale');
  await device.getText('Receipt 1 ·').waitFor();
  await device.pressButton('New sale');
  await device.openSection('Reports');
  await device.getHeading('Top titles').waitFor();
  await captureScreen(device, 'reports-extremes');
  await device.pressButton('Stock value');
  await captureScreen(device, 'reports-extremes-stock-value');
  await device.pressButton('Takings');
  await doubleTextSize(device);
  await captureScreen(device, 'reports-large-text');
});
