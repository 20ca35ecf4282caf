import {createCustomer} from '../customers/support.js';
import {createReturn, sellCopies} from '../returns/return-factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

/** The fields of the data model that API clients rely on. */
const EXPECTED_FIELDS = {
  customer: 'id shopId name email phone creditLimitMinor balanceMinor notes',
  sale: 'id shopId receiptNo clientId staffId customerId status subtotal tax total createdAt syncedAt',
  saleLine: 'id saleId titleId qty unitPrice discountPct lineTotal returnedQty',
  payment: 'id saleId returnId webOrderId tender amount processorRef status',
  saleReturn: 'id saleId staffId approvedBy reason refundMethod total createdAt',
  returnLine: 'returnId saleLineId qty restock',
};

const server = setUpServer();
const responses = {};
beforeAll(async () => {
  const owner = await createOwnerClient(server);
  const sale = await sellCopies(owner, 1, [{tender: 'cash', amount: 1000}]);
  const saleReturn = await createReturn(owner, sale, 1);
  Object.assign(responses, {
    customer: await createCustomer(owner),
    sale,
    saleLine: sale.lines[0],
    payment: sale.payments[0],
    saleReturn,
    returnLine: saleReturn.lines[0],
  });
});

it.each(Object.entries(EXPECTED_FIELDS))('a %s response has the fields of the data model', (name, fields) => {
  expect(Object.keys(responses[name])).toEqual(expect.arrayContaining(fields.split(' ')));
});
