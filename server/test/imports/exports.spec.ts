import Papa from 'papaparse';
import {buildLine, createCashSale, createTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {importFile, previewFile} from './support.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

async function exportText(client, path) {
  const response = await client.get(`/exports/${path}`).expect(200);
  return response.text;
}

async function exportRows(client, path) {
  return Papa.parse(await exportText(client, path), {header: true, skipEmptyLines: true}).data;
}

describe('GET /exports/titles', () => {
  beforeEach(async () => {
    await createTitle(owner, {title: '=SUM(A1)', author: "'=quoted", barcode: '036000291452', onHand: 4});
    await createTitle(owner, {title: 'Total', barcode: '00123.0', taxRatePct: 0.5, trackStock: false, openPrice: true});
    await createTitle(owner, {title: 'N/A', isbn: '9780306406157', description: '-a, "b";\r\n<c>', reorderLevel: 0});
    await createTitle(owner, {title: 'Used Emma', priceMinor: 300, format: 'hardback', quickKey: true});
    await createTitle(owner, {title: 'Used Emma', priceMinor: 400, costMinor: 120, onWeb: true, location: '007'});
  });

  it('escapes text that a spreadsheet would evaluate', async () => {
    expect(await exportRows(owner, 'titles')).toContainEqual(expect.objectContaining({Title: "'=SUM(A1)"}));
  });

  it('imports back into the same shop with no change', async () => {
    const job = await previewFile(owner, await exportText(owner, 'titles'));

    expect(job).toMatchObject({rowCount: 5, unchangedCount: 5});
  });

  it('imports into another shop as the same titles', async () => {
    const otherOwner = await createOwnerClient(server);

    await importFile(otherOwner, await exportText(owner, 'titles'));

    expect(await exportRows(otherOwner, 'titles')).toEqual(expect.arrayContaining(await exportRows(owner, 'titles')));
  });
});

describe('other exports', () => {
  it('exports customers that import back with no change', async () => {
    await owner
      .post('/customers', {name: 'Ada', phone: '+44 1632 960001', discountPct: 0.5, openingBalanceMinor: -250})
      .expect(201);

    const job = await previewFile(owner, await exportText(owner, 'customers'), {kind: 'customers'});

    expect(job).toMatchObject({rowCount: 1, unchangedCount: 1});
  });

  it("exports a sale's lines in the shop's currency", async () => {
    const client = await createOwnerClient(server, {currency: 'JOD'});
    await createCashSale(client, [buildLine(await createTitle(client, {priceMinor: 4250}), {qty: 2})]);

    expect(await exportRows(client, 'sales')).toMatchObject([
      {Receipt: '1', Status: 'Paid', 'Paid by': 'Cash', 'Unit price': '4.250', 'Line total': '8.500'},
    ]);
  });

  it('exports stock movements in order', async () => {
    await createCashSale(owner, [buildLine(await createTitle(owner, {onHand: 3}))]);

    expect(await exportRows(owner, 'movements')).toMatchObject([
      {Reason: 'Opening stock', 'Stock change': '3'},
      {Reason: 'Sold', 'Stock change': '-1', Reference: '1'},
    ]);
  });

  it('leaves out movements after the period', async () => {
    await createTitle(owner, {onHand: 3});

    expect(await exportRows(owner, 'movements?to=2020-01-01')).toEqual([]);
  });

  it('returns 403 to a bookseller', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await bookseller.get('/exports/customers').expect(403);
  });
});
