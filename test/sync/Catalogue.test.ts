import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {Catalogue} from '../../src/sync/Catalogue';
import {buildTitle} from '../support/factories';

let storage;
beforeEach(() => {
  storage = createMemoryStorage();
});

async function openCatalogue(fetchChanges = jest.fn()) {
  const catalogue = new Catalogue('shop-1', storage, fetchChanges);
  await catalogue.load();
  return catalogue;
}

function buildChanges(names, cursor, remainingCount = 0) {
  return {items: names.map(title => buildTitle({id: title, title})), cursor, remainingCount};
}

function listNames(catalogue) {
  return catalogue.getSnapshot().index.titles.map(title => title.title);
}

describe('Catalogue', () => {
  it('resumes an interrupted first download from its cursor', async () => {
    const failingFetch = jest
      .fn()
      .mockResolvedValueOnce(buildChanges(['Emma'], 'page-2', 1))
      .mockRejectedValue(new Error('offline'));
    await expect((await openCatalogue(failingFetch)).pullChanges()).rejects.toThrow('offline');
    const fetchChanges = jest.fn().mockResolvedValue(buildChanges(['Persuasion'], 'end'));

    const catalogue = await openCatalogue(fetchChanges);
    await catalogue.pullChanges();

    expect(fetchChanges).toHaveBeenCalledWith('page-2');
    expect(listNames(catalogue)).toEqual(['Emma', 'Persuasion']);
  });

  it('has the popular titles after a restart', async () => {
    const catalogue = await openCatalogue(jest.fn().mockResolvedValue(buildChanges(['Emma'], 'end')));
    await catalogue.pullChanges();

    await catalogue.storePopularTitleIds(['Emma']);

    expect((await openCatalogue()).getSnapshot().popularTitleIds).toEqual(['Emma']);
  });

  it('downloads from the start when a stored chunk is damaged', async () => {
    const fetchChanges = jest.fn().mockResolvedValue(buildChanges(['Emma'], 'end'));
    await (await openCatalogue(fetchChanges)).pullChanges();
    await storage.setItem('catalogue/shop-1/0', '[{"id":');

    await (await openCatalogue(fetchChanges)).pullChanges();

    expect(fetchChanges).toHaveBeenLastCalledWith(undefined);
  });

  it('drops titles that the server no longer has when it downloads again', async () => {
    const fetchChanges = jest
      .fn()
      .mockResolvedValueOnce(buildChanges(['Emma', 'Persuasion'], 'end'))
      .mockResolvedValueOnce(buildChanges(['Emma'], 'restored'));
    const catalogue = await openCatalogue(fetchChanges);
    await catalogue.pullChanges();

    await catalogue.downloadAgain();

    expect(listNames(await openCatalogue())).toEqual(['Emma']);
  });

  it('keeps its titles when downloading again fails', async () => {
    const fetchChanges = jest
      .fn()
      .mockResolvedValueOnce(buildChanges(['Emma'], 'end'))
      .mockRejectedValue(new Error('offline'));
    const catalogue = await openCatalogue(fetchChanges);
    await catalogue.pullChanges();

    await expect(catalogue.downloadAgain()).rejects.toThrow('offline');

    expect(listNames(catalogue)).toEqual(['Emma']);
  });
});
