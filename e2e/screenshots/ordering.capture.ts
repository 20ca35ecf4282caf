import {captureScreen, doubleTextSize, holdRequests, saveSharedFile, test} from './support';

const ISBN = '9780306406157';

test('purchase orders', async ({device, demoOwner}) => {
  await device.signIn(demoOwner);
  await device.openSection('Ordering');
  await device.pressButton(/Order 3 ·/);
  await device.getButton('Receive').waitFor();
  await captureScreen(device, 'ordering');
  await device.pressButton('Close short');
  await captureScreen(device, 'ordering-close');
  await device.pressButton('Close order');
  await device.getText('Order 3 closed').waitFor();
  await captureScreen(device, 'ordering-closed');
  await device.pressButton(/Order 5 ·/);
  await device.pressButton('Cancel order');
  await captureScreen(device, 'ordering-cancel');
  await device.pressButton('Cancel order');
  await device.getText('Order 5 cancelled').waitFor();
  await device.pressButton(/Order 4 ·/);
  await device.pressButton('Receive');
  await device.pressButton('Everything arrived');
  await device.pressButton(/^One fewer/);
  await captureScreen(device, 'ordering-receive');
  await device.pressButton('Start again');
  await captureScreen(device, 'ordering-receive-clear');
  await device.pressButton('Keep counting');
  await device.pressButton(/^One more/);
  await device.pressButton(/^One more/);
  await device.pressButton('Book in');
  await device.getButton('Book in all').waitFor();
  await captureScreen(device, 'ordering-receive-excess');
  await device.pressButton('Check again');
  await device.pressButton(/^Quantity of/);
  await captureScreen(device, 'ordering-line-qty');
  await device.pressKeypad('1');
  await device.pressButton('Done');
  await device.pressButton(/^Cost of/);
  await captureScreen(device, 'ordering-line-cost');
  await device.pressButton('Close');
  await device.pressButton('Book in');
  await device.getButton('Done').waitFor();
  await captureScreen(device, 'ordering-received');
  await device.pressButton('Done');
  await device.pressButton('New order');
  await device.getField('Supplier').selectOption({label: 'Northgate Wholesale'});
  await captureScreen(device, 'ordering-form-empty');
  await device.pressButton('Sold since last order');
  await device.getText(/titles? suggested/).waitFor();
  await captureScreen(device, 'ordering-form-sold');
  await device.pressButton('Auto-suggest');
  await device.getButton(/^One more/).waitFor();
  await captureScreen(device, 'ordering-form');
  await device.pressButton('Save order');
  await device.pressButton('Send order');
  await captureScreen(device, 'ordering-send');
  await device.pressButton('Close');
  await doubleTextSize(device);
  await captureScreen(device, 'ordering-large-text');
  await device.pressButton('Edit');
  await captureScreen(device, 'ordering-form-large-text');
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
  await device.pressButton('Record credit');
  await captureScreen(device, 'supplier-return-credit');
  await device.pressButton('Close');
  await device.pressButton('Suppliers');
  await device.pressButton(/^Northgate/);
  await captureScreen(device, 'suppliers');
  await device.pressButton('Edit');
  await captureScreen(device, 'supplier-form');
  await device.getField('Lead days').fill('4');
  await device.pressButton('Save supplier');
  await device.getField('Delivers in 4 days').waitFor();
  await device.pressButton('Archive');
  await captureScreen(device, 'supplier-archive');
  await device.pressButton('Archive supplier');
  await device.pressButton('Archived');
  await captureScreen(device, 'supplier-archived');
});

test('a draft return, a copy put aside and a delivery without an order', async ({device, owner}) => {
  const title = await owner.post('/titles', {
    title: 'Middlemarch',
    author: 'George Eliot',
    isbn: ISBN,
    priceMinor: 1000,
    costMinor: 600,
    onHand: 4,
  });
  const supplier = await owner.post('/suppliers', {name: 'Northgate Wholesale'});
  const lines = [{titleId: title.id, qty: 1}];
  await owner.post('/supplier-returns', {clientId: crypto.randomUUID(), supplierId: supplier.id, lines});
  await owner.post('/special-orders', {
    clientId: crypto.randomUUID(),
    ...lines[0],
    name: 'Ida Marsh',
    phone: '01632 960 001',
  });
  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.pressButton('Returns');
  await device.pressButton(/Return 1 ·/);
  await device.pressButton('Edit');
  await device.pressButton('One more Middlemarch');
  await captureScreen(device, 'supplier-return-form');
  await device.pressButton('Save return');
  await device.getField('Credit expected £12.00').waitFor();
  await captureScreen(device, 'supplier-return-draft');
  await device.pressButton('Send back');
  await captureScreen(device, 'supplier-return-ship');
  await device.pressButton('Close');
  await device.pressButton('Cancel return');
  await captureScreen(device, 'supplier-return-cancel');
  await device.pressButton('Keep return');

  await device.pressButton(/^Special orders/);
  await device.pressButton(/^Middlemarch/);
  await device.pressButton('Put aside from stock');
  await device.getButton('Add to basket').waitFor();
  await captureScreen(device, 'special-order-ready');
  await device.pressButton('Cancel order');
  await captureScreen(device, 'special-order-cancel');
  await device.pressButton('Keep order');

  await device.pressButton('Orders');
  await device.pressButton('Book in');
  await device.scanWithHardware(ISBN);
  await device.getButton('One more Middlemarch').waitFor();
  await device.pressButton('Scan');
  await device.scanWithCamera('9780141439549');
  await captureScreen(device, 'delivery-scan');
  await device.pressButton('Done');
  await device.page.context().setOffline(true);
  await captureScreen(device, 'delivery-offline');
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

test('empty, loading, failed and offline states, and a 300-line order', async ({device, owner, server}) => {
  await device.signIn(owner);
  await device.openSection('Ordering');
  await device.getText('No orders yet').waitFor();
  await captureScreen(device, 'ordering-empty');
  await device.pressButton('Special orders');
  await captureScreen(device, 'special-orders-empty');
  await device.pressButton('Returns');
  await captureScreen(device, 'supplier-returns-empty');
  await device.pressButton('Suppliers');
  await captureScreen(device, 'suppliers-empty');
  await device.pressButton('Orders');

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
  const order = await owner.post('/purchase-orders', {
    clientId: crypto.randomUUID(),
    supplierId: supplier.id,
    note: 'Please deliver before noon.',
    lines,
  });
  const failRequests = await holdRequests(device.page, `${server.url}/purchase-orders/${order.id}`);
  await device.pressButton(/Order 1 ·/);
  await captureScreen(device, 'order-loading');
  failRequests();
  await device.getButton('Try again').waitFor();
  await captureScreen(device, 'order-failed');
  await device.page.unrouteAll({behavior: 'ignoreErrors'});
  await device.pressButton('Try again');
  await device.pressButton('Send order');
  await saveSharedFile(device, 'Share PDF', 'purchase-order.pdf');
  await device.page.context().setOffline(true);
  await device.pressButton('Sent');
  await captureScreen(device, 'ordering-offline');
});
