import {tourWebsite} from '../support/websiteTour';
import {LONG_TITLE, test} from './support';

const VARIANTS = [
  {suffix: 'phone.light', viewport: {width: 390, height: 844}, colorScheme: 'light'},
  {suffix: 'portrait.light', viewport: {width: 800, height: 1280}, colorScheme: 'light'},
  {suffix: 'landscape.dark', viewport: {width: 1280, height: 800}, colorScheme: 'dark'},
  {suffix: 'landscape.light', viewport: {width: 1280, height: 800}, colorScheme: 'light'},
];

async function capturePage(page, name) {
  for (const {suffix, viewport, colorScheme} of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    await page.screenshot({path: `screenshots/website-${name}.${suffix}.png`, fullPage: true});
  }
}

test('website', async ({page, server, demoOwner}) => {
  await tourWebsite({page, server, owner: demoOwner}, name => capturePage(page, name));

  await page.goto('about:blank');
  await page.setViewportSize(VARIANTS[0].viewport);
  const orderMails = server.mailCatcher.mails.filter(mail => /order \d+\)$/.test(mail.subject));
  for (const [heading, html] of new Map(orderMails.map(mail => [mail.text.split('\n')[0], mail.html]))) {
    await page.setContent(html);
    const name = heading.toLowerCase().replaceAll(' ', '-');
    await page.screenshot({path: `screenshots/mail-${name}.phone.light.png`, fullPage: true});
  }
});

test('a new website, then a 180-character title at a seven-digit price', async ({page, server, owner}) => {
  const shopUrl = `${server.url}/shops/${owner.shop.slug}`;
  await page.goto(shopUrl);
  await capturePage(page, 'unpublished');
  await owner.patch('/website', {webPublished: true});
  await page.reload();
  await capturePage(page, 'home-empty');
  const title = await owner.post('/titles', {title: LONG_TITLE, priceMinor: 4_999_999, onHand: 2, onWeb: true});
  await page.reload();
  await capturePage(page, 'home-extremes');
  await page.goto(`${shopUrl}/books/${title.id}`);
  await capturePage(page, 'book-extremes');
  await page.getByRole('button', {name: 'Add to basket'}).click();
  await capturePage(page, 'basket-extremes');
  await page.getByRole('link', {name: 'Go to checkout'}).click();
  await capturePage(page, 'checkout-extremes');
});
