import {startDevServer} from '../../dev/dev-server.js';
import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {
  importFile,
  importTitles,
  listRows,
  listTitles,
  previewFile,
  runImport,
  uploadFile,
  waitUntilCompleted,
} from './support.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

const ISBN = '9780306406157';

function buildLargeFile(rowCount) {
  return ['Title,Price,Stock', ...Array.from({length: rowCount}, (_, index) => `Book ${index},5,2`)].join('\n');
}

describe('new titles', () => {
  it('writes nothing before the import is started', async () => {
    await previewFile(owner, 'Title,Price\nEmma,8.99');

    expect(await listTitles(owner)).toEqual([]);
  });

  it('writes opening stock as a movement', async () => {
    const [title] = await importTitles(owner, 'Title,Price,Stock\nEmma,8.99,3');

    const movements = await owner.get(`/titles/${title.id}/movements`);
    expect(movements.body.items).toMatchObject([{reason: 'opening', qty: 3}]);
  });

  it('creates one supplier for names that differ in case', async () => {
    const [first, second] = await importTitles(owner, 'Title,Price,Supplier\nA,1,Quay Books\nB,1,QUAY BOOKS');

    expect(first.supplierId).not.toBeNull();
    expect(second.supplierId).toBe(first.supplierId);
  });

  it('prefers a supplier in use to an archived namesake', async () => {
    const {body: activeSupplier} = await owner.post('/suppliers', {name: 'Quay Books'});
    const {body: archivedSupplier} = await owner.post('/suppliers', {name: 'Quay Books'});
    await owner.patch(`/suppliers/${archivedSupplier.id}`, {archived: true}).expect(200);

    const titles = await importTitles(owner, 'Title,Price,Supplier\nA,1,Quay Books');

    expect(titles).toMatchObject([{supplierId: activeSupplier.id}]);
  });

  it('makes titles searchable despite a typing error', async () => {
    await importFile(owner, 'Title,Price\nMiddlemarch,8.99');

    const response = await owner.get('/titles?q=midlemarch');
    expect(response.body.items).toMatchObject([{title: 'Middlemarch'}]);
  });

  it('gives titles without a price an open price when that is allowed', async () => {
    const titles = await importTitles(owner, 'Title,Author\nEmma,Jane Austen', {allowsMissingPrice: true});

    expect(titles).toMatchObject([{openPrice: true, priceMinor: 0}]);
  });

  it('refuses the second row with the same ISBN', async () => {
    const job = await previewFile(owner, `ISBN,Title,Price\n${ISBN},A,1\n0306406152,B,1`);

    expect(await listRows(owner, job, 'refused')).toMatchObject([
      {rowNumber: 3, problems: [{code: 'DUPLICATE_ROW', column: 'ISBN', detail: '2'}]},
    ]);
  });

  it('exports refused rows with their reasons and original cells', async () => {
    const job = await importFile(owner, 'ISBN,Title,Price\n9.78044E+12,Emma,8.99');

    const response = await owner.get(`/imports/${job.id}/refused-rows`);
    expect(response.text).toMatch(
      /Row,Why it was refused,ISBN,Title,Price\r\n2,"ISBN: A spreadsheet has rounded .*",9.78044E\+12,Emma,8.99/,
    );
  });
});

describe('existing titles', () => {
  it('changes nothing when the same file is imported twice', async () => {
    const contents = `ISBN,Title,Price,Stock,Supplier\n${ISBN},Emma,8.99,3,Quay\n,Used Emma,3,1,quay\n,Used Emma,4,1,`;
    const titles = await importTitles(owner, contents);

    const job = await importFile(owner, contents);

    expect(job).toMatchObject({createCount: 0, updateCount: 0, unchangedCount: 3});
    expect(await listTitles(owner)).toEqual(titles);
  });

  it('previews each change', async () => {
    await createTitle(owner, {isbn: ISBN, title: 'Emma', priceMinor: 799});

    const job = await previewFile(owner, `ISBN,Title,Price\n${ISBN},Emma,8.99`);

    expect(await listRows(owner, job, 'update')).toMatchObject([
      {changes: [{field: 'priceMinor', from: 799, to: 899}]},
    ]);
  });

  it('updates the price but neither the stock nor a field left blank', async () => {
    const {id} = await createTitle(owner, {isbn: ISBN, author: 'Jane Austen', onHand: 2});

    await importFile(owner, `ISBN,Title,Author,Price,Stock\n${ISBN},Emma,,8.99,40`);

    expect(await getTitle(owner, id)).toMatchObject({priceMinor: 899, onHand: 2, author: 'Jane Austen'});
  });

  it('leaves them alone when updatesExisting is false', async () => {
    await createTitle(owner, {isbn: ISBN, priceMinor: 799});

    const titles = await importTitles(owner, `ISBN,Title,Price\n${ISBN},Emma,8.99`, {updatesExisting: false});

    expect(titles).toMatchObject([{priceMinor: 799}]);
  });

  it('fixes the price of a title that was imported without one', async () => {
    await importFile(owner, `ISBN,Title\n${ISBN},Emma`, {allowsMissingPrice: true});

    const titles = await importTitles(owner, `ISBN,Title,Price\n${ISBN},Emma,8.99`);

    expect(titles).toMatchObject([{priceMinor: 899, openPrice: false}]);
  });

  it('refuses a row whose ISBN was added after the preview', async () => {
    const job = await previewFile(owner, `ISBN,Title,Price\n${ISBN},Emma,8.99\n,Tote,5`);
    await createTitle(owner, {isbn: ISBN});

    expect(await runImport(owner, job)).toMatchObject({createCount: 1, refusedCount: 1});
  });
});

describe('running an import', () => {
  it('continues on another instance after the first stops', async () => {
    const job = await previewFile(owner, buildLargeFile(2000));
    const otherServer = await startDevServer({DATABASE_URL: server.databaseUrl});
    const headers = {Authorization: `Bearer ${owner.token}`};

    await fetch(`${otherServer.url}/imports/${job.id}/start`, {method: 'POST', headers});
    await otherServer.stopServer();

    await waitUntilCompleted(owner, job);
    expect((await owner.get('/titles/counts')).body).toMatchObject({all: 2000, outOfStock: 0});
  });

  it('ignores a repeated start', async () => {
    const job = await importFile(owner, 'Title,Price\nEmma,8.99');

    await runImport(owner, job);

    expect(await listTitles(owner)).toHaveLength(1);
  });

  it('returns 409 for a start without a preview', async () => {
    const upload = await uploadFile(owner, 'Title,Price\nEmma,8.99');

    await owner.post(`/imports/${upload.body.id}/start`).expect(409);
  });

  it("returns 404 for another shop's import", async () => {
    const job = await previewFile(await createOwnerClient(server), 'Title,Price\nEmma,8.99');

    await owner.post(`/imports/${job.id}/start`).expect(404);
  });

  it('returns 403 to a bookseller', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await uploadFile(bookseller, 'Title,Price\nEmma,8.99').expect(403);
  });
});
