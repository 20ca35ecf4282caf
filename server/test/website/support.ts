import request from 'supertest';
import {createOwnerClient} from '../support/test-server.js';

export async function createPublishedShop(server, shopFields = {}) {
  const owner = await createOwnerClient(server, shopFields);
  await owner.patch('/website', {webPublished: true, deliveryEnabled: true, shippingFee: 300}).expect(200);
  return owner;
}

/** Returns a client that keeps cookies. A path is relative to the shop's address unless it includes that address. */
export function createShopper(server, shop) {
  const agent = request.agent(server.url);
  const resolvePath = path => (path.startsWith('/shops/') ? path : `/shops/${shop.slug}${path}`);
  return {
    get: path => agent.get(resolvePath(path)),
    submitForm: (path, fields = {}) => agent.post(resolvePath(path)).type('form').send(fields),
  };
}

/** Returns the fields of a checkout form for one copy of `title`. */
export function buildCheckoutForm(title, fields = {}) {
  return {
    clientId: crypto.randomUUID(),
    lines: `${title.id}_1`,
    subtotal: title.priceMinor,
    option: 'reserve',
    name: 'Ada Reader',
    email: 'ada@example.com',
    ...fields,
  };
}

export function listBookTitles({text}) {
  return [...text.matchAll(/class="book-title"[^>]*>([^<]*)/g)].map(match => match[1]);
}

export function getPagerQuery({text}, relation) {
  return new RegExp(`rel="${relation}" href="([^"]*)`).exec(text)[1].replaceAll('&#x3D;', '=').replaceAll('&amp;', '&');
}
