import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {Catalogue} from '../../src/sync/Catalogue';
import {buildTitle} from '../support/factories';

it("replaces the catalogue when the server's database was restored", async () => {
  const fetchChanges = jest
    .fn()
    .mockResolvedValueOnce({items: [buildTitle({title: 'Added after the backup'})], cursor: 'old', remainingCount: 0})
    .mockRejectedValueOnce({statusCode: 409, code: 'CATALOGUE_RESTORED', message: ''})
    .mockResolvedValueOnce({items: [buildTitle({title: 'In the backup'})], cursor: 'new', remainingCount: 0});
  const catalogue = new Catalogue('shop-1', createMemoryStorage(), fetchChanges);
  await catalogue.pullChanges();

  await catalogue.pullChanges();

  expect(catalogue.getSnapshot().index.titles).toMatchObject([{title: 'In the backup'}]);
});
