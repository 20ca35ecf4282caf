import {createSplitStorage} from '../../src/platform/native/createSplitStorage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const LONG_TEXT = '書'.repeat(1_500_000);
let rows;

/** AsyncStorage as on Android: it stores UTF-8, and cannot read a row above 2 MB. */
function createAndroidStorage() {
  function readRow(key) {
    if (rows.get(key)?.length > MAX_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return rows.get(key)?.toString() ?? null;
  }
  return {
    getItem: async key => readRow(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readRow(key)])),
    setMany: async entries => Object.entries(entries).forEach(([key, value]) => rows.set(key, Buffer.from(value))),
    removeItem: async key => rows.delete(key),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}

function openStorage() {
  return createSplitStorage(createAndroidStorage());
}

beforeEach(() => {
  rows = new Map();
});

describe('Split storage', () => {
  it('keeps a short value in one row, as it is', async () => {
    await openStorage().setItem('queue', '{}');

    expect([...rows]).toEqual([['queue', Buffer.from('{}')]]);
  });

  it.each([
    ['three-byte characters', LONG_TEXT],
    ['surrogate pairs', `a${'📚'.repeat(1_000_000)}`],
  ])('reads a long value of %s after a restart', async (_name, text) => {
    await openStorage().setItem('queue', text);

    expect((await openStorage().getItem('queue')) === text).toBe(true);
  });

  it('removes the parts of a value that has become short', async () => {
    await openStorage().setItem('queue', LONG_TEXT);
    const storage = openStorage();
    await storage.getItem('queue');

    await storage.setItem('queue', '{}');

    expect([...rows.keys()]).toEqual(['queue']);
  });

  it('keeps the last of overlapping writes', async () => {
    const storage = openStorage();
    await storage.setItem('queue', LONG_TEXT);

    await Promise.all([storage.setItem('queue', '{}'), storage.setItem('queue', LONG_TEXT)]);

    expect(await storage.getItem('queue')).toHaveLength(LONG_TEXT.length);
  });
});
