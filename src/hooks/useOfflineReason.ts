import {selectIsOffline} from '../sync/connectivitySlice';
import {useAppSelector} from './useStore';

/** Returns the `disabledReason` for a control that needs the server, or undefined while online. */
export function useOfflineReason(): string | undefined {
  return useAppSelector(selectIsOffline) ? 'Needs a connection' : undefined;
}
