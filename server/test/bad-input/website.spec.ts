import fc from 'fast-check';
import {createHmac} from 'node:crypto';
import request from 'supertest';
import {createPaidOrder, createReservation, placeTestOrder} from '../../dev/test-web-orders.js';
import {RateLimit} from '../../src/rate-limits/rate-limit.entity.js';
import {SETTINGS} from '../../src/settings/settings.js';
import {setUpServer} from '../support/test-server.js';
import {createWebTitle} from '../web-orders/support.js';
import {buildCheckoutForm, createPublishedShop, createShopper} from '../website/support.js';
import {
  buildUrl,
  encodeFields,
  encodeValue,
  HOSTILE_TEXTS,
  mixWithHostile,
  RUN_COUNT,
  RUN_OPTIONS,
} from './arbitraries.js';

const SHOPPER_FIELDS = ['clientId', 'name', 'email', 'phone', 'note'];

/** Each route with the fields of its query or form. */
const ROUTES = [
  ['get', '/', []],
  ['get', '/robots.txt', []],
  ['get', '/assets/{path}', []],
  ['get', '/covers/{id}/{size}', []],
  ['get', '/shops/{slug}', []],
  ['get', '/shops/{slug}/{path}', []],
  ['post', '/shops/{slug}/{path}', ['name']],
  ['get', '/shops/{slug}/terms', []],
  ['get', '/shops/{slug}/privacy', []],
  ['get', '/shops/{slug}/sitemap.xml', []],
  ['get', '/shops/{slug}/sitemap-books.xml', ['page']],
  ['get', '/shops/{slug}/books', ['q', 'page', 'after', 'before', 'letter']],
  ['get', '/shops/{slug}/books/{id}', []],
  ['get', '/shops/{slug}/books/{id}/request', []],
  ['post', '/shops/{slug}/books/{id}/request', SHOPPER_FIELDS],
  ['get', '/shops/{slug}/books/{id}/request/sent', []],
  ['get', '/shops/{slug}/basket', []],
  ['post', '/shops/{slug}/basket', ['titleId', 'qty']],
  ['get', '/shops/{slug}/checkout', []],
  ['post', '/shops/{slug}/checkout', [...SHOPPER_FIELDS, 'option', 'lines', 'subtotal', 'street', 'town', 'postcode']],
  ['get', '/shops/{slug}/orders/{token}', ['confirmation', 'payment']],
  ['post', '/shops/{slug}/orders/{token}/payment', []],
  ['post', '/shops/{slug}/orders/{token}/confirmation', ['confirmation']],
  ['post', '/shops/{slug}/orders/{token}/cancellation', []],
];

const hostileText = fc.constantFrom(...HOSTILE_TEXTS);

const server = setUpServer();
let shop;
let book;
let paidOrder;
let validValuesByField;

beforeAll(async () => {
  const owner = await createPublishedShop(server);
  shop = owner.shop;
  await owner.patch('/website', {terms: 'Terms', privacy: 'Privacy'}).expect(200);
  const variants = [
    {onHand: 9999},
    {onHand: 0},
    {trackStock: false, priceMinor: 999_999_999},
    {priceMinor: 0},
    {openPrice: true},
    {onWeb: false},
    {title: 'ﷺ'.repeat(500), author: '</script>'},
  ];
  const titles = await Promise.all(variants.map(fields => createWebTitle(owner, fields)));
  book = titles[0];
  paidOrder = await createPaidOrder(server, shop, {titles: [book]});
  const orders = [
    paidOrder,
    await createReservation(server, shop, {titles: [book]}),
    await placeTestOrder(server, shop, {titles: [book]}),
    await placeTestOrder(server, shop, {titles: [book], paymentMethod: 'till'}),
  ];

  const id = fc.oneof({weight: 8, arbitrary: fc.constantFrom(...titles.map(title => title.id))}, fc.uuid());
  const qty = fc.constantFrom(0, 1, 2, 99, 100);
  const basketLine = fc.tuple(mixWithHostile(id), mixWithHostile(qty)).map(values => values.map(encodeValue).join('_'));
  const basket = fc.array(basketLine, {maxLength: 40, size: 'medium'}).map(lines => lines.join('.'));
  validValuesByField = {
    slug: fc.constant(shop.slug),
    token: fc.constantFrom(...orders.map(order => order.token), 'unknown'),
    path: hostileText,
    size: fc.constantFrom('small', 'large'),
    id,
    titleId: id,
    after: id,
    before: id,
    qty,
    basket,
    q: fc.oneof(fc.constantFrom('', 'middle', 'midlemarch', '9780306406157'), hostileText),
    page: fc.constantFrom(1, 2, 20, 10_000),
    letter: fc.constantFrom('a', 'z'),
    clientId: fc.oneof({weight: 8, arbitrary: fc.uuid()}, fc.constant(paidOrder.clientId)),
    email: fc.emailAddress(),
    option: fc.constantFrom('collect', 'reserve', 'ship'),
    lines: fc.oneof(fc.constant(`${book.id}_1`), basket),
    subtotal: fc.constant(book.priceMinor),
    payment: fc.constant('unavailable'),
  };
});

