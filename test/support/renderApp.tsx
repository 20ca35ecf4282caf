import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/App';
import {TOKEN_KEY} from '../../src/features/session/sessionThunks';
import {createTestServices, TEST_SERVER_URL} from './createTestServices';
import {buildShop, buildStaff} from './factories';
import {FakeServer} from './FakeServer';

// The app's timers fire only while a test waits, so a result does not depend on the machine's load.
jest.useFakeTimers();
configure({asyncUtilTimeout: 15_000});

const METRICS = {frame: {x: 0, y: 0, width: 750, height: 1334}, insets: {top: 0, right: 0, bottom: 0, left: 0}};

/** For a component that is rendered without the app. */
export function SafeAreaWrapper({children}) {
  return <SafeAreaProvider initialMetrics={METRICS}>{children}</SafeAreaProvider>;
}

export function renderApp(services) {
  render(<App services={services} initialMetrics={METRICS} />);
}

/** Renders the whole app, on a portrait tablet, signed in and showing the Till. */
export async function renderSignedInApp({
  titles = [],
  shop = buildShop(),
  staff = buildStaff(),
  server = new FakeServer(),
  ...overrides
} = {}) {
  server.setResponse('GET /auth/session', {staff, shop});
  server.setResponse('GET /catalogue/popular', {titleIds: []});
  server.setResponse('GET /catalogue/changes', ({query}) => ({
    items: query.has('cursor') ? [] : titles,
    cursor: 'end',
    remainingCount: 0,
  }));
  const services = createTestServices({fetch: server.fetch, ...overrides});
  const session = {serverUrl: TEST_SERVER_URL, staff, shop, _persist: {version: 1, rehydrated: true}};
  const persistedFields = Object.entries(session).map(([key, value]) => [key, JSON.stringify(value)]);
  await services.storage.setItem('persist:session', JSON.stringify(Object.fromEntries(persistedFields)));
  await services.secureStorage.setItem(TOKEN_KEY, 'test-token');

  renderApp(services);
  await screen.findByText(titles.length > 0 ? 'In your inventory' : 'Nothing to sell yet');
  return {server, services};
}

/** Calls `dispatchEvent`, then runs the promises and zero-delay timers that the event starts. */
function flushEvent(dispatchEvent) {
  return act(async () => {
    dispatchEvent();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function pressElement(element) {
  return flushEvent(() => fireEvent.press(element));
}

/** Submits `text` as a hardware scanner does. */
export async function scanCode(text) {
  const scanner = await screen.findByTestId('hardware-scanner');
  await flushEvent(() => fireEvent(scanner, 'submitEditing', {nativeEvent: {text}}));
}

/** Presses the last button with `name`, which is the one in the topmost sheet. */
export async function pressButton(name) {
  await pressElement((await screen.findAllByRole('button', {name})).at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressKeypad(digits) {
  for (const digit of digits) await pressButton(digit);
}

export async function openSection(name) {
  await pressButton('Menu');
  await pressElement(await screen.findByRole('link', {name}));
}
