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

export {test};
