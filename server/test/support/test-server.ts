import request from 'supertest';
import {createDatabase, dropDatabase, getSiblingDatabaseUrl} from '../../dev/databases.js';
import {startDevServer, type DevServer} from '../../dev/dev-server.js';
import {createTestShop, createTestStaff} from '../../dev/test-shops.js';

/** Starts a server on its own database for the calling test file. The result is filled in before the first test. */
export function setUpServer(environment = {}) {
  const databaseUrl = getSiblingDatabaseUrl(`test_${crypto.randomUUID().slice(0, 8)}`);
  const server = {databaseUrl} as DevServer & {databaseUrl: string};
  beforeAll(async () => {
    await createDatabase(databaseUrl, getSiblingDatabaseUrl('test'));
    Object.assign(server, await startDevServer({DATABASE_URL: databaseUrl, LOG_LEVEL: 'error', ...environment}));
  });
  afterAll(async () => {
    await server.stopServer();
    await dropDatabase(databaseUrl);
  });
  return server;
}

/** Returns an HTTP client that sends `session.token`, if any, and carries the session's `staff` and `shop`. */
export function createClient(server, session = {}) {
  const authorize = test => (session.token ? test.auth(session.token, {type: 'bearer'}) : test);
  const createSender = method => (path, body?) => authorize(request(server.url)[method](path)).send(body);
  return {
    ...session,
    get: path => authorize(request(server.url).get(path)),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

/** Creates a shop and returns its owner's client. */
export async function createOwnerClient(server, shopFields = {}) {
  return createClient(server, await createTestShop(server, shopFields));
}

export async function createStaffClient(server, shop, role) {
  return createClient(server, await createTestStaff(server, shop, role));
}
