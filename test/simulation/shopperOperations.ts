import {setTimeout as sleep} from 'node:timers/promises';

const RETRY_DELAY_MS = 20;

/** Reloads, as a shopper does, until the site answers. Each request has its own forwarded address, below the rate limits. */
async function requestPage({random, network}, path, form?) {
  const address = `2001:db8:${random.nextInteger(1, 9999)}::1`;
  const headers = {'X-Forwarded-For': address, 'Content-Type': 'application/x-www-form-urlencoded'};
  const request = {method: form ? 'POST' : 'GET', path, headers, body: form && new URLSearchParams(form).toString()};
  for (;;) {
    const response = await network.send(random, request).catch(() => null);
    if (response && response.status < 500) return response;
    await sleep(RETRY_DELAY_MS);
  }
}

/** Returns the address that checkout redirects to, or null if it refused the order. */
async function placeOrder(shopper, shop, option) {
  const inStockTitles = shop.tills[0].titles.filter(title => title.onHand > title.reserved);
  if (inStockTitles.length === 0) return null;
  const title = shopper.random.pickItem(inStockTitles, 4);
  const form = {
    clientId: crypto.randomUUID(),
    lines: `${title.id}_1`,
    subtotal: title.priceMinor,
    option,
    name: 'Ada',
    email: `${crypto.randomUUID()}@example.com`,
    street: '1 High St',
    town: 'York',
    postcode: 'YO1',
  };
  const response = await requestPage(shopper, `/shops/${shop.slug}/checkout`, form);
  return response.headers.get('location');
}

export async function buyOnline(shopper, shop) {
  const {gateway} = shop.cluster;
  const location = await placeOrder(shopper, shop, shopper.random.pickItem(['collect', 'ship']));
  const payment = gateway.payments.get(location?.split('/').at(-1));
  if (!payment) return null;

  gateway.setPaymentStatus(payment.payment_id, shopper.random.nextFraction() < 0.9 ? 'succeeded' : 'failed');
  const webhooks = Array.from({length: shopper.random.nextInteger(0, 2)}, () =>
    gateway.sendPaymentWebhook(payment.payment_id),
  );
  await Promise.allSettled([...webhooks, requestPage(shopper, new URL(payment.return_url).pathname)]);
  return payment;
}

export function reserveOnline(shopper, shop) {
  return placeOrder(shopper, shop, 'reserve');
}

export async function confirmReservation(shopper, shop) {
  const link = shop.confirmationLinks.shift();
  if (!link) return null;
  const response = await requestPage(shopper, `${link.pathname}/confirmation`, Object.fromEntries(link.searchParams));
  return response.status === 303;
}
