import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {FakeCardReader} from '../../dev/standIns/FakeCardReader';
import {selectFakeCardReader} from '../../dev/standIns/selectFakeCardReader';

/** Returns a fake reader, and the service overrides that make it the till's reader. */
export async function createFakeReaderServices(storage = createMemoryStorage()) {
  const reader = new FakeCardReader(storage);
  await selectFakeCardReader(storage);
  return {reader, readerServices: {storage, createCardTerminal: () => reader}};
}
