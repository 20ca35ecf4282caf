import {setTimeout as sleep} from 'node:timers/promises';
import {sumBy} from '#domain/money';
import {calculateLineTotal} from '#domain/pricing';
import {selectBasketTotals} from '../../src/features/basket/basketSelectors';
import {titleAdded} from '../../src/features/basket/basketSlice';
import {applyCardResult} from '../../src/features/cardPayments/applyCardResult';
import {
  cardPaymentSettled,
  pendingPaymentFound,
  selectInterruptedPayment,
} from '../../src/features/cardPayments/cardPaymentsSlice';
import {reportCardPayments} from '../../src/features/cardPayments/reportCardPayments';
import {completeCashSale} from '../../src/features/checkout/completeCashSale';
import {MAX_QUEUED_SALE_COUNT} from '../../src/sync/SaleQueue';

const READER_OUTCOMES = ['approve', 'approve', 'approve', 'approve', 'decline', 'timeout', 'chargeThenTimeout'];
const RESTART_DURING_CARD_RATE = 0.01;
/** Tills choose among the same few recent sales, so that their returns and voids collide. */
const RECENT_SALE_COUNT = 3;

export function pickTitles({random, titles}, maxCount = 3) {
  return [...new Set(Array.from({length: random.nextInteger(1, maxCount)}, () => random.pickItem(titles, 2)))];
}

function pickLines(till) {
  return pickTitles(till).map(title => ({
    titleId: title.id,
    qty: till.random.nextInteger(1, 2),
    unitPrice: title.priceMinor,
    discountPct: till.random.pickItem([0, 0, 10, 33]),
  }));
}

/** Runs a pending charge or refund as the app does, sometimes restarting between the reader and the report. */
async function runCardPayment(till, shop, payment) {
  const options = {attemptId: payment.clientId};
  till.store.dispatch(pendingPaymentFound({shopId: shop.id, payment}));
  await sleep(5);
  till.reader.queueOutcome(till.random.pickItem(READER_OUTCOMES), 0);
  await (payment.amount < 0
    ? till.reader.refund('', -payment.amount, options)
    : till.reader.charge(payment.amount, payment.id, options));
  if (till.random.nextFraction() < RESTART_DURING_CARD_RATE) await shop.restartTill(till);

  const interruptedPayment = selectInterruptedPayment(till.store.getState());
  const settledPayment = applyCardResult(
    interruptedPayment,
    await till.reader.resolveAttempt(interruptedPayment.clientId),
  );
  till.store.dispatch(cardPaymentSettled(settledPayment));
  while (till.store.getState().cardPayments.entries.some(entry => !entry.isRefused)) {
    await till.store.dispatch(reportCardPayments());
    await sleep(5);
  }
  shop.cardTransactions.push(...(await till.reader.listTransactions()));
  await till.reader.runEndOfDay();
  return settledPayment.status === 'succeeded';
}

/** Returns whether every pending reader payment of this till among `payments` succeeded. */
async function runPendingPayments(till, shop, payments) {
  const pendingPayments = payments.filter(
    ({status, isOnline, tillId}) => status === 'pending' && !isOnline && tillId === till.tillId,
  );
  let isSuccessful = true;
  for (const payment of pendingPayments) isSuccessful = (await runCardPayment(till, shop, payment)) && isSuccessful;
  return isSuccessful;
}

export async function createSale(till, shop, fields) {
  const sale = await till.callApi('createSale', {
    createSaleBody: {clientId: crypto.randomUUID(), tillId: till.tillId, ...fields},
  });
  if (sale) {
    shop.acknowledgedSales.set(sale.clientId, sale.total);
    shop.recentSales = [...shop.recentSales, sale].slice(-RECENT_SALE_COUNT);
  }
  return sale;
}

