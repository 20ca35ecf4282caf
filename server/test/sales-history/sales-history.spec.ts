import {createCustomer} from '../customers/support.js';
import {createReturn, sellCopies} from '../returns/return-factories.js';
import {buildLine, createCashSale, createTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server, {timeZone: 'America/New_York'});
});

async function sellTitle(titleFields, saleFields = {}) {
  return createCashSale(owner, [buildLine(await createTitle(owner, titleFields))], saleFields);
}

async function findReceiptNumbers(query) {
  const response = await owner.get(`/sales?${new URLSearchParams(query)}`).expect(200);
  return response.body.items.map(sale => sale.receiptNo);
}

describe('GET /sales', () => {
  it.each([
    ['a receipt number', '2'],
    ['a scanned receipt', 'R-2'],
    ['a provisional reference', 't-1A2B3C4D'],
    ['title words in any order, without accents', 'miser les'],
    ['an author', 'hugo'],
    ['an ISBN-10', '0306406152'],
    ['a customer', 'reader'],
  ])('finds a sale by %s', async (_name, q) => {
    const {id: customerId} = await createCustomer(owner, {name: 'Ada Reader'});
    await sellTitle({title: 'Emma'});
    await sellTitle(
      {title: 'Les Misérables', author: 'Victor Hugo', isbn: '9780306406157'},
      {clientId: '1a2b3c4d-0000-4000-8000-000000000000', customerId},
    );

    expect(await findReceiptNumbers({q})).toEqual([2]);
  });

  it('lists the receipt with a number before titles that contain the number', async () => {
    await sellTitle({title: 'Emma'});
    await sellTitle({title: 'Volume 1'});

    expect(await findReceiptNumbers({q: '1'})).toEqual([1, 2]);
  });

  it("filters by the shop's local date", async () => {
    await sellTitle({}, {createdAt: '2026-03-02T04:59:00Z'});
    await sellTitle({}, {createdAt: '2026-03-02T05:00:00Z'});

    expect(await findReceiptNumbers({date: '2026-03-01'})).toEqual([1]);
  });

  it('pages through title and customer matches in one order', async () => {
    const {id: customerId} = await createCustomer(owner, {name: 'Emma Reader'});
    await sellTitle({title: 'Emma'});
    await sellTitle({title: 'Kim'}, {customerId});
    await sellTitle({title: 'Emma'}, {customerId});

    const {body: firstPage} = await owner.get('/sales?q=emma&limit=2');

    expect(firstPage.items).toMatchObject([{receiptNo: 3}, {receiptNo: 2}]);
    expect(await findReceiptNumbers({q: 'emma', cursor: firstPage.nextCursor})).toEqual([1]);
  });

  it.each(["'&!:*", '99999999999999999999', 'R-'])('finds nothing for %s', async q => {
    await sellTitle({});

    expect(await findReceiptNumbers({q})).toEqual([]);
  });

  it('counts returned copies', async () => {
    await createReturn(owner, await sellCopies(owner, 3, [{tender: 'cash', amount: 3000}]), 1);

    expect((await owner.get('/sales')).body.items).toMatchObject([{itemCount: 3, returnedCount: 1, tenders: ['cash']}]);
  });

  it('lists a part-paid sale only as unfinished', async () => {
    await sellCopies(owner, 1, [{tender: 'cash', amount: 400}]);

    expect(await findReceiptNumbers({})).toEqual([]);
    expect(await findReceiptNumbers({filter: 'unfinished'})).toEqual([null]);
  });
});

describe('POST /receipt-emails', () => {
  async function emailReceipt(email, isGift) {
    const sale = await sellTitle({title: 'Emma <b>', priceMinor: 899});
    await owner.post('/receipt-emails', {saleClientId: sale.clientId, email, isGift}).expect(202);
    return vi.waitUntil(() => server.mailCatcher.findLatestMail(email), {timeout: 10_000});
  }

  it('sends the lines and the receipt code', async () => {
    const mail = await emailReceipt('reader@example.com', false);

    expect(mail.text).toContain('1 × Emma <b>: £8.99');
    expect(mail.html).toContain('R-1');
  });

  it('leaves every price out of a gift receipt', async () => {
    const mail = await emailReceipt('friend@example.com', true);

    expect(mail.text + mail.html).not.toContain('£');
  });
});
