import type {AppServices} from '../../platform/AppServices';
import type {CardTerminal, TerminalOptions} from '../../services/cardReader/CardReader';

const activeTerminals = new WeakMap<AppServices, {key: string; terminal: CardTerminal}>();

/** Returns the app's one driver instance for `options`, because a terminal accepts one connection at a time. */
export function getCardTerminal(services: AppServices, {address, password, currency}: TerminalOptions): CardTerminal {
  const key = JSON.stringify([address, password, currency]);
  const active = activeTerminals.get(services);
  if (active?.key === key) return active.terminal;

  const terminal = services.createCardTerminal({address, password, currency});
  activeTerminals.set(services, {key, terminal});
  return terminal;
}
