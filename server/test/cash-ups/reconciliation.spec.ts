import fc from 'fast-check';
import {sumBy} from '../../src/domain/money.js';
import {SALE_TENDERS, TENDERS} from '../../src/domain/sales.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {OPENING_FLOAT, TradingDay} from './trading-day.js';

const server = setUpServer();

const index = fc.nat(20);
const common = {tillIndex: index, isCardDeclined: fc.boolean()};
const lineArbitrary = fc.record({
  titleIndex: index,
  qty: fc.integer({min: 1, max: 4}),
  discountPct: fc.constantFrom(0, 10, 25, 33.333),
});
const operationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      ...common,
      method: fc.constant('createSale'),
      customerIndex: index,
      lines: fc.array(lineArbitrary, {minLength: 1, maxLength: 3}),
      tenders: fc.uniqueArray(fc.constantFrom(...SALE_TENDERS), {minLength: 1, maxLength: 3}),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      ...common,
      method: fc.constant('createReturn'),
      saleIndex: index,
      lineIndex: index,
      qty: fc.integer({min: 1, max: 3}),
      refundMethod: fc.constantFrom('original', 'card', 'cash', 'account'),
    }),
  },
  {weight: 1, arbitrary: fc.record({...common, method: fc.constant('voidSale'), saleIndex: index})},
  {
    weight: 2,
    arbitrary: fc.record({
      ...common,
      method: fc.constant('createAccountPayment'),
      customerIndex: index,
      tender: fc.constantFrom('cash', 'card'),
      amount: fc.integer({min: 1, max: 5000}),
    }),
  },
  {weight: 1, arbitrary: fc.record({...common, method: fc.constant('reopenCashUp')})},
);

function sumAmounts(rows, predicate = _row => true) {
  return sumBy(rows.filter(predicate), row => row.amount);
}

function sumByTender(rows) {
  return Object.fromEntries(TENDERS.map(tender => [tender, sumAmounts(rows, row => row.tender === tender)]));
}

async function assertTakingsAgree({owner, payments, netSales}) {
  const {body} = await owner.get('/reports/takings?from=2026-01-01&to=2035-12-31').expect(200);
  expect(sumByTender(body.items)).toEqual(sumByTender(payments.filter(payment => !payment.customerId)));
  expect(sumByTender(body.accountPayments)).toEqual(sumByTender(payments.filter(payment => payment.customerId)));
  expect(sumAmounts(body.items)).toBe(netSales);
}

async function assertCashUpsAgree({owner, payments}) {
  for (const {id, expectedCash, tenderTotals} of (await owner.get('/cash-ups')).body.items) {
    const expectedTotals = sumByTender(payments.filter(payment => payment.cashUpId === id));
    expect(sumByTender(tenderTotals.map(({tender, total}) => ({tender, amount: total})))).toEqual(expectedTotals);
    expect(expectedCash).toBe(OPENING_FLOAT + expectedTotals.cash);
  }
}

async function assertBalancesAgree({owner, payments, customers}) {
  for (const {id} of customers) {
    const charged = sumAmounts(payments, payment => payment.tender === 'account' && payment.saleCustomerId === id);
    const paid = sumAmounts(payments, payment => payment.customerId === id);
    expect((await owner.get(`/customers/${id}`)).body.balanceMinor).toBe(charged - paid);
  }
}

it('reconciles takings, cash-ups and balances with the payments for any mix of operations', async () => {
  const property = fc.asyncProperty(fc.array(operationArbitrary, {minLength: 8, maxLength: 24}), async operations => {
    const day = await TradingDay.create(await createOwnerClient(server));

    for (const operation of operations) await day[operation.method](operation);

    await assertTakingsAgree(day);
    await assertCashUpsAgree(day);
    await assertBalancesAgree(day);
  });

  await fc.assert(property, {seed: 1871, numRuns: 25});
}, 180_000);
