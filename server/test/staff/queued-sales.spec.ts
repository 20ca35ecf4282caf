import {buildCashSale, buildLine, createCashSale, createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

describe('a queued sale', () => {
  it('is stored as charged after its title was repriced and sold out and its seller deactivated', async () => {
    const title = await createTitle(owner, {priceMinor: 1000, onHand: 1});
    const {staff: seller} = await createStaffClient(server, owner.shop, 'bookseller');
    const queuedSale = buildCashSale([buildLine(title)], {staffId: seller.id});
    await createCashSale(owner, [buildLine(title)]);
    await owner.patch(`/titles/${title.id}`, {priceMinor: 1200});
    await owner.patch(`/staff/${seller.id}`, {active: false});

    const response = await owner.post('/sales', queuedSale);

    expect(response.body).toMatchObject({status: 'paid', total: 1000, staffId: seller.id});
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: -1});
    expect((await owner.get('/titles?filter=flagged')).body.items).toMatchObject([{id: title.id}]);
  });
});

describe('GET /price-differences', () => {
  it('lists only the lines that were charged at another price', async () => {
    const repricedTitle = await createTitle(owner, {title: 'Emma', priceMinor: 1200});
    const otherTitle = await createTitle(owner);
    await createCashSale(owner, [buildLine(otherTitle)]);
    await createCashSale(owner, [buildLine(otherTitle), buildLine(repricedTitle, {unitPrice: 1000})]);

    const response = await owner.get('/price-differences');

    expect(response.body.items).toMatchObject([
      {receiptNo: 2, lines: [{title: 'Emma', unitPrice: 1000, listPrice: 1200}]},
    ]);
  });
});
