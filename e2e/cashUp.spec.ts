import {expect, test} from './support/fixtures';

async function enterAmount(device, label, digits) {
  await device.pressButton(new RegExp(`^${label}:`));
  await device.pressKeypad(digits);
  await device.pressButton('Set amount');
}

test('a bookseller opens a float, sells and counts the drawer', async ({device, owner, createStaff}) => {
  await owner.post('/titles', {title: 'Middlemarch', priceMinor: 1000, onHand: 5});
  await device.signIn(await createStaff('bookseller'));
  await device.openSection('Sales');
  await device.pressButton('Cash-up');
  await device.pressButton('Open a float');
  await enterAmount(device, 'Cash in the drawer', '5000');
  await device.pressButton('Save float');
  await expect(device.getField('Expected £50.00')).toBeVisible();

  await device.openSection('Till');
  await device.addToBasket('Middlemarch');
  await device.pressButton('Pay £10.00');
  await device.pressKeypad('1000');
  await device.pressButton('Complete sale');
  await device.pressButton('New sale');

  await device.openSection('Sales');
  await device.pressButton('Cash-up');
  await device.pressButton('Count and close');
  await enterAmount(device, 'Cash counted', '5950');
  await device.pressButton('Close cash-up');

  await expect(device.getButton(/^Till 1.*£0\.50 short/)).toBeVisible();
});
