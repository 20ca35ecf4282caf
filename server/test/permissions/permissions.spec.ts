import sharp from 'sharp';
import {seedDemoShop} from '../../dev/demo/seed-demo-shop.js';
import {createTestSession, createTestStaff} from '../../dev/test-shops.js';
import openApi from '../../openapi.json' with {type: 'json'};
import {ROLES} from '../../src/domain/permissions.js';
import {createTitle} from '../support/factories.js';
import {createClient, createOwnerClient, setUpServer} from '../support/test-server.js';
import {ENTITY_NAMES, ROUTE_TABLE} from './route-table.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const ROUTES = Object.entries(ROUTE_TABLE).map(([name, entry]) => {
  const [method, path] = name.split(' ');
  return {name, method: method.toLowerCase(), path, ...entry};
});

const server = setUpServer();
const actorsByRole = {};
const demoIds = new Set();
let demoOwner, otherOwner, bodyIds;

async function loadDemoRow(entityName) {
  return server.dataSource.manager.findOneByOrFail(entityName, {shopId: demoOwner.shop.id});
}

beforeAll(async () => {
  demoOwner = createClient(server, await createTestSession(server, await seedDemoShop(server)));
  await demoOwner.post('/imports?kind=titles').attach('file', Buffer.from('Title,Price\nEmma,7.99'), 'titles.csv');
  for (const role of ROLES) actorsByRole[role] = await createTestStaff(server, demoOwner.shop, role);
  for (const entityName of Object.values(ENTITY_NAMES)) {
    for (const {id} of await server.dataSource.manager.find(entityName)) demoIds.add(id);
  }
  otherOwner = await createOwnerClient(server);
  const {body: supplier} = await otherOwner.post('/suppliers', {name: 'Wholesaler'}).expect(201);
  bodyIds = {supplierId: supplier.id, titleId: (await createTitle(otherOwner, {title: 'Own title'})).id};
}, 120_000);

/** Without `id`, the path names nothing that exists, so that a permitted request changes nothing. */
async function sendRequest(client, route, id = crypto.randomUUID()) {
  const path = route.path
    .replace('{id}', id)
    .replace('{isbn}', '9780306406157')
    .replace(/\{\w+\}/g, crypto.randomUUID());
  const today = new Date().toISOString().slice(0, 10);
  const url = `${path}?${new URLSearchParams({from: today, to: today, ...route.query})}`;
  if (!route.hasImage)
    return client[route.method](url, route.buildBody?.({...bodyIds, clientId: crypto.randomUUID()}) ?? {});
  const image = sharp({create: {width: 2, height: 3, channels: 3, background: 'navy'}});
  return client[route.method](url).attach('file', await image.png().toBuffer(), 'cover.png');
}

/** Each request has a session of its own, since one route ends it. */
async function createClientFor(actor) {
  return createClient(server, await createTestSession(server, actor));
}

describe('the route table', () => {
  it('has an entry for exactly the routes of openapi.json', () => {
    const routeNames = Object.entries(openApi.paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
    );

    expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routeNames.sort());
  });
});

describe('without a session', () => {
  it.each(ROUTES)('$name is refused unless it is public', async route => {
    const response = await sendRequest(createClient(server), route);

    expect(response.body.code === 'SESSION_INVALID').toBe(route.access !== 'public');
  });
});

describe.each(ROLES)('as %s', role => {
  it.each(ROUTES)('$name is refused only if it is for higher roles', async route => {
    const response = await sendRequest(await createClientFor(actorsByRole[role]), route);

    const isRefused = response.status === 401 || response.body.code === 'NOT_PERMITTED';
    expect(isRefused).toBe(route.access === 'managers' && role === 'bookseller');
  });
});

describe("as another shop's owner", () => {
  it.each(ROUTES.filter(route => route.path.includes('{id}')))('$name does not find a real id', async route => {
    const {id} = await loadDemoRow(ENTITY_NAMES[route.path.split('/')[1]]);

    const response = await sendRequest(await createClientFor(otherOwner), route, id);

    expect(response.body).toMatchObject({statusCode: 404, code: 'NOT_FOUND'});
  });

  it.each(ROUTES.filter(route => !route.path.includes('{id}')))('$name reveals nothing of the shop', async route => {
    const {text = ''} = await sendRequest(await createClientFor(otherOwner), route);

    expect(text.match(UUID_PATTERN)?.filter(id => demoIds.has(id)) ?? []).toEqual([]);
    expect(text).not.toMatch(/Middlemarch|Harbour Lane/);
  });
});
