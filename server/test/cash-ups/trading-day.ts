import {sumBy} from '../../src/domain/money.js';
import {calculateLineTotal} from '../../src/domain/pricing.js';
import {createCustomer} from '../customers/support.js';
import {buildReturn, settlePayment} from '../returns/return-factories.js';
import {buildLine, createTitle} from '../support/factories.js';

export const OPENING_FLOAT = 10_000;

function pickItem(items, index) {
  return items[index % items.length];
}

function splitAmount(total, tenders) {
  const share = Math.floor(total / tenders.length);
  return tenders.map((tender, index) => ({
    tender,
    amount: index === 0 ? total - share * (tenders.length - 1) : share,
    ...(tender === 'card' && {isPending: true}),
    ...(tender === 'voucher' && {reference: 'BT-1'}),
  }));
}

/** Trades on two tills over HTTP, and keeps its own record of the money that moved. A declined card is replaced by cash. */
export class TradingDay {
  /** Each succeeded payment, with the cash-up that was open on its till and the customer of its sale. */
  readonly payments = [];
  /** Sale totals less voided and returned totals. It is not derived from payments. */
  netSales = 0;
  private readonly sales = [];
  private readonly tills = [{id: crypto.randomUUID()}, {id: crypto.randomUUID()}];

  private constructor(
    readonly owner,
    readonly customers,
    private readonly titles,
  ) {}

  static async create(owner) {
    const customers = await Promise.all([1, 2].map(() => createCustomer(owner, {creditLimitMinor: 10_000_000})));
    const titles = [
      await createTitle(owner, {priceMinor: 1295, taxRatePct: 0}),
      await createTitle(owner, {priceMinor: 2390}),
      await createTitle(owner, {priceMinor: 99}),
    ];
    const day = new TradingDay(owner, customers, titles);
    for (const tillIndex of [0, 1]) await day.reopenCashUp({tillIndex});
    return day;
  }

  async reopenCashUp({tillIndex}) {
    const till = pickItem(this.tills, tillIndex);
    if (till.cashUpId) await this.owner.post(`/cash-ups/${till.cashUpId}/close`, {countedCash: 0}).expect(200);
    const cashUp = await this.postFromTill('/cash-ups', {tillIndex}, {tillName: 'Till', openingFloat: OPENING_FLOAT});
    till.cashUpId = cashUp.id;
  }

  async createSale(operation) {
    const lines = operation.lines.map(({titleIndex, ...fields}) =>
      buildLine(pickItem(this.titles, titleIndex), fields),
    );
    const total = sumBy(lines, calculateLineTotal);
    const customerId = pickItem(this.customers, operation.customerIndex).id;
    const payments = splitAmount(total, operation.tenders);
    const sale = await this.postFromTill('/sales', operation, {lines, payments, customerId});
    await this.settlePayments(sale, operation, customerId, amount =>
      this.postFromTill(`/sales/${sale.id}/payments`, operation, {tender: 'cash', amount}),
    );
    this.sales.push(sale);
    this.netSales += total;
  }

  async createReturn(operation) {
    const sale = pickItem(this.sales, operation.saleIndex);
    if (!sale) return;
    const line = pickItem(sale.lines, operation.lineIndex);
    const {qty, refundMethod} = operation;
    const body = buildReturn({...sale, lines: [line]}, qty, {refundMethod});
    if (sale.isVoided || line.returnedQty + qty > line.qty) {
      await this.owner.post('/returns', body).expect(409);
      return;
    }

    const saleReturn = await this.postFromTill('/returns', operation, body);
    await this.settlePayments(saleReturn, operation, sale.customerId, () =>
      this.postFromTill(`/returns/${saleReturn.id}/refunds`, operation, {refundMethod: 'cash'}),
    );
    line.returnedQty += qty;
    this.netSales -= saleReturn.total;
  }

  async voidSale(operation) {
    const sale = pickItem(this.sales, operation.saleIndex);
    if (!sale || sale.isVoided) return;
    const path = `/sales/${sale.id}`;
    if (sale.lines.some(line => line.returnedQty > 0)) {
      await this.owner.post(`${path}/void`, {}).expect(409);
      return;
    }

    await this.settlePayments(await this.postFromTill(`${path}/void`, operation), operation, sale.customerId, () =>
      this.postFromTill(`${path}/refunds`, operation, {cardRefundTender: 'cash'}),
    );
    sale.isVoided = true;
    this.netSales -= sale.total;
  }

  async createAccountPayment(operation) {
    const path = `/customers/${pickItem(this.customers, operation.customerIndex).id}/payments`;
    const postPayment = async tender => ({
      payments: [await this.postFromTill(path, operation, {tender, amount: operation.amount})],
    });
    await this.settlePayments(await postPayment(operation.tender), operation, null, () => postPayment('cash'));
  }

  private async postFromTill(path, {tillIndex}, fields = {}) {
    const body = {clientId: crypto.randomUUID(), tillId: pickItem(this.tills, tillIndex).id, ...fields};
    const response = await this.owner.post(path, body);
    if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${response.text}`);
    return response.body;
  }

  /** Settles the pending payments of `document` and records those that are new and have succeeded. */
  private async settlePayments(document, operation, saleCustomerId, payInCash) {
    const {cashUpId} = pickItem(this.tills, operation.tillIndex);
    let declinedAmount = 0;
    for (const payment of document.payments) {
      if (payment.status === 'failed' || this.payments.some(({id}) => id === payment.id)) continue;
      const isPending = payment.status === 'pending';
      const isDeclined = isPending && operation.isCardDeclined;
      if (isPending) await settlePayment(this.owner, payment, isDeclined ? 'failed' : 'succeeded');
      if (isDeclined) declinedAmount += payment.amount;
      else this.payments.push({...payment, cashUpId, saleCustomerId});
    }
    if (declinedAmount !== 0) await this.settlePayments(await payInCash(declinedAmount), operation, saleCustomerId);
  }
}