export async function sellForCash(till, shop) {
  const {store, shopSync} = till;
  if (shopSync.saleQueue.getSnapshot().entries.length >= MAX_QUEUED_SALE_COUNT) return false;
  for (const title of pickTitles(till)) store.dispatch(titleAdded(title, title.priceMinor, shop.id));
  const {total} = selectBasketTotals(store.getState());
  const {clientId} = await store.dispatch(completeCashSale(total + 100, shopSync));
  shop.acknowledgedSales.set(clientId, total);
  return true;
}

export async function sellByCard(till, shop) {
  const lines = pickLines(till);
  const cashAmount = till.random.pickItem([0, 0, 100]);
  const amount = sumBy(lines, calculateLineTotal) - cashAmount;
  const payments = [
    ...(cashAmount ? [{tender: 'cash', amount: cashAmount}] : []),
    {tender: 'card', amount, isPending: true},
  ];
  const sale = await createSale(till, shop, {lines, payments});
  if (!sale || (await runPendingPayments(till, shop, sale.payments))) return sale;

  const {tillId} = till;
  if (till.random.nextFraction() < 0.5) return till.callApi('abandonSale', {id: sale.id, abandonSaleBody: {tillId}});
  return till.callApi('addSalePayment', {
    id: sale.id,
    addSalePaymentBody: {clientId: crypto.randomUUID(), tillId, tender: 'cash', amount},
  });
}

export function sellOnAccount(till, shop) {
  const lines = pickLines(till);
  const payments = [
    {tender: 'voucher', amount: 100, reference: 'Token'},
    {tender: 'account', amount: sumBy(lines, calculateLineTotal) - 100},
  ];
  return createSale(till, shop, {lines, payments, customerId: till.random.pickItem(shop.customerIds)});
}

export async function returnCopy(till, shop) {
  if (shop.recentSales.length === 0) return null;
  const {random, tillId} = till;
  const sale = random.pickItem(shop.recentSales);
  const lines = [{saleLineId: random.pickItem(sale.lines).id, qty: 1, restock: random.nextFraction() < 0.8}];
  const createReturnBody = {
    clientId: crypto.randomUUID(),
    tillId,
    saleId: sale.id,
    reason: 'unwanted',
    refundMethod: 'original',
    lines,
  };
  const saleReturn = await till.callApi('createReturn', {createReturnBody});
  if (!saleReturn || (await runPendingPayments(till, shop, saleReturn.payments))) return saleReturn;
  const refundReturnBody = {clientId: crypto.randomUUID(), tillId, refundMethod: 'cash', isReaderUnavailable: true};
  return till.callApi('refundReturn', {id: saleReturn.id, refundReturnBody});
}

export async function voidSale(till, shop) {
  if (shop.recentSales.length === 0) return null;
  const {id} = till.random.pickItem(shop.recentSales);
  const sale = await till.callApi('voidSale', {id, voidSaleBody: {tillId: till.tillId, approval: shop.approval}});
  if (!sale || (await runPendingPayments(till, shop, sale.payments))) return sale;
  return till.callApi('refundSale', {
    id,
    refundSaleBody: {clientId: crypto.randomUUID(), tillId: till.tillId, cardRefundTender: 'cash'},
  });
}

export function payIntoAccount(till, shop) {
  const recordAccountPaymentBody = {
    clientId: crypto.randomUUID(),
    tillId: till.tillId,
    tender: 'cash',
    amount: till.random.nextInteger(1000, 9000),
  };
  return till.callApi('recordAccountPayment', {id: till.random.pickItem(shop.customerIds), recordAccountPaymentBody});
}

export async function cashUp(till) {
  const openCashUpBody = {clientId: crypto.randomUUID(), tillId: till.tillId, tillName: 'Till', openingFloat: 5000};
  const opened = await till.callApi('openCashUp', {openCashUpBody});
  const createCashMovementBody = {clientId: crypto.randomUUID(), direction: 'out', amount: 250, reason: 'Milk'};
  await till.callApi('createCashMovement', {id: opened.id, createCashMovementBody});
  return till.callApi('closeCashUp', {id: opened.id, closeCashUpBody: {countedCash: 4750}});
}
