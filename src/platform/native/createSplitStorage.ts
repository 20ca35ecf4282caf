import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {Mutex} from '../../utils/Mutex';
import type {KeyValueStorage} from '../KeyValueStorage';

/** Android cannot read a row above 2 MB. A UTF-16 code unit takes at most 3 bytes there. */
const MAX_PART_LENGTH = 600_000;
/** Followed by the part count, this is stored in place of a split value. The app's values are JSON, so none starts with it. */
const SPLIT_PREFIX = 'parts:';

function splitText(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const isInsideSurrogatePair = /[\uDC00-\uDFFF]/.test(text.charAt(start + MAX_PART_LENGTH));
    const end = start + MAX_PART_LENGTH - (isInsideSurrogatePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function getPartKey(key: string, partIndex: number): string {
  return `${key}#${partIndex}`;
}

function listPartKeys(key: string, partCount: number): string[] {
  return Array.from({length: partCount}, (_, partIndex) => getPartKey(key, partIndex));
}

/** Stores a long value, such as a full sale queue or a day of offline counts, as several rows in one write. */
export function createSplitStorage(storage: AsyncStorage): KeyValueStorage {
  // Otherwise one write's clean-up could remove the parts of the next.
  const writeMutex = new Mutex();
  const partCounts = new Map<string, number>();

  /** Never rejects: the value is already stored, and a surplus part is never read. */
  async function removeSurplusParts(key: string, partCount: number): Promise<void> {
    const surplusKeys = listPartKeys(key, partCounts.get(key) ?? 0).slice(partCount);
    partCounts.set(key, partCount);
    if (surplusKeys.length > 0) await storage.removeMany(surplusKeys).catch(() => undefined);
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      if (!value?.startsWith(SPLIT_PREFIX)) return value;
      const partKeys = listPartKeys(key, Number(value.slice(SPLIT_PREFIX.length)));
      partCounts.set(key, partKeys.length);
      const partsByKey = await storage.getMany(partKeys);
      return partKeys.map(partKey => partsByKey[partKey]).join('');
    },

    setItem: (key, value) =>
      writeMutex.runExclusive(async () => {
        const parts = value.length > MAX_PART_LENGTH ? splitText(value) : [];
        const partEntries = parts.map((part, partIndex) => [getPartKey(key, partIndex), part]);
        await storage.setMany({
          [key]: parts.length > 0 ? `${SPLIT_PREFIX}${parts.length}` : value,
          ...Object.fromEntries(partEntries),
        });
        await removeSurplusParts(key, parts.length);
      }),

    removeItem: key =>
      writeMutex.runExclusive(async () => {
        await storage.removeItem(key);
        await removeSurplusParts(key, 0);
      }),
  };
}
