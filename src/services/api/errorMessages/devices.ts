import type {ErrorMessages} from './types';

export const deviceMessages: ErrorMessages = {
  BLUETOOTH_DENIED: 'Deckle isn’t allowed to use Bluetooth. Allow “Nearby devices” in Settings.',
  BLUETOOTH_OFF: 'Bluetooth is off. Turn it on and try again.',
  DEVICE_UNREACHABLE: 'It didn’t answer. Check that it’s switched on and connected.',
  TERMINAL_IN_USE: 'Another till uses this card reader. A manager can move it here.',
  TERMINAL_REFUSED: ({details}) => String(details.reason),
};
