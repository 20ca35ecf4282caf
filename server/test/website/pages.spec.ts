import moment from 'moment';
import sharp from 'sharp';
import {describeNextOpening} from '../../src/website/opening-hours.js';
import {redactOrderToken} from '../../src/website/website-paths.js';
import {buildLine, createCashSale} from '../support/factories.js';
import {createClient, setUpServer} from '../support/test-server.js';
import {createWebTitle} from '../web-orders/support.js';
import {createPublishedShop, createShopper, getPagerQuery, listBookTitles} from './support.js';

const server = setUpServer();
let owner;
let shopper;
beforeEach(async () => {
  owner = await createPublishedShop(server);
  shopper = createShopper(server, owner.shop);
});

describe('visibility', () => {
  it.each(['', '/books', '/basket', '/sitemap.xml'])('hides "%s" of an unpublished shop', async path => {
    await owner.patch('/website', {webPublished: false}).expect(200);

    const response = await shopper.get(path).expect(404).expect('Content-Type', /html/);

    expect(response.text).not.toContain(owner.shop.name);
  });

  it.each([{onWeb: false}, {archived: true}])('shows a title with %o by no route', async change => {
    const title = await createWebTitle(owner, {title: 'Secret', isbn: '9780306406157', author: 'Eliot', onHand: 3});
    const visibleTitle = await createWebTitle(owner, {author: 'Eliot'});
    await createCashSale(owner, [buildLine(title)]);
    await shopper.submitForm('/basket', {titleId: title.id, qty: 1}).expect(303);
    await shopper.get('');

    await owner.patch(`/titles/${title.id}`, change).expect(200);

    const searchPaths = ['secret', 'secrat', title.isbn].map(query => `/books?q=${query}`);
    const paths = ['', '/books', `/books/${visibleTitle.id}`, '/checkout', '/basket', '/sitemap-books.xml?page=1'];
    for (const path of [...paths, ...searchPaths]) {
      expect((await shopper.get(path).expect(200)).text).not.toContain(title.id);
    }
    await shopper.get(`/books/${title.id}`).expect(404);
    await shopper.get(`/books/${title.id}/request`).expect(404);
    await shopper.submitForm('/basket', {titleId: title.id, qty: 1}).expect(404);
  });

  it('hides another shop’s title', async () => {
    const otherTitle = await createWebTitle(await createPublishedShop(server));

    await shopper.get(`/books/${otherTitle.id}`).expect(404);
  });

  it.each(['/no/such/page', '/books/1', '/books?after=x', '/books?q=%00', '/orders/wrong', '/terms'])(
    'answers %s with the not-found page',
    async path => {
      const response = await shopper.get(path).expect(404);

      expect(response.text).toContain('We can’t find that page');
    },
  );
});

