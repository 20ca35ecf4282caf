import {createPaidOrder, createReservation, placeTestOrder} from '../../dev/test-web-orders.js';
import {createCustomer} from '../customers/support.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createWebTitle, getOrder} from './support.js';

const server = setUpServer();
let owner;
let customer;
let orderFields;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  customer = await createCustomer(owner, {email: 'ada@example.com'});
  orderFields = {titles: [await createWebTitle(owner)], shopperEmail: 'ada@example.com'};
});

function eraseCustomer() {
  return owner.post(`/customers/${customer.id}/erase`);
}

describe('erasing a customer', () => {
  it.each([
    ['new', placeTestOrder],
    ['paid', createPaidOrder],
    ['picking', createReservation],
  ])('returns 409 while their web order is %s', async (_status, createOrder) => {
    const order = await createOrder(server, owner.shop, orderFields);

    const response = await eraseCustomer().expect(409);

    expect(response.body).toMatchObject({code: 'WEB_ORDER_OPEN', details: {number: order.number}});
  });

  it('blanks the details on a web order that has ended', async () => {
    const order = await createPaidOrder(server, owner.shop, {...orderFields, shopperPhone: '07700 900518'});
    await owner.post(`/web-orders/${order.id}/cancel`, {note: 'Sorry, Ada'}).expect(200);

    await eraseCustomer().expect(200);

    expect(await getOrder(owner, order)).toMatchObject({
      shopperName: 'Erased customer',
      shopperEmail: '',
      shopperPhone: '',
      cancelNote: '',
    });
  });

  it("leaves another shopper's open order unchanged", async () => {
    const order = await createPaidOrder(server, owner.shop, {...orderFields, shopperEmail: 'owen@example.com'});

    await eraseCustomer().expect(200);

    expect(await getOrder(owner, order)).toMatchObject({shopperEmail: 'owen@example.com'});
  });
});
