/** ESC p, the ESC/POS command that opens the drawer. */
export const DRAWER_PULSE = '\x1bp';

export async function connectPrinter(device) {
  await device.openSection('Settings');
  await device.pressButton(/^Devices/);
  await device.pressButton('Connect a printer');
  await device.pressButton('Bluetooth');
  await device.pressButton(/^Simulated printer/);
  await device.pressButton('Connect');
}

/** Returns each job sent to the preview's fake printer, decoded as Latin-1. */
export function listPrintJobs(device) {
  return device.page.evaluate(() => globalThis.printJobs.map(bytes => String.fromCharCode(...bytes)));
}
