import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {StandaloneTerminal} from '../../src/services/cardReader/StandaloneTerminal';
import {ACK, NAK} from '../../src/services/cardReader/zvt/framing';
import {ZvtTerminal} from '../../src/services/cardReader/zvt/ZvtTerminal';
import {CARD_NUMBER, SimulatedZvtTerminal, TERMINAL_ID} from '../support/SimulatedZvtTerminal';

const ADDRESSES = {
  bluetooth: {kind: 'bluetooth', address: '00:00:00:00:00:01', name: 'Terminal'},
  tcp: {kind: 'tcp', host: 'terminal.invalid', port: 20007},
};
const LONGEST_DIALOGUE_MS = 300_000;

let terminal;
let storage;

function resetDevices() {
  terminal = new SimulatedZvtTerminal();
  storage = createMemoryStorage();
}

/** Each driver stands for a new start of the app. */
function createDriver(kind) {
  return new ZvtTerminal(
    {address: ADDRESSES[kind], password: '000000', currency: 'GBP'},
    terminal.openConnection,
    storage,
  );
}

async function runToEnd(promise) {
  await jest.advanceTimersByTimeAsync(LONGEST_DIALOGUE_MS);
  return promise;
}

const chargeCard = (driver, options = {}) => driver.charge(1800, 'sale-1', {attemptId: 'attempt-1', ...options});
const countAuthorisations = () => terminal.receivedApdus.filter(hex => hex.startsWith('0601')).length;

beforeEach(() => {
  jest.useFakeTimers();
  resetDevices();
});
afterEach(() => jest.useRealTimers());

describe.each(['bluetooth', 'tcp'])('ZvtTerminal over %s', kind => {
  it('returns an approval with the card name and last four digits', async () => {
    expect(await runToEnd(chargeCard(createDriver(kind)))).toEqual({
      status: 'approved',
      message: 'Approved',
      processorRef: `${TERMINAL_ID}-0111-2-2`,
      cardName: 'VISA',
      cardLast4: '1111',
    });
    expect(terminal.chargedAmount).toBe(1800);
  });

  it('never stores the card number', async () => {
    await runToEnd(chargeCard(createDriver(kind)));

    expect(await storage.getItem('cardAttempts')).not.toContain(CARD_NUMBER.slice(0, 6));
  });

  it('reports progress', async () => {
    const onProgress = jest.fn();

    await runToEnd(chargeCard(createDriver(kind), {onProgress}));

    expect(onProgress.mock.calls.flat()).toEqual(['Connecting to the card reader', 'Waiting for the card']);
  });

  it('words a decline', async () => {
    terminal.resultCode = 0x71;

    expect(await runToEnd(chargeCard(createDriver(kind)))).toMatchObject({
      status: 'declined',
      message: 'Not enough funds on the card. (code 71)',
    });
  });

  it('refunds', async () => {
    await runToEnd(createDriver(kind).refund('original', 900, {attemptId: 'attempt-1'}));

    expect(terminal.chargedAmount).toBe(-900);
  });

  it('returns the total of the end of day', async () => {
    const driver = createDriver(kind);
    await runToEnd(chargeCard(driver));

    expect(await runToEnd(driver.runEndOfDay())).toEqual({total: 1800});
  });

  it('is cancelled when the terminal is unreachable', async () => {
    terminal.isReachable = false;

    expect(await runToEnd(chargeCard(createDriver(kind)))).toMatchObject({status: 'cancelled'});
  });

  it('does not charge again for a repeated attemptId', async () => {
    await runToEnd(chargeCard(createDriver(kind)));

    expect(await runToEnd(chargeCard(createDriver(kind)))).toMatchObject({status: 'approved'});
    expect(countAuthorisations()).toBe(1);
  });

  it.each([
    {acceptsAbort: true, expectedStatus: 'cancelled'},
    {acceptsAbort: false, expectedStatus: 'approved'},
  ])('is $expectedStatus after an abort when acceptsAbort is $acceptsAbort', async ({acceptsAbort, expectedStatus}) => {
    terminal.acceptsAbort = acceptsAbort;
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 1000);

    expect(await runToEnd(chargeCard(createDriver(kind), {signal: controller.signal}))).toMatchObject({
      status: expectedStatus,
    });
  });

  it('is unknown after 60 s, and resolves to an approval that arrives later', async () => {
    Object.assign(terminal, {cardDelayMs: 70_000, acceptsAbort: false});
    const driver = createDriver(kind);
    const result = chargeCard(driver);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toMatchObject({status: 'unknown'});
    expect(await runToEnd(driver.resolveAttempt('attempt-1'))).toMatchObject({status: 'approved'});
    expect(terminal.chargedAmount).toBe(1800);
  });

  it('does not accept a late approval after staff have recorded that nothing was taken', async () => {
    Object.assign(terminal, {cardDelayMs: 120_000, acceptsAbort: false});
    void chargeCard(createDriver(kind));
    await jest.advanceTimersByTimeAsync(60_000);

    await runToEnd(new StandaloneTerminal(storage, async () => ({status: 'cancelled'})).resolveAttempt('attempt-1'));

    expect(terminal.chargedAmount).toBe(0);
  });

  it('does not acknowledge an approval that it cannot store', async () => {
    const {setItem} = storage;
    storage.setItem = (key, value) =>
      value.includes('approved') ? Promise.reject(new Error('Disk full')) : setItem(key, value);

    expect(await runToEnd(chargeCard(createDriver(kind)))).toMatchObject({status: 'unknown'});
    expect(terminal.chargedAmount).toBe(0);
  });

  it('reads data that arrives one byte at a time', async () => {
    terminal.chunkSize = 1;

    expect(await runToEnd(chargeCard(createDriver(kind)))).toMatchObject({status: 'approved'});
  });

  it.each([
    {reportsDisconnection: true, reportsAutomaticReversal: true},
    {reportsDisconnection: true, reportsAutomaticReversal: false},
    {reportsDisconnection: false, reportsAutomaticReversal: true},
  ])('agrees with the terminal after a disconnection at each step and a restart: %j', async behaviour => {
    await runToEnd(chargeCard(createDriver(kind)));
    const {stepCount} = terminal;

    for (let disconnectionStep = 1; disconnectionStep <= stepCount; disconnectionStep++) {
      resetDevices();
      Object.assign(terminal, {...behaviour, disconnectionStep});
      const firstResult = await runToEnd(chargeCard(createDriver(kind)));

      const {status} = await runToEnd(createDriver(kind).resolveAttempt('attempt-1'));

      const expectedStatus = terminal.chargedAmount === 1800 ? 'approved' : 'cancelled';
      expect({disconnectionStep, status}).toEqual({disconnectionStep, status: expectedStatus});
      expect(['unknown', expectedStatus]).toContain(firstResult.status);
      expect([0, 1800]).toContain(terminal.chargedAmount);
    }
  });
});

