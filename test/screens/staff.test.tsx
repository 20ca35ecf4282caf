import {act, screen} from '@testing-library/react-native';
import {TOKEN_KEY} from '../../src/features/session/sessionThunks';
import {buildPage, buildShop, buildStaff} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, openSection, pressButton, pressKeypad, renderSignedInApp} from '../support/renderApp';
import {setWindowSize} from '../support/setWindowSize';

const OWNER = {...buildStaff(), hasPin: true};
const MANAGER = {...buildStaff({id: 'staff-2', name: 'Tom Manager', role: 'manager'}), hasPin: true};

async function renderWithStaff() {
  const server = new FakeServer();
  server.setResponse('GET /staff', buildPage([OWNER, MANAGER]));
  let notifyNetwork;
  const network = {
    subscribe(listener) {
      notifyNetwork = listener;
      listener(true);
      return () => {};
    },
  };
  const app = await renderSignedInApp({server, network});
  return {...app, setConnected: isConnected => act(async () => notifyNetwork(isConnected))};
}

describe('Switching staff', () => {
  it("stores the other person's token after their PIN", async () => {
    const {server, services} = await renderWithStaff();
    server.setResponse('POST /auth/switch', {token: 'token-2', staff: MANAGER, shop: buildShop()});
    await pressButton('Signed in as Ada Owner');
    await pressButton('Tom Manager');
    server.setResponse('GET /auth/session', {staff: MANAGER, shop: buildShop()});

    await pressKeypad('123456');

    expect(await screen.findByLabelText('Signed in as Tom Manager')).toBeOnTheScreen();
    expect(await services.secureStorage.getItem(TOKEN_KEY)).toBe('token-2');
  });

  it('keeps the typed digits when the device rotates', async () => {
    await renderWithStaff();
    await pressButton('Signed in as Ada Owner');
    await pressButton('Tom Manager');
    await pressKeypad('123');

    await setWindowSize({width: 1200, height: 800});

    expect(screen.getByLabelText('3 of 6 digits entered')).toBeOnTheScreen();
  });

  it('shows a wrong PIN and clears the digits', async () => {
    const {server} = await renderWithStaff();
    server.setResponse('POST /auth/switch', {statusCode: 403, code: 'INVALID_PIN', message: ''});
    await pressButton('Signed in as Ada Owner');
    await pressButton('Tom Manager');

    await pressKeypad('000000');

    expect(await screen.findByText('That PIN isn’t right. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });

  it("hides the manager's screens from a seller chosen offline, also after reconnecting", async () => {
    const {setConnected} = await renderWithStaff();
    await setConnected(false);
    await pressButton('Signed in as Ada Owner');
    await pressButton('Tom Manager');

    await setConnected(true);

    expect(await screen.findByText(/Back online. Enter your PIN/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Signed in as Tom Manager')).toBeOnTheScreen();
    await pressButton('Menu');
    expect(screen.queryByRole('link', {name: 'Reports'})).toBeNull();
  });

  it('closes a screen with unsaved changes when someone else takes the till', async () => {
    const {setConnected} = await renderWithStaff();
    await openSection('Settings');
    await pressButton(/^Shop/);
    await fillField('Shop name', 'Other Books');
    await setConnected(false);
    // Only the rail offers the switch on a settings page.
    await setWindowSize({width: 1200, height: 800});
    await pressButton('Signed in as Ada Owner');

    await pressButton('Tom Manager');

    expect(screen.queryByLabelText('Shop name', {includeHiddenElements: true})).toBeNull();
  });

  it("closes a manager's screen when their role is lowered", async () => {
    const {server, setConnected} = await renderWithStaff();
    await openSection('Reports');
    await screen.findByRole('button', {name: 'Export CSV'});

    server.setResponse('GET /auth/session', {staff: buildStaff({role: 'bookseller'}), shop: buildShop()});
    await setConnected(true);

    expect(await screen.findByText('The basket is empty')).toBeOnTheScreen();
  });

  it('saves no PIN when its two entries differ', async () => {
    const {server} = await renderWithStaff();
    await pressButton('Signed in as Ada Owner');
    await pressButton('Change PIN');

    await pressKeypad('123456123457');

    expect(await screen.findByText(/didn’t match/)).toBeOnTheScreen();
    expect(server.getBodies('PUT /staff/staff-1/pin')).toEqual([]);
  });
});

describe('The rail', () => {
  it('marks Settings on a settings page that another section opened', async () => {
    await renderWithStaff();
    await openSection('Online');
    await setWindowSize({width: 1200, height: 800});

    await pressButton('Website');

    expect(await screen.findByRole('link', {name: 'Settings', selected: true})).toBeOnTheScreen();
  });
});

describe('Staff screen', () => {
  it('shows a duplicate address beside its field', async () => {
    const {server} = await renderWithStaff();
    const error = {statusCode: 409, code: 'DUPLICATE_STAFF_EMAIL', message: '', details: {field: 'email'}};
    server.setResponse('POST /staff', error);
    await openSection('Settings');
    await pressButton(/^Staff/);
    await pressButton('Add person');

    await fillField('Name', 'Priya');
    await fillField('E-mail', 'ada@example.com');
    await pressButton('Add to staff');

    expect(await screen.findByText(/Someone already has this address/)).toBeOnTheScreen();
  });
});
