import {screen} from '@testing-library/react-native';
import {buildPage, buildTitle} from '../support/factories';
import {buildReadySpecialOrder} from '../support/orderingFactories';
import {pressButton, renderSignedInApp} from '../support/renderApp';

async function listReadyOrder(titleFields) {
  const {server} = await renderSignedInApp();
  server.setResponse('GET /special-orders', buildPage([buildReadySpecialOrder(buildTitle(titleFields))]));
  await pressButton('Special orders');
  await screen.findByText(/Ida Marsh/);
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
