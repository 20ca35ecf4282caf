import {screen} from '@testing-library/react-native';
import {createFakeTransport, UNREACHABLE_HOST} from '../../dev/standIns/createFakeTransport';
import {createFakeReaderServices} from '../support/createFakeReaderServices';
import {buildStaff} from '../support/factories';
import {fillField, openSection, pressButton, renderSignedInApp} from '../support/renderApp';

async function openDevices(options = {}) {
  const app = await renderSignedInApp(options);
  await openSection('Settings');
  await pressButton(/^Devices/);
  return app;
}

async function connectByNetwork(buttonName, host) {
  await pressButton(buttonName);
  await fillField('Network address', host);
  await pressButton('Connect');
}

describe('Devices', () => {
  it.each([
    ['off', 'Bluetooth is off'],
    ['denied', 'Bluetooth isn’t allowed'],
  ])('explains Bluetooth state %s', async (state, expectedText) => {
    await openDevices(createFakeTransport(state));
    await pressButton('Connect a printer');

    await pressButton('Bluetooth');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers only the network where there is no Bluetooth', async () => {
    await openDevices({bluetooth: null});

    await pressButton('Connect a printer');

    expect(screen.queryByRole('button', {name: 'Bluetooth'})).toBeNull();
  });

  it('does not save a printer that cannot be reached', async () => {
    await openDevices();

    await connectByNetwork('Connect a printer', UNREACHABLE_HOST);

    expect(await screen.findByText(/It didn’t answer/)).toBeOnTheScreen();
    expect(screen.getByText('No printer')).toBeOnTheScreen();
  });

  it('prints a test page', async () => {
    const {services} = await openDevices();
    await connectByNetwork('Connect a printer', 'printer.invalid');

    await pressButton('Print a test page');

    expect(Buffer.from(services.printJobs.at(-1)).toString('latin1')).toContain('Test page');
  });

  it("does not offer a bookseller the move of another till's reader", async () => {
    const createCardTerminal = () => ({readTerminalId: async () => '52500001'});
    const {server} = await openDevices({createCardTerminal, staff: buildStaff({role: 'bookseller'})});
    server.setResponse('PUT /card-terminals/assignment', {statusCode: 409, code: 'TERMINAL_IN_USE', message: ''});

    await connectByNetwork('Connect a card reader', 'terminal.invalid');

    expect(await screen.findByText(/Another till uses this card reader/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', {name: 'Move it to this till'})).toBeNull();
  });
});

describe("The reader's status on a narrow Till", () => {
  it.each([
    [true, 'Reader ready'],
    [false, 'Reader not ready'],
  ])('is shown when isAvailable is %s', async (isAvailable, name) => {
    const {reader, readerServices} = await createFakeReaderServices();
    reader.isAvailable = isAvailable;

    await renderSignedInApp(readerServices);

    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });
});
