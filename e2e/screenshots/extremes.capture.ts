import {captureScreen, doubleTextSize, LONG_TITLE, test} from './support';

async function captureCheckout(device, name) {
  await captureScreen(device, `${name}-till`);
  await device.pressButton(/^Pay /);
  await captureScreen(device, `${name}-payment`);
  await device.pressButton('Complete sale');
  await device.getButton('New sale').waitFor();
  await captureScreen(device, `${name}-receipt`);
}

/** Continues from the receipt of the newest sale. */
async function captureReturn(device, name) {
  await device.pressButton('New sale');
  await device.openSection('Sales');
  await device.page
    .getByRole('button', {name: /Receipt \d+ · Today/})
    .first()
    .click();
  await captureScreen(device, `${name}-sale`);
  await device.pressButton('Return items');
  await device.pressButton('Return everything');
  await captureScreen(device, `${name}-new-return`);
  await device.pressButton(/^Refund £/);
  await device.getButton('Done').waitFor();
  await captureScreen(device, `${name}-refund`);
  await device.pressButton('Done');
}

test('a 180-character title and a seven-digit total', async ({device, owner}) => {
  await owner.post('/titles', {title: LONG_TITLE, author: 'Daniel Defoe', priceMinor: 4_999_999, onHand: 2});
  await device.signIn(owner);
  await device.addToBasket('The Life');
  await device.pressButton(/^One more/);
  await captureCheckout(device, 'long-title');
  await captureReturn(device, 'long-title');
});

test('a 60-line basket', async ({device, owner}) => {
  const barcodes = Array.from({length: 60}, (_, index) => `SHOP${1000 + index}`);
  for (const [index, barcode] of barcodes.entries()) {
    await owner.post('/titles', {title: `Collected Works, Volume ${index + 1}`, barcode, priceMinor: 1299, onHand: 1});
  }
  await device.signIn(owner);
  for (const barcode of barcodes) await device.scanWithHardware(barcode);
  await captureCheckout(device, 'long-basket');
});

test('200% text', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  for (const title of ['Middlemarch', 'Tote bag', 'Jane Eyre']) await device.addToBasket(title);
  await doubleTextSize(device);
  await captureCheckout(device, 'large-text');
  await captureReturn(device, 'large-text');
  await device.openSection('Customers');
  await device.pressButton(/^St Hilda/);
  await captureScreen(device, 'large-text-customer');
});
