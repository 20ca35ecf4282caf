import {io} from 'socket.io-client';
import {startDevServer} from '../../dev/dev-server.js';
import {createTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer({LOG_LEVEL: 'silent'});
let owner;
let otherInstance;
let socket;
let receivedTags;

beforeEach(async () => {
  owner = await createOwnerClient(server);
  otherInstance = await startDevServer({DATABASE_URL: server.databaseUrl, LOG_LEVEL: 'silent'});
  receivedTags = [];
  socket = io(otherInstance.url, {transports: ['websocket'], auth: {token: owner.token}});
  socket.on('changed', tags => receivedTags.push(tags));
  await new Promise(resolve => socket.once('connect', resolve));
});

afterEach(async () => {
  socket.disconnect();
  await otherInstance.stopServer();
});

describe('live updates', () => {
  it("reach a device on another instance, and no other shop's", async () => {
    await (await createOwnerClient(server)).patch('/shop', {phone: '1'}).expect(200);

    await createTitle(owner);

    await expect.poll(() => receivedTags, {timeout: 20_000}).toEqual([['Titles']]);
  });

  it('announce that anything may have changed after the database connection was lost', async () => {
    await server.dataSource.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );

    await expect
      .poll(() => receivedTags.flat(), {timeout: 20_000})
      .toEqual(expect.arrayContaining(['Titles', 'Sales']));
  });
});
