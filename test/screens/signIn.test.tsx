import {act, screen} from '@testing-library/react-native';
import {TOKEN_KEY} from '../../src/features/session/sessionThunks';
import {createTestServices} from '../support/createTestServices';
import {FakeServer} from '../support/FakeServer';
import {fillField, pressButton, renderApp} from '../support/renderApp';

async function requestCode(server) {
  const services = createTestServices({fetch: server.fetch});
  server.setResponse('POST /auth/start', {});
  renderApp(services);
  await fillField('E-mail', 'ada@example.com');
  await pressButton('Sign in');
  return services;
}

async function submitCode(verifyResponse) {
  const server = new FakeServer();
  server.setResponse('POST /auth/verify', verifyResponse);
  server.setResponse('GET /auth/session', {staff: null, shop: null});
  const services = await requestCode(server);
  await fillField('Six-digit code', '123456');
  await pressButton('Continue');
  return services;
}

describe('Sign-in', () => {
  it('tells an unknown person to ask their manager', async () => {
    await submitCode({statusCode: 403, code: 'UNKNOWN_STAFF', message: ''});

    expect(await screen.findByText('Ask your manager to add you')).toBeOnTheScreen();
  });

  it('keeps the token in the keystore only', async () => {
    const {secureStorage, storage} = await submitCode({token: 'secret-token', staff: null, shop: null});

    await screen.findByText('Set up your shop');
    // redux-persist writes on a timer.
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(await secureStorage.getItem(TOKEN_KEY)).toBe('secret-token');
    expect(await storage.getItem('persist:session')).not.toContain('secret-token');
  });

  it('discards a token that an earlier installation left in the keystore', async () => {
    const server = new FakeServer();
    const services = createTestServices({fetch: server.fetch});
    await services.secureStorage.setItem(TOKEN_KEY, 'old-token');

    renderApp(services);
    await screen.findByText('Sign in to Deckle');

    expect(await services.secureStorage.getItem(TOKEN_KEY)).toBeNull();
    expect(server.requests).toEqual([]);
  });

  it('refuses a response that does not match its schema', async () => {
    await submitCode({token: 42});

    expect(await screen.findByText(/sent something unexpected/)).toBeOnTheScreen();
  });

  it('offers a retry and keeps the address when the server is unreachable', async () => {
    const server = new FakeServer();
    server.isReachable = false;

    await requestCode(server);

    expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.com');
  });
});
