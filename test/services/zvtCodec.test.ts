import fc from 'fast-check';
import {decodeApdu, encodeApdu, formatHex} from '../../src/services/cardReader/zvt/apdu';
import {createCommands} from '../../src/services/cardReader/zvt/commands';
import {decodeFields} from '../../src/services/cardReader/zvt/fields';
import {encodeFrame, FrameDecoder} from '../../src/services/cardReader/zvt/framing';
import {parseHex} from '../support/SimulatedZvtTerminal';

const FUZZ_OPTIONS = {seed: 20_007, numRuns: 2000};
const commands = createCommands({password: '000000', currency: 'EUR'});

const decodeStatus = hex => decodeFields({command: 0x040f, data: parseHex(hex)});

describe('commands', () => {
  it.each([
    ['registration', commands.createRegistration(), '1002 060008 000000 18 0978 0600 1003 B707'],
    ['authorisation', commands.createAuthorisation(11_000), '1002 06010A 04 00000001101000 490978 1003 F2FF'],
    [
      'authorisation with DLE in the checksum',
      commands.createAuthorisation(230),
      '1002 06010A 04 000000000230 490978 1003 10FE',
    ],
    ['refund', commands.createRefund(900), '1002 06310D 000000 04 000000000900 490978 1003 2931'],
    ['reversal', commands.createReversal(470, 2040), '1002 06301010 000000 870470 04 000000002040 490978 1003 E54D'],
    ['repeat receipt', commands.createRepeatReceipt(), '1002 062005 000000 0303 1003 DB15'],
    ['end of day', commands.createEndOfDay(), '1002 065003 000000 1003 FB37'],
  ])('frames %s', (_name, apdu, expectedHex) => {
    expect(formatHex(encodeFrame(encodeApdu(apdu)))).toBe(expectedHex.replaceAll(' ', ''));
  });
});

describe('decodeFields', () => {
  it('keeps the last four digits of a masked, padded card number', () => {
    expect(decodeStatus('22 F0F8 4111EEEEEEE1234F').cardLast4).toBe('1234');
  });

  it('reads past a receipt number that has no value', () => {
    expect(decodeStatus('27 6C 87 0B 000042')).toMatchObject({receiptNumber: undefined, traceNumber: 42});
  });

  it('keeps the result code before an unknown bitmap', () => {
    expect(decodeStatus('27 00 FE 0102').resultCode).toBe(0);
  });

  it('prefers the trace number in TLV', () => {
    expect(decodeStatus('0B 000000 06 07 1F2B 04 01234567').traceNumber).toBe(1_234_567);
  });

  it('decodes the CP437 text of an abort', () => {
    expect(decodeFields({command: 0x061e, data: parseHex('6C 06 06 1F17 03 668172')}).text).toBe('für');
  });
});

describe('fuzzing', () => {
  const byteArbitrary = fc.oneof(
    fc.nat(0xff),
    fc.constantFrom(0x02, 0x03, 0x06, 0x10, 0x15, 0x1f, 0x22, 0x82, 0x87, 0xf0, 0xff),
  );
  const bytesArbitrary = fc.array(byteArbitrary, {maxLength: 400, size: 'max'});

  it('round-trips any APDU through a frame that is split anywhere', () => {
    const property = fc.property(fc.nat(0xffff), bytesArbitrary, fc.nat(), (command, data, splitSeed) => {
      const frame = encodeFrame(encodeApdu({command, data}));
      const splitIndex = splitSeed % frame.length;
      const decoder = new FrameDecoder();

      const events = [frame.slice(0, splitIndex), frame.slice(splitIndex)].flatMap(chunk => decoder.decodeBytes(chunk));

      expect(events.map(event => decodeApdu(event.payload).apdu)).toEqual([{command, data}]);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('never delivers a frame with a flipped bit as a different payload', () => {
    const property = fc.property(bytesArbitrary, fc.nat(), fc.nat(7), (payload, indexSeed, bitIndex) => {
      const frame = encodeFrame(payload);
      frame[indexSeed % frame.length] ^= 1 << bitIndex;

      expect(new FrameDecoder().decodeBytes(frame).filter(event => event.kind === 'frame')).toEqual([]);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('decodes any bytes without throwing', () => {
    const property = fc.property(fc.constantFrom(0x040f, 0x04ff, 0x060f, 0x061e), bytesArbitrary, (command, data) => {
      new FrameDecoder().decodeBytes(data);
      decodeApdu(data);
      decodeFields({command, data});
      decodeFields({command, data: [0x06, 0x82, data.length >> 8, data.length & 0xff, ...data]});
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
