import {api} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';

export const useCustomerPages = createPagedQuery(api.endpoints.listCustomers, ['Customers']);
