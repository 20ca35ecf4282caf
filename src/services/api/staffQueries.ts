import {api} from '.';
import {createPagedQuery} from './createPagedQuery';

/** The largest page, which holds a whole shop's staff for the pickers. */
export const ALL_STAFF_QUERY = {limit: 200};

export const useStaffPages = createPagedQuery(api.endpoints.listStaff, ['Staff']);
