import moment from 'moment-timezone';
import {AccountLedgerService} from '../../src/customers/account-ledger.service.js';
import type {CreateCustomerBody} from '../../src/customers/customers.schemas.js';
import {CustomersService} from '../../src/customers/customers.service.js';
import type {DemoContext} from './demo-context.js';

const OPENING_BALANCE_AGE_DAYS = 70;

const DEMO_CUSTOMERS: CreateCustomerBody[] = [
  {
    name: 'St Hilda’s Primary School',
    email: 'office@sthildas.example',
    phone: '01632 960 221',
    address: 'Abbey Road\nWhitby YO22 4JT',
    notes: 'Always quote their order number. Ask for Mrs Okafor.',
    creditLimitMinor: 100_000,
    discountPct: 10,
    openingBalanceMinor: 18_450,
  },
  {
    name: 'Esk Valley Library',
    email: 'acquisitions@eskvalley.example',
    phone: '01632 960 870',
    address: '2 Station Square\nWhitby YO21 1DU',
    creditLimitMinor: 150_000,
    discountPct: 15,
    openingBalanceMinor: 9_620,
  },
  {
    name: 'Thursday Night Book Club',
    email: 'thursdaynight@example.com',
    notes: 'Meets in the shop on the first Thursday of the month.',
    creditLimitMinor: 30_000,
    discountPct: 10,
  },
  {
    name: 'The Crow’s Nest Hotel',
    email: 'accounts@crowsnest.example',
    phone: '01632 960 305',
    creditLimitMinor: 40_000,
  },
  {name: 'Margaret Ellison', email: 'm.ellison@example.com', phone: '07700 900 142', creditLimitMinor: 15_000},
  {name: 'Dr Anil Rao', email: 'anil.rao@example.com', creditLimitMinor: 20_000, openingBalanceMinor: 4_297},
  {name: 'Zoë Harland', email: 'zoe.harland@example.com', phone: '07700 900 518', openingBalanceMinor: -1_500},
  {name: 'Tomasz Wójcik', phone: '07700 900 763', notes: 'Collects sea stories and pilot books.'},
  {name: 'Fiona McAllister', email: 'fiona.mca@example.com', phone: '07700 900 094'},
];

export async function seedCustomers({app, dataSource, owner, customers}: DemoContext): Promise<void> {
  const at = moment().subtract(OPENING_BALANCE_AGE_DAYS, 'days').toDate();
  await dataSource.transaction(async manager => {
    for (const {openingBalanceMinor: amount = 0, ...fields} of DEMO_CUSTOMERS) {
      const customer = await app.get(CustomersService).insertCustomer(manager, owner, fields);
      await app.get(AccountLedgerService).postEntry(manager, customer, {kind: 'opening', amount, staffId: null, at});
      customers.push(customer);
    }
  });
}
