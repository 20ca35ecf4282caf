import {fireEvent, screen} from '@testing-library/react-native';
import {deferResponse} from '../support/deferResponse';
import {buildPage, buildTitle} from '../support/factories';
import {addSaleRoutes} from '../support/fakeSaleRoutes';
import {FakeServer} from '../support/FakeServer';
import {pressButton, renderSignedInApp} from '../support/renderApp';

describe('While a response is slow', () => {
  it('takes no cash for a sale that a card has paid', async () => {
    const {server} = await renderSignedInApp({titles: [buildTitle({priceMinor: 1800})]});
    const sale = addSaleRoutes(server);
    const sendSale = deferResponse(server, 'GET /sales/sale-1');
    await pressButton(/^Middlemarch/);
    await pressButton('Pay £18.00');
    await pressButton('Card');

    await pressButton('Approved');
    await screen.findByText(/^£18.00 of £18.00 paid/);

    expect(screen.getByRole('button', {name: 'Cash'})).toBeDisabled();
    await sendSale(sale);
  });

  it('keeps the Till covered until a parked basket has been resumed', async () => {
    const basket = {
      id: 'basket-1',
      shopId: 'shop-1',
      label: 'Green coat',
      lines: [],
      customer: null,
      reservation: null,
      parkedAt: '2026-01-01T10:00:00.000Z',
    };
    const server = new FakeServer();
    server.setResponse('GET /parked-baskets', buildPage([basket]));
    const sendBasket = deferResponse(server, 'POST /parked-baskets/basket-1/resumption');
    await renderSignedInApp({server});
    await pressButton('1 parked');

    fireEvent.press(screen.getByRole('button', {name: /^Green coat/}));

    expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
    await sendBasket(basket);
  });
});
