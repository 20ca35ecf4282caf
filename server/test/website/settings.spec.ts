import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

describe('website settings', () => {
  it('start unpublished, with the public address', async () => {
    const response = await owner.get('/website').expect(200);

    expect(response.body).toMatchObject({
      webPublished: false,
      collectionDays: 7,
      publicUrl: `${server.url}/shops/${owner.shop.slug}`,
      onlinePaymentAvailable: true,
    });
  });

  it('keep the fields that a change omits', async () => {
    await owner.patch('/website', {shippingFee: 295, terms: 'No quibbles.'}).expect(200);

    const response = await owner.patch('/website', {webPublished: true}).expect(200);

    expect(response.body).toMatchObject({webPublished: true, shippingFee: 295, terms: 'No quibbles.'});
  });

  it('refuse a closing time before the opening time', async () => {
    await owner.patch('/website', {openingHours: [{weekday: 1, opens: '17:00', closes: '09:00'}]}).expect(400);
  });

  it('cannot be changed by a bookseller', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await bookseller.patch('/website', {webPublished: true}).expect(403);
  });
});

describe('POST /website/titles', () => {
  it('publishes the titles that match a search and filter', async () => {
    const matchingTitle = await createTitle(owner, {author: 'George Eliot', onHand: 0});
    await createTitle(owner, {author: 'George Eliot', onHand: 2});
    await createTitle(owner, {author: 'Jane Austen', onHand: 0});

    const response = await owner.post('/website/titles', {onWeb: true, matching: {q: 'eliot', filter: 'outOfStock'}});

    expect(response.body).toEqual({changedCount: 1});
    expect(await getTitle(owner, matchingTitle.id)).toMatchObject({onWeb: true});
  });

  it('makes the change reach devices', async () => {
    const title = await createTitle(owner);
    const {body: download} = await owner.get('/catalogue/changes');

    await owner.post('/website/titles', {onWeb: true, titleIds: [title.id]}).expect(200);

    const changes = await owner.get(`/catalogue/changes?cursor=${download.cursor}`);
    expect(changes.body.items).toMatchObject([{id: title.id}]);
  });

  it('ignores another shop’s title', async () => {
    const otherTitle = await createTitle(await createOwnerClient(server));

    const response = await owner.post('/website/titles', {onWeb: true, titleIds: [otherTitle.id]});

    expect(response.body).toEqual({changedCount: 0});
  });
});
