import {selectIsOffline} from '../sync/connectivitySlice';
import {useAppSelector} from './useStore';

/**
 * Returns the `disabledReason` for a control that needs the server, or undefined while it can be used.
 * A seller who was chosen offline must not act with the previous person's token, so they enter their PIN first.
 */
export function useOfflineReason(): string | undefined {
  return useAppSelector(state => {
    if (selectIsOffline(state)) return 'Needs a connection';
    return state.session.isSellerUnverified ? 'Enter your PIN first' : undefined;
  });
}
