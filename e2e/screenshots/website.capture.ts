import {tourWebsite} from '../support/websiteTour';
import {test} from './support';

const VARIANTS = [
  {suffix: 'phone.light', viewport: {width: 390, height: 844}, colorScheme: 'light'},
  {suffix: 'landscape.dark', viewport: {width: 1280, height: 800}, colorScheme: 'dark'},
  {suffix: 'landscape.light', viewport: {width: 1280, height: 800}, colorScheme: 'light'},
];

test('website', async ({page, server, demoOwner}) => {
  await tourWebsite({page, server, owner: demoOwner}, async name => {
    for (const {suffix, viewport, colorScheme} of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({colorScheme});
      await page.screenshot({path: `screenshots/website-${name}.${suffix}.png`, fullPage: true});
    }
  });

  await page.goto('about:blank');
  await page.setViewportSize(VARIANTS[0].viewport);
  const orderMails = server.mailCatcher.mails.filter(mail => /order \d+\)$/.test(mail.subject));
  for (const [heading, html] of new Map(orderMails.map(mail => [mail.text.split('\n')[0], mail.html]))) {
    await page.setContent(html);
    const name = heading.toLowerCase().replaceAll(' ', '-');
    await page.screenshot({path: `screenshots/mail-${name}.phone.light.png`, fullPage: true});
  }
});
