import {screen} from '@testing-library/react-native';
import {buildPage, buildStaff, buildTitle} from '../support/factories';
import {buildSupplier} from '../support/orderingFactories';
import {openSection, pressButton, renderSignedInApp} from '../support/renderApp';

async function renderWithSupplier(supplier, options = {}) {
  const {server} = await renderSignedInApp(options);
  server.setResponse('GET /suppliers', buildPage([supplier]));
  server.setResponse(`GET /suppliers/${supplier.id}`, supplier);
  server.setResponse('GET /purchase-orders', buildPage([]));
  return server;
}

describe('Suppliers', () => {
  it('does not offer a bookseller to add a supplier', async () => {
    await renderWithSupplier(buildSupplier({discountPct: 40}), {staff: buildStaff({role: 'bookseller'})});
    await openSection('Ordering');

    await pressButton('Suppliers');

    expect(await screen.findByText('40% off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add supplier'})).toBeNull();
  });

  it('archives a supplier after a confirmation', async () => {
    const server = await renderWithSupplier(buildSupplier());
    server.setResponse('PATCH /suppliers/supplier-1', buildSupplier({archived: true}));
    await openSection('Ordering');
    await pressButton('Suppliers');
    await pressButton(/^Northgate/);

    await pressButton('Archive');
    await pressButton('Archive supplier');

    expect(await screen.findByText('Supplier archived')).toBeOnTheScreen();
    expect(server.getBodies('PATCH /suppliers/supplier-1')).toEqual([{archived: true}]);
  });

  it('does not offer an archived supplier for a new order', async () => {
    await renderWithSupplier(buildSupplier({archived: true}));
    await openSection('Ordering');

    await pressButton('New order');

    expect(await screen.findByRole('button', {name: 'Add a supplier'})).toBeOnTheScreen();
  });

  it("still shows an archived supplier as a title's preferred supplier", async () => {
    const title = buildTitle({supplierId: 'supplier-1'});
    const server = await renderWithSupplier(buildSupplier({archived: true}));
    server.setResponse('GET /titles', buildPage([title]));
    server.setResponse(`GET /titles/${title.id}`, title);
    await openSection('Inventory');
    await pressButton(/^Middlemarch/);

    await pressButton('Edit');

    expect(await screen.findByText('Northgate (archived)', {includeHiddenElements: true})).toBeOnTheScreen();
  });
});
