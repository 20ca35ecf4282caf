import {normalizeText} from '../domain/search.js';
import type {Customer} from './customer.entity.js';

type SearchableCustomer = Pick<Customer, 'name'> & Partial<Pick<Customer, 'email' | 'phone'>>;

/** Returns the value of `Customer.searchText`. The phone number is indexed as typed and as bare digits. */
export function buildCustomerSearchText({name, email = '', phone = ''}: SearchableCustomer): string {
  return normalizeText([name, email, phone, phone.replace(/\D/g, '')].join(' '));
}
