import {setUpServer} from '../support/test-server.js';
import {createWebTitle} from '../web-orders/support.js';
import {createPublishedShop, createShopper} from './support.js';

const server = setUpServer({PAYMENT_GATEWAY_URL: undefined, PAYMENT_GATEWAY_API_KEY: undefined});

it('offers reservation only', async () => {
  const owner = await createPublishedShop(server);
  const shopper = createShopper(server, owner.shop);
  const title = await createWebTitle(owner);
  await shopper.submitForm('/basket', {titleId: title.id, qty: 1});

  const {text} = await shopper.get('/checkout');

  expect(text.match(/name="option" value="\w+"/g)).toEqual(['name="option" value="reserve"']);
});
