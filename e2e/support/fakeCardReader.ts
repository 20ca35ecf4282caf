/** Scripts the next attempt of the preview's fake reader, which ends after `delayMs`. A reload clears the script. */
export function queueCardOutcome(device, outcome, delayMs = 0) {
  return device.page.evaluate(args => globalThis.fakeCardReader.queueOutcome(...args), [outcome, delayMs]);
}

export function setReaderAvailable(device, isAvailable) {
  return device.page.evaluate(value => void (globalThis.fakeCardReader.isAvailable = value), isAvailable);
}

/** Returns the `{id, kind, amount}` of each charge and refund that moved money. They survive a reload. */
export function listCardTransactions(device) {
  return device.page.evaluate(() => globalThis.fakeCardReader.listTransactions());
}
