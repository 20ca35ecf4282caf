import {captureRequestStates, rejectRequests} from './requestStates';
import {captureScreen, test} from './support';

async function openSync(device) {
  await device.openSection('Settings');
  await device.pressButton(/^Sync/);
}

test('Sync without content', async ({device, owner, server}) => {
  await device.signIn(owner);
  await openSync(device);
  await captureScreen(device, 'sync-empty');
  await captureRequestStates(device, 'price-differences', `${server.url}/price-differences`, () =>
    device.pressButton('Price differences'),
  );
  await captureRequestStates(device, 'removed-sales', `${server.url}/removed-sales`, () =>
    device.pressButton('Removed'),
  );
  await device.pressButton('Try again');
  await device.getText('No removed sales').waitFor();
  await captureScreen(device, 'removed-sales-empty');
});

test('removing a refused sale', async ({device, demoOwner, server}) => {
  await device.signIn(demoOwner);
  await rejectRequests(device.page, `${server.url}/sales`, 404, 'NOT_FOUND');
  for (const title of ['Middlemarch', 'Tote bag']) await device.addToBasket(title);
  await device.pressButton(/^Pay /);
  await device.pressButton('Complete sale');
  await device.pressButton('New sale');
  await device.pressButton(/couldn’t be sent/);
  await device.pressButton('Remove');
  await device.pressButton('Remove sale');
  await captureScreen(device, 'sync-remove-errors');
  await device.getField('Reason').fill('Rung up again as receipt 1483');
  await device.pressButton('Remove sale');
  await device.getText('Every sale has been sent').waitFor();
  await device.pressButton('Removed');
  await device.getText(/^Removed by/).waitFor();
  await device.page.context().setOffline(true);
  await captureScreen(device, 'removed-sales-offline');
});