function createFieldsArbitrary(names, requiredNames = names) {
  const freeText = fc.oneof({weight: 3, arbitrary: fc.string({minLength: 1})}, hostileText);
  const entries = names.map(name => [name, mixWithHostile(validValuesByField[name] ?? freeText)]);
  return fc.record(Object.fromEntries(entries), {requiredKeys: requiredNames, noNullPrototype: true});
}

function createRequestArbitrary(method, path, fieldNames) {
  return fc.record({
    parameters: createFieldsArbitrary([...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name)),
    fields: createFieldsArbitrary(fieldNames, method === 'get' ? [] : fieldNames),
    cookies: createFieldsArbitrary(['basket'], []),
    cookieSuffix: fc.constantFrom('', '; basket=x', '; =;;', '%', '; __proto__=1'),
    bodyType: fc.constantFrom('form', 'form', 'form', 'json', 'text'),
  });
}

function sendRequest(method, path, {parameters, fields, cookies, cookieSuffix, bodyType}) {
  const url = buildUrl(path, method === 'get' ? {...parameters, ...fields} : parameters);
  const cookie = encodeFields(cookies).slice(0, 4096) + cookieSuffix;
  const pageRequest = request(server.url)[method](url).set('Cookie', cookie);
  if (method === 'get') return pageRequest;
  return pageRequest.type(bodyType).send(bodyType === 'json' ? JSON.stringify(fields) : encodeFields(fields));
}

function createWebhookArbitrary() {
  const id = mixWithHostile(fc.oneof(fc.constant(paidOrder.paymentRef), hostileText));
  const content = fc.record({
    type: mixWithHostile(fc.constantFrom('payment_details', 'refund_details', 'dispute_details')),
    object: mixWithHostile(fc.record({payment_id: id, refund_id: id})),
  });
  const json = mixWithHostile(fc.record({content: mixWithHostile(content)})).map(event => JSON.stringify(event));
  return fc.record({
    body: fc.oneof({weight: 3, arbitrary: json}, hostileText),
    type: fc.constantFrom('json', 'json', 'form', 'text'),
    forgedSignature: fc.option(fc.constantFrom('', 'zz', 'ab'.repeat(64)), {freq: 2}),
  });
}

function signWebhook(body) {
  return createHmac('sha512', server.app.get(SETTINGS).PAYMENT_GATEWAY_WEBHOOK_KEY).update(body).digest('hex');
}

function postWebhook(body, type, signature = signWebhook(body)) {
  return request(server.url)
    .post('/payment-gateway/webhook')
    .type(type)
    .set('X-Webhook-Signature-512', signature)
    .send(body);
}

describe('bad input to the website', () => {
  it.each(ROUTES)(
    'never makes %s %s answer with a 5xx',
    {timeout: RUN_COUNT * 3000},
    async (method, path, fieldNames) => {
      await fc.assert(
        fc.asyncProperty(createRequestArbitrary(method, path, fieldNames), async input => {
          // A rate limit would refuse the request before it reached the code under test.
          await server.dataSource.manager.deleteAll(RateLimit);

          const response = await sendRequest(method, path, input);

          expect(response.status).toBeLessThan(500);
        }),
        RUN_OPTIONS,
      );
    },
  );

  it('answers each hostile text with a 4xx once the rate limit is reached', async () => {
    const shopper = createShopper(server, shop);
    const submitCheckout = note => shopper.submitForm('/checkout', encodeFields(buildCheckoutForm(book, {note})));
    await vi.waitUntil(async () => (await submitCheckout('')).status === 429, {timeout: 50_000, interval: 0});

    const responses = await Promise.all(HOSTILE_TEXTS.map(submitCheckout));

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([400, 429]));
  });

  it.each(['/shops/%', '/shops/%c0%af/books', '/assets/%00'])(
    'answers the malformed address %s with a 4xx',
    async path => {
      const response = await request(server.url).get(path);

      expect(response.clientError).toBe(true);
    },
  );
});

describe('bad input to the gateway webhook', () => {
  it('never causes a 5xx', {timeout: RUN_COUNT * 3000}, async () => {
    await fc.assert(
      fc.asyncProperty(createWebhookArbitrary(), async ({body, type, forgedSignature}) => {
        const response = await postWebhook(body, type, forgedSignature ?? undefined);

        expect(response.status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });

  it('answers a signed body that is not JSON with 400', async () => {
    await postWebhook('content=1', 'form').expect(400);
  });
});
