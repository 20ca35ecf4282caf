import moment from 'moment-timezone';
import {LessThan} from 'typeorm';
import type {ReturnReason} from '../../src/domain/returns.js';
import {PaymentsService} from '../../src/payments/payments.service.js';
import {ReturnsService} from '../../src/returns/returns.service.js';
import {Sale} from '../../src/sales/sale.entity.js';
import type {DemoContext} from './demo-context.js';
import {DEMO_TILL_ID} from './demo-till.js';

const DEMO_RETURNS: {daysAgo: number; reason: ReturnReason; note?: string}[] = [
  {daysAgo: 17, reason: 'unwanted'},
  {daysAgo: 11, reason: 'damaged', note: 'Pages 97 to 128 are bound upside down.'},
  {daysAgo: 6, reason: 'wrong item', note: 'Wanted the hardback.'},
  {daysAgo: 3, reason: 'unwanted', note: 'A present that they already had.'},
  {daysAgo: 1, reason: 'unwanted'},
];

/** Returns one copy from a sale of the day before each of `DEMO_RETURNS`. */
export async function seedReturns({app, dataSource, owner}: DemoContext): Promise<void> {
  const {shop} = owner;
  for (const {daysAgo, ...fields} of DEMO_RETURNS) {
    const day = moment.tz(shop.timeZone).subtract(daysAgo, 'days').startOf('day');
    const sales = await dataSource.manager.find(Sale, {
      where: {shopId: shop.id, status: 'paid', createdAt: LessThan(day.toDate())},
      relations: {lines: true},
      order: {createdAt: 'DESC'},
      take: 10,
    });
    const saleLine = sales.find(sale => sale.lines.length > 1)?.lines.find(line => line.lineIndex === 0);
    if (!saleLine) continue;

    const lines = [{saleLineId: saleLine.id, qty: 1}];
    const request = {clientId: crypto.randomUUID(), saleId: saleLine.saleId, lines, tillId: DEMO_TILL_ID};
    const {payments} = await app
      .get(ReturnsService)
      .createReturn(owner, {...request, ...fields, refundMethod: 'original'}, day.hour(11).minute(20).toDate());
    for (const {id} of payments.filter(payment => payment.status === 'pending')) {
      await app.get(PaymentsService).settleReaderPayment(shop.id, id, {status: 'succeeded'});
    }
  }
}
