import tailwindConfig from '../../tailwind.config';
import {shareFile} from '../support/files';
import {test} from '../support/fixtures';

const VIEWPORTS = {
  landscape: {width: 1280, height: 800},
  portrait: {width: 800, height: 1280},
  phone: {width: 390, height: 844},
};
const SETTLE_MS = 350;

export const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who Lived Eight and Twenty Years, All Alone in an Uninhabited Island on the Coast of America (1719)';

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

/** Saves the file that `buttonName` shares as `screenshots/<fileName>`. */
export async function saveSharedFile(device, buttonName, fileName) {
  const download = await shareFile(device, buttonName);
  await download.saveAs(`screenshots/${fileName}`);
}

/** The `maxFontSizeMultiplier` that `Text` gives its large sizes, which a browser ignores. */
const MAX_FONT_SCALES = {20: 1.6, 24: 1.4, 32: 1.4, 64: 1.15};

/** Approximates a system font scale of 200%. A browser ignores `adjustsFontSizeToFit`, so it truncates text that a device shrinks. */
export function doubleTextSize({page}) {
  const rules = Object.entries(tailwindConfig.theme.fontSize).map(([name, value]) => {
    const [fontSize, lineHeight = '0.625em'] = [value].flat();
    const scale = MAX_FONT_SCALES[name] ?? 2;
    return `.text-${name}:not([aria-hidden=true] > *) {font-size: calc(${scale} * ${fontSize}) !important; line-height: calc(${scale} * ${lineHeight}) !important}`;
  });
  const navigationRule =
    ':is([role=navigation], [aria-label^="Signed in"]) div.text-12 {font-size: 13.8px !important; line-height: 18px !important}';
  return page.addStyleTag({content: ['body {--font-scale: 2}', ...rules, navigationRule].join('\n')});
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
