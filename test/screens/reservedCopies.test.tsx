import {screen} from '@testing-library/react-native';
import {buildPage, buildTitle} from '../support/factories';
import {pressButton, renderSignedInApp} from '../support/renderApp';

const TIME = '2026-01-05T10:00:00.000Z';

async function listReadyOrder(titleFields) {
  const title = buildTitle(titleFields);
  const contact = {customerId: null, name: 'Ruth Okafor', email: '', phone: '', note: ''};
  const times = {createdAt: TIME, readyAt: TIME, closedAt: null};
  const order = {id: 'order-1', titleId: title.id, title, qty: 1, reservedQty: 1, status: 'ready', source: 'website'};
  const {server} = await renderSignedInApp();
  server.setResponse('GET /special-orders', buildPage([{...order, ...contact, ...times}]));
  await pressButton('Special orders');
  await screen.findByText(/Ruth Okafor/);
}

describe('A ready special order', () => {
  it('is marked when its title has fewer copies on hand than reserved', async () => {
    await listReadyOrder({onHand: 1, reserved: 2});

    expect(screen.getByText('Copy missing')).toBeOnTheScreen();
  });

  it('is not marked when the last copy is its own', async () => {
    await listReadyOrder({onHand: 1, reserved: 1});

    expect(screen.queryByText('Copy missing')).toBeNull();
  });
});
