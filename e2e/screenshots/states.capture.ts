import {captureScreen, holdRequests, test} from './support';

const LISTS = [
  {section: 'Sales', path: '/sales'},
  {section: 'Returns', path: '/returns'},
  {section: 'Customers', path: '/customers'},
  {section: 'Sales', buttonNames: ['Cash-up'], path: '/cash-ups'},
  {section: 'Inventory', path: '/titles'},
  {section: 'Inventory', buttonNames: ['Tools', /^Stocktake/], path: '/stocktakes'},
  {section: 'Inventory', buttonNames: ['Import a file'], path: '/imports'},
  {section: 'Ordering', path: '/purchase-orders'},
  {section: 'Ordering', buttonNames: ['Special orders'], path: '/special-orders'},
  {section: 'Ordering', buttonNames: ['Returns'], path: '/supplier-returns'},
  {section: 'Ordering', buttonNames: ['Suppliers'], path: '/suppliers'},
  {section: 'Online', path: '/web-orders'},
  {section: 'Settings', buttonNames: [/^Staff/], path: '/staff'},
  {section: 'Settings', buttonNames: [/^Website/], path: '/website'},
  {section: 'Reports', path: '/reports'},
];

for (const {section, buttonNames = [], path} of LISTS) {
  test(`${path} while loading, failed and offline`, async ({device, owner, server}) => {
    const name = path.slice(1);
    await device.signIn(owner);
    const failRequests = await holdRequests(device.page, server.url + path);
    await device.openSection(section);
    for (const buttonName of buttonNames) await device.pressButton(buttonName);
    await captureScreen(device, `${name}-loading`);
    failRequests();
    await device.getButton('Try again').waitFor();
    await captureScreen(device, `${name}-failed`);
    await device.page.unrouteAll({behavior: 'ignoreErrors'});
    await device.page.context().setOffline(true);
    await device.pressButton('Try again');
    await captureScreen(device, `${name}-unreachable`);
  });
}

test('sign-in without a connection', async ({device}) => {
  await device.openApp();
  await device.getField('E-mail').fill('ada@example.com');
  await device.page.context().setOffline(true);
  await device.pressButton('Sign in');
  await captureScreen(device, 'sign-in-offline');
});

test('the camera after a scan', async ({device, owner}) => {
  await owner.post('/titles', {title: 'Middlemarch', isbn: '9780306406157', priceMinor: 1000, onHand: 3});
  await device.signIn(owner);
  await device.pressButton('Scan');
  await device.scanWithCamera('9780306406157');
  await captureScreen(device, 'scan');
});
