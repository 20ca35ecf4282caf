const ABSENCE_MS = 1200;

/** Returns a predicate that accepts a code once, and again only after it has been out of view for 1.2 s. */
export function createReadFilter(): (code: string) => boolean {
  const lastReadTimes = new Map<string, number>();
  return code => {
    const now = Date.now();
    const isNewRead = now - (lastReadTimes.get(code) ?? -Infinity) > ABSENCE_MS;
    lastReadTimes.set(code, now);
    return isNewRead;
  };
}
