import {captureScreen, doubleTextSize, test} from './support';

// `owner` creates the shop, without which any address may sign in.
test('sign-in errors', async ({device, owner: _owner}) => {
  await device.openApp();
  await device.pressButton(/^Server: /);
  await device.pressButton('Sign in');
  await captureScreen(device, 'sign-in-server');
  await device.submitSignIn('stranger@example.com');
  await device.getText('Ask your manager to add you').waitFor();
  await captureScreen(device, 'sign-in-unknown');
  await doubleTextSize(device);
  await captureScreen(device, 'sign-in-large-text');
});

test('shop settings and appearance', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Settings');
  await device.pressButton(/^Time zone/);
  await captureScreen(device, 'shop-settings-time-zone');
  await device.pressButton('Close');
  await device.getField('Refund limit (GBP)').fill('fifty');
  await device.pressButton('Save');
  await device.page.context().setOffline(true);
  await captureScreen(device, 'shop-settings-offline');
  await device.pressButton(/^Appearance/);
  await captureScreen(device, 'shop-settings-discard');
  await device.pressButton(/^Discard/);
  await device.page.context().setOffline(false);
  await captureScreen(device, 'appearance');
});

test('the menu and the list of settings on a phone', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.page.setViewportSize({width: 390, height: 844});
  await device.pressButton('Menu');
  await device.page.screenshot({path: 'screenshots/menu.phone.light.png', animations: 'disabled'});
  await device.page.getByRole('link', {name: 'Settings'}).click();
  await device.getHeading('Settings').waitFor();
  await device.page.screenshot({path: 'screenshots/settings.phone.light.png', animations: 'disabled'});
});

test('settings at 200% text', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await doubleTextSize(device);
  await device.openSection('Settings');
  for (const page of ['Staff', 'Devices', 'Website']) {
    await device.pressButton(new RegExp(`^${page}`));
    await captureScreen(device, `${page.toLowerCase()}-large-text`);
  }
  await device.pressButton(/^Signed in as/);
  await captureScreen(device, 'switch-staff-large-text');
});
