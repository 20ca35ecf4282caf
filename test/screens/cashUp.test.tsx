import {screen, waitFor} from '@testing-library/react-native';
import {buildPage, buildTitle} from '../support/factories';
import {openSection, pressButton, pressKeypad, renderSignedInApp} from '../support/renderApp';
import {setWindowSize} from '../support/setWindowSize';

function buildCashUp() {
  return {
    id: 'cash-up-1',
    tillId: 'till-1',
    tillName: 'Front counter',
    openingFloat: 5000,
    openedAt: '2026-06-01T10:00:00.000Z',
    openedBy: {name: 'Ada Owner'},
    closedAt: null,
    closedBy: null,
    note: '',
    tenderTotals: [],
    movements: [],
    paidIn: 0,
    paidOut: 0,
    expectedCash: 5000,
    countedCash: null,
    variance: null,
    lateCash: 0,
  };
}

/** Lists one open cash-up of this till, which expects 5000. */
async function listCashUps(server) {
  let cashUp = buildCashUp();
  server.setResponse('GET /cash-ups', ({query}) => {
    cashUp = {...cashUp, tillId: query.get('tillId') ?? cashUp.tillId};
    return buildPage([cashUp]);
  });
  server.setResponse('GET /cash-ups/cash-up-1', () => cashUp);
  await openSection('Sales');
  await pressButton('Cash-up');
}

async function openCashUp(server) {
  await listCashUps(server);
  await pressButton(/^Front counter/);
}

describe('Cash-up', () => {
  it('adds up notes and coins and shows the difference before closing', async () => {
    const {server} = await renderSignedInApp();
    await openCashUp(server);
    await pressButton('Count and close');

    await pressButton('Count notes and coins');
    await pressButton('One more £50.00');
    await pressButton('One more £0.20');
    await pressButton('Use £50.20');

    expect(await screen.findByLabelText('Difference £0.20 over')).toBeOnTheScreen();
  });

  it('keeps the count of the preselected cash-up open when the device rotates', async () => {
    const {server} = await renderSignedInApp();
    await listCashUps(server);
    await setWindowSize({width: 1200, height: 800});
    await pressButton('Count and close');

    await setWindowSize({width: 800, height: 1200});

    expect(screen.getByRole('button', {name: 'Close cash-up'})).toBeOnTheScreen();
  });

  it('asks before discarding a count', async () => {
    const {server} = await renderSignedInApp();
    await openCashUp(server);
    await pressButton('Count and close');
    await pressButton('Count notes and coins');
    await pressButton('One more £50.00');
    await pressButton('Use £50.00');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes an untouched count without a question', async () => {
    const {server} = await renderSignedInApp();
    await openCashUp(server);
    await pressButton('Count and close');

    await pressButton('Close');

    expect(screen.queryByRole('button', {name: 'Close cash-up'})).toBeNull();
  });

  it('repeats the same request when saving a float is retried', async () => {
    const {server} = await renderSignedInApp();
    server.setResponse('GET /cash-ups', buildPage([{...buildCashUp(), closedAt: '2026-06-01T17:00:00.000Z'}]));
    server.setResponse('POST /cash-ups', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});
    await openSection('Sales');
    await pressButton('Cash-up');
    await pressButton('Open a float');
    await pressButton('Save float');
    await screen.findByText(/went wrong/);

    await pressButton('Save float');

    await waitFor(() => expect(server.getBodies('POST /cash-ups')).toHaveLength(2));
    const [first, repeat] = server.getBodies('POST /cash-ups');
    expect(repeat).toEqual(first);
  });

  it('requires a reason for paying out', async () => {
    const {server} = await renderSignedInApp();
    await openCashUp(server);

    await pressButton('Pay out');
    await pressButton('Pay out');

    expect(await screen.findByText('Say what it is for.')).toBeOnTheScreen();
  });

  it('warns about a sale that has not synced', async () => {
    const {server} = await renderSignedInApp({titles: [buildTitle()]});
    server.setResponse('POST /sales', {statusCode: 404, code: 'NOT_FOUND', message: ''});
    await pressButton(/^Middlemarch/);
    await pressButton('Pay £10.00');
    await pressKeypad('1000');
    await pressButton('Complete sale');
    await pressButton('New sale');

    await openCashUp(server);

    expect(await screen.findByText(/leaves out 1 sale still waiting to sync/)).toBeOnTheScreen();
  });
});
