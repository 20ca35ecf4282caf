import {buildReceipt} from '../../src/domain/receipt.js';

function buildCashReceipt({currency = 'GBP', lineTotal = 1800, tendered = 2000, receiptNo = 7}) {
  const sale = {
    clientId: 'abcdef12-0000-4000-8000-000000000000',
    receiptNo,
    createdAt: '2026-03-07T10:00:00.000Z',
    lines: [{title: 'Emma', qty: 1, discountPct: 0, taxRatePct: 20, lineTotal}],
    payments: [{tender: 'cash', amount: lineTotal, tendered, status: 'succeeded'}],
  };
  return buildReceipt(
    sale,
    {name: 'Shop', currency, address: '', phone: '', taxNumber: '', receiptFooter: ''},
    '7 Mar',
  );
}

describe('buildReceipt', () => {
  it('shows the tax, the cash tendered and the change', () => {
    expect(buildCashReceipt({lineTotal: 1800, tendered: 2000}).detailRows).toMatchObject([
      {label: 'Includes tax (20%)', amount: '£3.00'},
      {label: 'Cash', amount: '£20.00'},
      {label: 'Change', amount: '£2.00'},
    ]);
  });

  it.each([
    ['JPY', 1500, '¥1,500'],
    ['JOD', 4250, 'JOD\u00a04.250'],
  ])('shows a %s total of %i as %s', (currency, lineTotal, expected) => {
    expect(buildCashReceipt({currency, lineTotal, tendered: lineTotal}).totalRow.amount).toBe(expected);
  });

  it('uses the provisional reference until the sale has a number', () => {
    expect(buildCashReceipt({receiptNo: null}).code).toBe('T-ABCDEF12');
  });
});
