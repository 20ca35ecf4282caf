import {captureRequestStates} from './requestStates';
import {captureScreen, saveSharedFile, test} from './support';

test('customers', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.addToBasket('Middlemarch');
  await device.pressButton('Attach customer');
  await captureScreen(device, 'customer-picker');
  await device.pressButton('Attach customer');
  await device.pressButton(/^St Hilda/);
  await captureScreen(device, 'till-customer');

  await device.openSection('Customers');
  await device.pressButton(/^St Hilda/);
  await captureScreen(device, 'customers');
  await device.pressButton('Record payment');
  await captureScreen(device, 'customer-payment');
  await device.pressButton('Close');
  await device.pressButton('Statement');
  await device.pressButton('3 months');
  await captureScreen(device, 'customer-statement');
  await saveSharedFile(device, 'Share PDF', 'statement.pdf');
  await device.pressButton('Close');
  await device.pressButton(/BACS 78455/);
  await captureScreen(device, 'customer-reverse-payment');
  await device.pressButton('Reverse payment');
  await device.getButton('Reverse payment').waitFor({state: 'detached'});
  await device.pressButton('Erase personal details');
  await captureScreen(device, 'customer-erase');
});

test('a customer in credit', async ({device, owner, server}) => {
  const {id} = await owner.post('/customers', {name: 'Ruth Okafor', openingBalanceMinor: -2450});
  await device.signIn(owner);
  await device.openSection('Customers');
  await captureRequestStates(device, 'customer', `${server.url}/customers/${id}`, () => device.pressButton(/^Ruth/));
  await device.pressButton('Try again');
  await device.pressButton('Pay out credit');
  await device.getField('Amount (GBP)').fill('30');
  await device.pressButton('Pay out cash');
  await device.getText(/They have only/).waitFor();
  await captureScreen(device, 'customer-payout');
  await device.getField('Amount (GBP)').fill('20');
  await device.pressButton('Pay out cash');
  await device.getText('Credit paid out').waitFor();
  await captureScreen(device, 'customer-in-credit');
  await device.page.context().setOffline(true);
  await device.pressButton('Statement');
  await captureScreen(device, 'customer-statement-offline');
});

test('no customers', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Customers');
  await captureScreen(device, 'customers-empty');
  await device.pressButton('Add a customer');
  await device.getField('E-mail').fill('office@');
  await device.pressButton('Save customer');
  await captureScreen(device, 'customer-form-errors');
  await device.page.context().setOffline(true);
  await captureScreen(device, 'customer-form-offline');
});
