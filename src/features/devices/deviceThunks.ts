import {api} from '../../services/api';
import type {TerminalOptions} from '../../services/cardReader/CardReader';
import type {AppThunk} from '../../store';
import {terminalChanged} from './devicesSlice';
import {getCardTerminal} from './getCardTerminal';

/** Makes the terminal this till's reader. Rejects with TERMINAL_IN_USE if it is another till's, unless `isMove`. */
export function connectTerminal(options: TerminalOptions, isMove: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const terminalId = await getCardTerminal(services, options).readTerminalId();
    const assignTerminalBody = {terminalId, tillId: getState().preferences.tillId, isMove};
    await dispatch(api.endpoints.assignTerminal.initiate({assignTerminalBody})).unwrap();
    dispatch(terminalChanged({address: options.address, password: options.password, terminalId}));
  };
}

export function disconnectTerminal(): AppThunk {
  return (dispatch, getState) => {
    dispatch(terminalChanged(null));
    // If this request fails, a manager can still move the terminal to another till.
    void dispatch(api.endpoints.releaseTerminal.initiate({tillId: getState().preferences.tillId}, {track: false}));
  };
}
