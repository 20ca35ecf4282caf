import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {importFile, listRows, previewFile} from './support.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

async function importCustomers(contents) {
  await importFile(owner, contents, {kind: 'customers'});
  const response = await owner.get('/customers').expect(200);
  return response.body.items;
}

describe('importing customers', () => {
  it('brings across the credit limit and opening balance', async () => {
    const customers = await importCustomers(
      'Name,Email,Credit limit,Balance\nQuay School,Office@Example.com,500,45.50',
    );

    expect(customers).toMatchObject([{email: 'office@example.com', creditLimitMinor: 50000, balanceMinor: 4550}]);
  });

  it.each(['-12.50', '(£12.50)', '12.50 CR'])('reads the balance %s as credit', async balance => {
    expect(await importCustomers(`Name,Balance\nAda,${balance}`)).toMatchObject([{balanceMinor: -1250}]);
  });

  it('joins first and last names', async () => {
    expect(await importCustomers('First Name,Last Name\nAda,Byron')).toMatchObject([{name: 'Ada Byron'}]);
  });

  it("updates an existing customer's limit but not their balance", async () => {
    await importCustomers('Name,Phone,Credit limit,Balance\nAda,01632 960001,50,10');

    const customers = await importCustomers('Name,Phone,Credit limit,Balance\nAda,01632 960001,80,99');

    expect(customers).toMatchObject([{creditLimitMinor: 8000, balanceMinor: 1000}]);
  });

  it('refuses a ruled line in place of a name', async () => {
    const job = await previewFile(owner, 'Name,E-mail\n------\nAda,', {kind: 'customers'});

    expect(job).toMatchObject({createCount: 1, refusedCount: 1});
  });

  it('refuses an invalid e-mail address', async () => {
    const job = await previewFile(owner, 'Name,E-mail\nAda,ada@', {kind: 'customers'});

    expect(await listRows(owner, job, 'refused')).toMatchObject([{problems: [{code: 'INVALID_EMAIL'}]}]);
  });
});