describe('the book page', () => {
  it.each([
    [{onHand: 1}, 'In stock'],
    [{onHand: 0}, 'Order in'],
    [{onHand: 0, trackStock: false}, 'In stock'],
  ])('labels %o "%s"', async (fields, expectedLabel) => {
    const title = await createWebTitle(owner, fields);

    expect((await shopper.get(`/books/${title.id}`)).text).toContain(`>${expectedLabel}<`);
  });

  it.each([
    ['JPY', 1500, '¥1,500', '1500'],
    ['JOD', 4250, 'JOD\u00a04.250', '4.250'],
  ])('shows a price in %s with its own decimals', async (currency, priceMinor, expectedText, expectedData) => {
    const foreignOwner = await createPublishedShop(server, {currency});
    const title = await createWebTitle(foreignOwner, {priceMinor});

    const {text} = await createShopper(server, foreignOwner.shop).get(`/books/${title.id}`);

    expect(text).toContain(`<strong>${expectedText}</strong>`);
    expect(text).toContain(`"price":"${expectedData}"`);
  });

  it('uses an uploaded cover on the page and in the link preview', async () => {
    const title = await createWebTitle(owner);
    const picture = await sharp({create: {width: 200, height: 300, channels: 3, background: 'teal'}})
      .jpeg()
      .toBuffer();
    const {body} = await owner.put(`/titles/${title.id}/cover`).attach('file', picture, 'cover.jpg').expect(200);

    const {text} = await shopper.get(`/books/${title.id}`);

    expect(text).toContain(`src="/covers/${body.coverId}/small"`);
    expect(text).toContain(`property="og:image" content="${server.url}/covers/${body.coverId}/large"`);
  });

  it('escapes markup in a title', async () => {
    const title = await createWebTitle(owner, {title: '</script><b>Bold'});

    const {text} = await shopper.get(`/books/${title.id}`).expect(200);

    expect(text).not.toContain('<b>');
  });

  it('has schema.org data', async () => {
    const title = await createWebTitle(owner, {title: '</script><b>Bold', isbn: '9780306406157'});

    const {text} = await shopper.get(`/books/${title.id}`);

    expect(JSON.parse(/ld\+json">(.*?)<\/script>/.exec(text)[1])).toMatchObject({
      '@type': ['Book', 'Product'],
      name: '</script><b>Bold',
      isbn: '9780306406157',
      offers: {availability: 'https://schema.org/InStock'},
    });
  });
});

describe('lists', () => {
  it.each(['/books', '/books?q=volume'])('pages %s forwards and back', async path => {
    for (let number = 11; number <= 36; number++) await createWebTitle(owner, {title: `Volume ${number}`});

    const firstPage = await shopper.get(path);
    const secondPage = await shopper.get(`/books${getPagerQuery(firstPage, 'next')}`);
    const previousPage = await shopper.get(`/books${getPagerQuery(secondPage, 'prev')}`);

    expect(listBookTitles(secondPage)).toEqual(['Volume 35', 'Volume 36']);
    expect(listBookTitles(previousPage)).toEqual(listBookTitles(firstPage));
  });

  it('leads crawlers from robots.txt to every book', async () => {
    const title = await createWebTitle(owner);
    const shopUrl = `${server.url}/shops/${owner.shop.slug}`;

    expect((await createClient(server).get('/robots.txt')).text).toContain(`Sitemap: ${shopUrl}/sitemap.xml`);
    expect((await shopper.get('/sitemap.xml')).text).toContain(`${shopUrl}/sitemap-books.xml?page=1`);
    expect((await shopper.get('/sitemap-books.xml?page=1')).text).toContain(`${shopUrl}/books/${title.id}`);
  });
});

it('forbids scripts and framing', async () => {
  await shopper.get('').expect('Content-Security-Policy', /default-src 'none'.*frame-ancestors 'none'/);
});

it('redacts an order’s token for the log', () => {
  expect(redactOrderToken('/shops/harbour/orders/s3cret/payment')).toBe('/shops/harbour/orders/:token/payment');
});

it.each([
  ['2027-01-11T17:29', 'Open today 9:00 – 17:30'],
  ['2027-01-11T17:30', 'Open Monday 9:00 – 17:30'],
  ['2027-01-10T12:00', 'Open tomorrow 9:00 – 17:30'],
])('describes Monday-only hours at %s as "%s"', (now, expectedText) => {
  expect(describeNextOpening([{weekday: 1, opens: '09:00', closes: '17:30'}], moment(now))).toBe(expectedText);
});

describe('the home page of a new shop', () => {
  it('says that it has no books yet', async () => {
    expect((await shopper.get('')).text).toContain('Our books will be here soon');
  });

  it('omits "Visit us" while there are no details to show', async () => {
    expect((await shopper.get('')).text).not.toContain('Visit us');
  });

  it('shows "Visit us" once the shop has an address', async () => {
    await owner.patch('/shop', {address: '14 Harbour Lane'}).expect(200);

    expect((await shopper.get('')).text).toContain('<h2>Visit us</h2>');
  });
});
