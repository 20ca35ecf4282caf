import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createSpecialOrder, createSupplier, getBody} from './support.js';

const server = setUpServer();

describe('a supplier return of 2 of 2 copies at 600', () => {
  let owner;
  let title;
  let draft;
  let path;
  beforeEach(async () => {
    owner = await createOwnerClient(server);
    title = await createTitle(owner, {onHand: 2});
    draft = {supplierId: (await createSupplier(owner)).id, lines: [{titleId: title.id, qty: 2, unitCost: 600}]};
    const response = await owner.post('/supplier-returns', {...draft, clientId: crypto.randomUUID()}).expect(201);
    path = `/supplier-returns/${response.body.id}`;
  });

  it('leaves the stock unchanged as a draft', async () => {
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2});
  });

  it('replaces the lines of the draft', async () => {
    const response = await owner.put(path, {...draft, lines: [{titleId: title.id, qty: 1, unitCost: 550}]});

    expect(response.body).toMatchObject({qty: 1, expectedCredit: 550});
  });

  it('writes one supplierReturn movement when it is shipped twice', async () => {
    await Promise.all([1, 2].map(() => owner.post(`${path}/ship`, {}).expect(200)));

    expect((await getBody(owner, `/titles/${title.id}/movements`)).items).toMatchObject([
      {reason: 'supplierReturn', qty: -2, refNumber: 1},
      {reason: 'opening'},
    ]);
  });

  it('is found by its authorisation number', async () => {
    await owner.post(`${path}/ship`, {authorisationRef: 'RA-7731'});

    expect((await getBody(owner, '/supplier-returns?q=ra-77')).items).toMatchObject([{status: 'shipped'}]);
  });

  it('returns 409 on shipping when a copy is reserved', async () => {
    const specialOrder = await createSpecialOrder(owner, title);
    await owner.post(`/special-orders/${specialOrder.id}/reserve`);

    const response = await owner.post(`${path}/ship`, {}).expect(409);

    expect(response.body).toMatchObject({code: 'NOT_ENOUGH_AVAILABLE', details: {availableQty: 1}});
  });

  it.each([
    [{receivedCredit: 700}, 'shipped'],
    [{receivedCredit: 1200}, 'credited'],
    [{receivedCredit: 700, isFinal: true}, 'credited'],
  ])('after the credit %o has status %s', async (credit, status) => {
    await owner.post(`${path}/ship`, {});

    const response = await owner.put(`${path}/credit`, credit);

    expect(response.body).toMatchObject({status, expectedCredit: 1200, receivedCredit: credit.receivedCredit});
  });

  it('cannot be cancelled after shipping', async () => {
    await owner.post(`${path}/ship`, {});

    await owner.post(`${path}/cancel`).expect(409);
  });
});
