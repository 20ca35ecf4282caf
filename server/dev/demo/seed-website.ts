import moment from 'moment';
import {MoreThan} from 'typeorm';
import {Title} from '../../src/titles/title.entity.js';
import {FulfilmentService} from '../../src/web-orders/fulfilment.service.js';
import {WebOrder} from '../../src/web-orders/web-order.entity.js';
import {WebsiteSettingsService} from '../../src/website/website-settings.service.js';
import {createPaidOrder, createReservation, placeTestOrder, type TestOrderFields} from '../test-web-orders.js';
import type {DemoContext} from './demo-context.js';

const DEMO_WEBSITE = {
  webPublished: true,
  headline: 'Good books, chosen by people who read them.',
  webBlurb:
    'We have been selling books beside the harbour since 1987, in three crooked rooms with a stove and a cat.\n\n' +
    'Everything here is on our own shelves. If we haven’t got what you are after, we can usually have it in a few days.',
  contactEmail: 'hello@harbourlanebooks.example',
  openingHours: [
    ...[1, 2, 3, 4, 5, 6].map(weekday => ({weekday, opens: '09:00', closes: '17:30'})),
    {weekday: 7, opens: '11:00', closes: '16:00'},
  ],
  deliveryEnabled: true,
  shippingFee: 295,
  terms:
    'Prices include tax. We post within the UK, usually on the next working day.\n\n' +
    'You may return a book within 30 days for a full refund.',
  privacy:
    'We use your name, e-mail address and postal address only to fulfil your order.\n\n' +
    'This site sets one cookie, which holds your basket.',
};

export async function seedWebsite(context: DemoContext): Promise<void> {
  const {app, dataSource, owner} = context;
  await app.get(WebsiteSettingsService).updateSettings(owner, DEMO_WEBSITE);
  const shop = Object.assign(owner.shop, {webPublished: true, shippingFee: DEMO_WEBSITE.shippingFee});
  const fulfilment = app.get(FulfilmentService);
  const titles = await dataSource.manager.find(Title, {
    where: {shopId: shop.id, onWeb: true, onHand: MoreThan(3)},
    order: {sortTitle: 'DESC'},
  });
  const buildOrder = (shopperName: string, titleCount: number, address?: string): TestOrderFields => ({
    shopperName,
    shopperEmail: `${shopperName.toLowerCase().replace(' ', '.')}@example.com`,
    titles: titles.splice(0, titleCount),
    ...(address && {fulfilment: 'ship', address}),
  });

  const shipped = await createPaidOrder(context, shop, buildOrder('Morag Fraser', 2, '3 Shore Street\nOban PA34 4LQ'));
  await fulfilment.markPicked(owner, shipped.id);
  await fulfilment.completeOrder(owner, shipped.id, 'markShipped', 'Royal Mail Tracked 48, QM 4471 2209 5GB');
  const cancelled = await createPaidOrder(context, shop, buildOrder('Dev Anand', 1));
  await fulfilment.cancelOrder(owner, cancelled.id, 'Our last copy turned out to be damaged. We’re sorry.');
  const readyReservation = await createReservation(context, shop, buildOrder('Hilary Stone', 1));
  await fulfilment.markReady(owner, readyReservation.id);
  const ready = await createPaidOrder(context, shop, buildOrder('Owen Pryce', 2));
  await fulfilment.markPicked(owner, ready.id);
  await fulfilment.markReady(owner, ready.id);
  const picking = await createReservation(context, shop, buildOrder('Nadia Rahman', 2));
  const gift = await createPaidOrder(context, shop, {
    ...buildOrder('Felix Warner', 3, '27 Alma Terrace\nYork YO10 4DQ'),
    note: 'It’s a birthday present, so please leave the prices out.',
  });
  const paid = await createPaidOrder(context, shop, buildOrder('June Okafor', 1));
  await placeTestOrder(context, shop, {...buildOrder('Colin Webb', 1), paymentMethod: 'till'});

  for (const [index, {id}] of [paid, gift, picking, ready, readyReservation, cancelled, shipped].entries()) {
    const createdAt = moment().subtract(25 + 75 * index ** 2, 'minutes');
    await dataSource.manager.update(WebOrder, id, {createdAt: createdAt.toDate()});
  }
}
