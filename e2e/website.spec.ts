import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {tourWebsite} from './support/websiteTour';

const MAX_PAGE_BYTES = 150_000;

test.describe('on a phone without JavaScript', () => {
  test.use({javaScriptEnabled: false, viewport: {width: 360, height: 740}});

  test('a shopper buys, reserves and requests books', async ({page, server, demoOwner}) => {
    await tourWebsite({page, server, owner: demoOwner}, async name => {
      expect(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(360);
    });
  });
});

test('every page passes axe in both themes and weighs under 150 kB', async ({page, server, demoOwner}) => {
  test.slow();
  await tourWebsite({page, server, owner: demoOwner}, async name => {
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
      expect.soft(violations, `${name}, ${colorScheme}`).toEqual([]);
    }
    const byteCount = await page.evaluate(() =>
      performance.getEntries().reduce((total, entry) => total + (entry.decodedBodySize ?? 0), 0),
    );
    expect.soft(byteCount, name).toBeLessThan(MAX_PAGE_BYTES);
  });
});
