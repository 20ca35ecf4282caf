import moment from 'moment-timezone';
import {sumBy} from '../../src/domain/money.js';
import {calculateLineTotal} from '../../src/domain/pricing.js';
import type {PaymentInput, SaleLineInput} from '../../src/sales/sales.schemas.js';
import {SalesService} from '../../src/sales/sales.service.js';
import {SeededRandom} from '../random.js';
import type {DemoContext} from './demo-context.js';
import {DEMO_TILL_ID} from './demo-till.js';

const DAY_COUNT = 28;
/** From Sunday to Saturday. */
const SALE_COUNT_BY_WEEKDAY = [17, 12, 14, 13, 17, 20, 30];
const OPENING_HOUR = 9;
const OPEN_MINUTES = 510;
const CASH_SHARE = 0.24;
const VOUCHER_SHARE = 0.05;
const VOUCHER_VALUE = 1000;

function pickLines({random, titles}: DemoContext): SaleLineInput[] {
  const pickedTitles = Array.from({length: random.pickItem([1, 1, 1, 2, 2, 3])}, () => random.pickItem(titles, 1.8));
  if (random.nextFraction() < 0.2) pickedTitles.push(random.pickItem(titles.filter(title => title.quickKey)));

  const sellableTitles = [...new Set(pickedTitles)].filter(title => !title.trackStock || title.onHand > 0);
  for (const title of sellableTitles) title.onHand -= 1;
  return sellableTitles.map(title => ({
    titleId: title.id,
    qty: 1,
    unitPrice: title.openPrice ? 350 : title.priceMinor,
    discountPct: random.nextFraction() < 0.08 ? 10 : 0,
  }));
}

function buildCardPayment(random: SeededRandom, amount: number): PaymentInput {
  return {
    tender: 'card',
    amount,
    processorRef: `demo-${random.nextInteger(100_000, 999_999)}`,
    cardName: random.pickItem(['Visa', 'Mastercard', 'American Express'], 2),
    cardLastFour: String(random.nextInteger(1000, 9999)),
  };
}

/** Mostly cards, some cash, and a few book tokens topped up by card. */
function pickPayments(random: SeededRandom, total: number): PaymentInput[] {
  const fraction = random.nextFraction();
  if (fraction < CASH_SHARE) return [{tender: 'cash', amount: total, tendered: Math.ceil(total / 500) * 500}];
  if (fraction >= CASH_SHARE + VOUCHER_SHARE || total <= VOUCHER_VALUE) return [buildCardPayment(random, total)];
  return [
    {tender: 'voucher', amount: VOUCHER_VALUE, reference: `BT-${random.nextInteger(10_000, 99_999)}`},
    buildCardPayment(random, total - VOUCHER_VALUE),
  ];
}

async function seedSale(context: DemoContext, paymentRandom: SeededRandom, createdAt: Date): Promise<void> {
  const lines = pickLines(context);
  if (lines.length === 0) return;
  await context.app.get(SalesService).createSale(context.random.pickItem(context.actors), {
    clientId: crypto.randomUUID(),
    createdAt,
    tillId: DEMO_TILL_ID,
    lines,
    payments: pickPayments(paymentRandom, sumBy(lines, calculateLineTotal)),
  });
}

export async function seedSales(context: DemoContext): Promise<void> {
  // A generator of its own, so that the tender mix does not change which titles sell.
  const paymentRandom = new SeededRandom(1902);
  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo--) {
    const openingTime = moment
      .tz(context.owner.shop.timeZone)
      .subtract(daysAgo, 'days')
      .startOf('day')
      .hour(OPENING_HOUR);
    const saleCount = (SALE_COUNT_BY_WEEKDAY[openingTime.day()] ?? 0) + context.random.nextInteger(-2, 2);
    for (let index = 0; index < saleCount; index++) {
      const saleTime = openingTime
        .clone()
        .add(((index + context.random.nextFraction()) * OPEN_MINUTES) / saleCount, 'minutes');
      if (saleTime.isBefore()) await seedSale(context, paymentRandom, saleTime.toDate());
    }
  }
}
