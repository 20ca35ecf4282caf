import {screen, waitFor} from '@testing-library/react-native';
import {buildPage, buildShop, buildTitle} from '../support/factories';
import {fillField, openSection, pressButton, renderSignedInApp, scanCode} from '../support/renderApp';

const ISBN = '9780306406157';

async function openInventory({titles = [], currency = 'GBP'} = {}) {
  const {server} = await renderSignedInApp({titles, shop: buildShop({currency})});
  server.setResponse('GET /titles', buildPage(titles));
  server.setResponse('POST /titles', buildTitle());
  for (const title of titles) server.setResponse(`GET /titles/${title.id}`, title);
  await openSection('Inventory');
  return server;
}

async function submitNewTitle(price) {
  await pressButton('Add title');
  await fillField('Title', 'Emma');
  await fillField(/^Price/, price);
  await pressButton('Save title');
}

describe('Inventory', () => {
  it.each([
    ['JPY', '1500', 1500],
    ['JOD', '4.250', 4250],
  ])('saves a %s price typed as %s as %i', async (currency, price, priceMinor) => {
    const server = await openInventory({currency});

    await submitNewTitle(price);

    await waitFor(() => expect(server.getBodies('POST /titles')).toMatchObject([{priceMinor}]));
  });

  it('refuses decimals in a JPY price', async () => {
    await openInventory({currency: 'JPY'});

    await submitNewTitle('15.5');

    expect(await screen.findByText('Enter an amount such as 1250.')).toBeOnTheScreen();
  });

  it("shows the server's refusal and keeps what was typed", async () => {
    const server = await openInventory();
    server.setResponse('POST /titles', {
      statusCode: 409,
      code: 'DUPLICATE_ISBN',
      message: '',
      details: {field: 'isbn'},
    });

    await submitNewTitle('7.99');

    expect(await screen.findByText(/already has this ISBN/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Emma');
  });

  it('asks before discarding typed text', async () => {
    await openInventory();
    await pressButton('Add title');
    await fillField('Title', 'Emma');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('sends only the edited fields', async () => {
    const title = buildTitle();
    const server = await openInventory({titles: [title]});
    await pressButton(/^Middlemarch/);
    await pressButton('Edit');

    await fillField('Location', 'A1');
    await pressButton('Save title');

    await waitFor(() => expect(server.getBodies(`PATCH /titles/${title.id}`)).toEqual([{location: 'A1'}]));
  });

  it('shows the Flagged and Archived filters only when they list a title', async () => {
    const {server} = await renderSignedInApp();
    server.setResponse('GET /titles/counts', {all: 3, lowStock: 0, outOfStock: 0, onWeb: 0, flagged: 1, archived: 0});

    await openSection('Inventory');

    expect(await screen.findByRole('button', {name: 'Flagged 1'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Archived/})).toBeNull();
  });

  it('reloads a title and its history with one retry', async () => {
    const title = buildTitle();
    const server = await openInventory({titles: [title]});
    server.setResponse(`GET /titles/${title.id}`, {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await pressButton(/^Middlemarch/);
    await screen.findByRole('button', {name: 'Try again'});
    server.setResponse(`GET /titles/${title.id}`, title);
    server.setResponse(`GET /titles/${title.id}/movements`, buildPage([]));

    await pressButton('Try again');

    expect(await screen.findByText('No stock has moved yet.')).toBeOnTheScreen();
  });

  it('opens a scanned title', async () => {
    await openInventory({titles: [buildTitle({isbn: ISBN})]});

    await scanCode(ISBN);

    expect(await screen.findByRole('heading', {name: 'Middlemarch'})).toBeOnTheScreen();
  });

  it('selects the Archived filter for a scanned archived title', async () => {
    const {server} = await renderSignedInApp({titles: [buildTitle(), buildTitle({isbn: ISBN, archived: true})]});
    await openSection('Inventory');

    await scanCode(ISBN);

    const findLastListRequest = () => server.requests.findLast(request => request.route === 'GET /titles');
    await waitFor(() => expect(findLastListRequest().query.get('filter')).toBe('archived'));
  });

  it('offers to create a title from an unknown scanned ISBN', async () => {
    await openInventory();
    await scanCode(ISBN);

    await pressButton('Create title');

    expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue(ISBN);
  });

  it.each([
    ['Take out of stock', 3],
    ['Add to stock', 7],
  ])('previews "%s" of 2 copies from 5 as %i on hand', async (directionLabel, expectedQty) => {
    await openInventory({titles: [buildTitle({onHand: 5})]});
    await pressButton(/^Middlemarch/);
    await pressButton('Adjust stock');

    await pressButton(directionLabel);
    await fillField('Copies', '2');

    expect(await screen.findByText(`That makes ${expectedQty} on hand.`)).toBeOnTheScreen();
  });

  it('needs a reason for a stock adjustment', async () => {
    await openInventory({titles: [buildTitle()]});
    await pressButton(/^Middlemarch/);
    await pressButton('Adjust stock');

    await pressButton('Save adjustment');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });
});
