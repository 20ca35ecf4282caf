import structuredClonePolyfill from '@ungap/structured-clone';
import {encodeDrawerPulse, encodeReceipt} from '../../src/services/receiptPrinter/encodeReceipt';

const RECEIPT = {
  shopName: 'Harbour Lane Books',
  shopDetails: ['14 Harbour Lane'],
  heading: 'Receipt 7 · 11 Jan 2027, 10:00',
  code: 'R-7',
  itemRows: [{label: '2 × The Hundred-Year-Old Man Who Climbed Out of the Window', note: '10% off', amount: '£18.00'}],
  totalRow: {label: 'Total', amount: '£18.00'},
  detailRows: [{label: 'Cash', amount: '£20.00'}],
  footer: 'Thank you.',
};
const CP437_POUND = '\x9c';
const DRAWER_PULSE = '\x1bp';

const encodeAsText = (receipt, paperWidthMm = 80) =>
  Buffer.from(encodeReceipt(receipt, paperWidthMm)).toString('latin1');

describe('encodeReceipt', () => {
  it.each([
    [58, 32],
    [80, 42],
  ])('right-aligns amounts on %i mm paper at column %i', (paperWidthMm, columnCount) => {
    expect(encodeAsText(RECEIPT, paperWidthMm)).toContain(`${'Cash'.padEnd(columnCount - 6)}${CP437_POUND}20.00`);
  });

  it('prints the receipt code as Code 128', () => {
    expect(encodeAsText(RECEIPT)).toContain('\x1dkI\x05{BR-7');
  });

  it('prints a receipt without prices', () => {
    const giftReceipt = {...RECEIPT, itemRows: [{label: '1 × Emma', amount: ''}], totalRow: null, detailRows: []};

    expect(encodeAsText(giftReceipt)).toContain('Emma');
  });

  it('does not let a title send commands to the printer', () => {
    const itemRows = [{label: `Emma${DRAWER_PULSE}`, amount: '£1.00'}];

    expect(encodeAsText({...RECEIPT, itemRows})).not.toContain(DRAWER_PULSE);
  });

  it("gives the same bytes with the device's structuredClone polyfill", () => {
    const expectedText = encodeAsText(RECEIPT);
    const spy = jest
      .spyOn(globalThis, 'structuredClone')
      .mockImplementation(value => structuredClonePolyfill(value, {lossy: true}));

    expect(encodeAsText(RECEIPT)).toBe(expectedText);
    spy.mockRestore();
  });
});

it('encodes a drawer pulse without feeding paper', () => {
  expect([...encodeDrawerPulse()]).toEqual([0x1b, 0x70, 0, 50, 250]);
});
