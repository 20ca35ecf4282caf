import tailwindConfig from '../../tailwind.config';
import {test} from '../support/fixtures';

const VIEWPORTS = {
  landscape: {width: 1280, height: 800},
  portrait: {width: 800, height: 1280},
  phone: {width: 390, height: 844},
};
const SETTLE_MS = 350;

/** Saves the current screen as `screenshots/<name>.<viewport>.<scheme>.png`, at every size and in both themes. */
export async function captureScreen({page}, name) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({path: `screenshots/${name}.${viewportName}.${colorScheme}.png`});
    }
  }
  await page.setViewportSize(VIEWPORTS.landscape);
}

/**
 * Approximates a system font scale of 200%. A browser ignores `maxFontSizeMultiplier` and
 * `adjustsFontSizeToFit`, so it truncates text that a device caps or shrinks.
 */
export function doubleTextSize({page}) {
  const rules = Object.entries(tailwindConfig.theme.fontSize).map(([name, value]) => {
    const [fontSize, lineHeight = '1.25em / 2'] = [value].flat();
    return `.text-${name} {font-size: calc(2 * ${fontSize}) !important; line-height: calc(2 * ${lineHeight}) !important}`;
  });
  return page.addStyleTag({content: rules.join('\n')});
}

/** Holds GET requests to `url`. The returned function fails them, and all later ones, with status 500. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  const json = {statusCode: 500, code: 'INTERNAL_ERROR', message: ''};
  await page.route(
    requestUrl => requestUrl.href.startsWith(url),
    async route => {
      if (route.request().method() !== 'GET') return route.fallback();
      await release;
      await route.fulfill({status: 500, json, headers: {'Access-Control-Allow-Origin': '*'}});
    },
  );
  return releaseRequests;
}

export {test};