describe('ZvtTerminal recovery', () => {
  /** Over TCP, the step in which the terminal sends the payment's completion. */
  const COMPLETION_STEP = 17;

  it('settles an open attempt before the next one replaces the last transaction', async () => {
    terminal.disconnectionStep = COMPLETION_STEP;
    const driver = createDriver('tcp');
    expect(await runToEnd(chargeCard(driver))).toMatchObject({status: 'unknown'});

    await runToEnd(driver.charge(500, 'sale-2', {attemptId: 'attempt-2'}));

    expect(await runToEnd(driver.resolveAttempt('attempt-1'))).toMatchObject({status: 'approved'});
  });

  it('stays unknown when the terminal cannot repeat its last transaction', async () => {
    terminal.disconnectionStep = COMPLETION_STEP;
    await runToEnd(chargeCard(createDriver('tcp')));
    terminal.supportsRepeatReceipt = false;

    expect(await runToEnd(createDriver('tcp').resolveAttempt('attempt-1'))).toMatchObject({status: 'unknown'});
  });
});

describe('ZvtTerminal on a noisy serial link', () => {
  const invertByte = (frame, index) => frame.with(index % frame.length, frame[index % frame.length] ^ 0xff);

  it.each(Array.from({length: 16}, (_, index) => index))(
    'recovers when byte %i of every frame is corrupt',
    async index => {
      terminal.distortFrame = frame => [invertByte(frame, index)];

      expect(await runToEnd(chargeCard(createDriver('bluetooth')))).toMatchObject({status: 'approved'});
      expect(terminal.chargedAmount).toBe(1800);
    },
  );

  it('handles each repeated frame once', async () => {
    terminal.distortFrame = frame => [frame, frame];
    const onProgress = jest.fn();

    expect(await runToEnd(chargeCard(createDriver('bluetooth'), {onProgress}))).toMatchObject({status: 'approved'});
    expect(onProgress).toHaveBeenCalledTimes(2);
  });

  it('repeats a frame after a NAK', async () => {
    let frameCount = 0;
    terminal.chooseReply = () => (frameCount++ % 2 === 0 ? NAK : ACK);

    expect(await runToEnd(chargeCard(createDriver('bluetooth')))).toMatchObject({status: 'approved'});
  });

  it('does not repeat a payment command whose ACK was lost', async () => {
    terminal.chooseReply = ({command}) => (command === 0x0601 ? null : ACK);

    expect(await runToEnd(chargeCard(createDriver('bluetooth')))).toMatchObject({status: 'approved'});
    expect(countAuthorisations()).toBe(1);
  });
});
