import {captureScreen, test} from './support';

async function saveSharedFile(device, buttonName, fileName) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.pressButton(buttonName)]);
  await download.saveAs(`screenshots/${fileName}`);
}

test('purchase orders', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Ordering');
  await device.pressButton(/Order 3 ·/);
  await device.getButton('Receive').waitFor();
  await captureScreen(device, 'ordering');
  await device.pressButton(/Order 4 ·/);
  await device.pressButton('Receive');
  await device.pressButton('Everything arrived');
  await device.pressButton(/^One fewer/);
  await captureScreen(device, 'ordering-receive');
  await device.pressButton('Book in');
  await device.getButton('Done').waitFor();
  await captureScreen(device, 'ordering-received');
  await device.pressButton('Done');
  await device.pressButton('New order');
  await device.getField('Supplier').selectOption({label: 'Northgate Wholesale'});
  await device.pressButton('Auto-suggest');
  await device.getButton(/^One more/).waitFor();
  await captureScreen(device, 'ordering-form');
  await device.pressButton('Save order');
  await device.pressButton('Send order');
  await captureScreen(device, 'ordering-send');
});

test('special orders, returns and suppliers', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.pressButton('Special orders');
  await device.getButton(/Ready$/).waitFor();
  await captureScreen(device, 'special-orders-till');
  await device.pressButton('Close');
  await device.openSection('Ordering');
  await device.pressButton(/^Special orders/);
  await device.pressButton(/ · .*Waiting$/);
  await captureScreen(device, 'special-orders');
  await device.pressButton('Returns');
  await device.pressButton(/Return 1 ·/);
  await saveSharedFile(device, 'Returns note', 'returns-note.pdf');
  await captureScreen(device, 'supplier-returns');
  await device.pressButton('Suppliers');
  await device.pressButton(/^Northgate/);
  await captureScreen(device, 'suppliers');
  await device.pressButton('Edit');
  await captureScreen(device, 'supplier-form');
});

test('ordering from a title', async ({device, demoOwner}) => {
  const {items} = await demoOwner.get('/order-suggestions');
  const {title} = items.find(item => item.onOrderQty > 0);
  await device.signIn(demoOwner);
  await device.openSection('Inventory');
  await device.getField('Title, author or ISBN').fill(title);
  await device.pressButton(new RegExp(`^${title}`));
  await device.getButton('Order').waitFor();
  await captureScreen(device, 'title-on-order');
  await device.pressButton('Order');
  await captureScreen(device, 'title-order-sheet');
  await device.pressButton('Order for a customer');
  await captureScreen(device, 'special-order-form');
});

test('empty and offline states, and a 300-line order', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.getText('No orders yet').waitFor();
  await captureScreen(device, 'ordering-empty');

  const supplier = await owner.post('/suppliers', {name: 'Northgate Wholesale', accountRef: 'HLB-2041'});
  const titles = await Promise.all(
    Array.from({length: 300}, (_, index) =>
      owner.post('/titles', {
        title: `${index % 9 === 0 ? 'The Life and Strange Surprising Adventures of Robinson Crusoe' : 'Collected Letters'}, Volume ${index + 1}`,
        author: 'Daniel Defoe',
        barcode: `${10_000_000_000_000 + index}`,
        priceMinor: 1299,
        costMinor: 780,
      }),
    ),
  );
  const lines = titles.map((title, index) => ({titleId: title.id, qtyOrdered: (index % 12) + 1}));
  await owner.post('/purchase-orders', {
    clientId: crypto.randomUUID(),
    supplierId: supplier.id,
    note: 'Please deliver before noon.',
    lines,
  });
  await device.pressButton(/Order 1 ·/);
  await device.pressButton('Send order');
  await saveSharedFile(device, 'Share PDF', 'purchase-order.pdf');
  await device.page.context().setOffline(true);
  await device.pressButton('Sent');
  await captureScreen(device, 'ordering-offline');
});
