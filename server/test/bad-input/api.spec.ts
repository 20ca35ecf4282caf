import fc from 'fast-check';
import {seedDemoShop} from '../../dev/demo/seed-demo-shop.js';
import {createTestSession} from '../../dev/test-shops.js';
import openApi from '../../openapi.json' with {type: 'json'};
import {createClient, setUpServer} from '../support/test-server.js';
import {buildUrl, createArbitrary, RUN_COUNT, RUN_OPTIONS} from './arbitraries.js';
import {MULTIPART_TYPE, multipartBody} from './uploads.js';

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({path, method, ...operation})),
);

const server = setUpServer();
const idsByTable = new Map();
let owner;

beforeAll(async () => {
  owner = await seedDemoShop(server);
  for (const {tableName, columns} of server.dataSource.entityMetadatas) {
    if (!columns.some(column => column.propertyName === 'id' && column.type === 'uuid')) continue;
    const rows = await server.dataSource.query(`SELECT id FROM "${tableName}" LIMIT 30`);
    if (rows.length > 0)
      idsByTable.set(
        tableName.replaceAll('_', ''),
        rows.map(row => row.id),
      );
  }
});

/** Returns the ids of the table that a field such as `titleId`, or the `id` of a path such as `/titles/{id}`, names. */
function createIdArbitrary(name, path) {
  const entityName = (name === 'id' ? path.split('/')[1].replaceAll('-', '') : name.replace(/Ids?$/, '')).toLowerCase();
  const ids = idsByTable.get(entityName) ?? idsByTable.get(entityName.slice(0, -1)) ?? [...idsByTable.values()].flat();
  return fc.constantFrom(...ids);
}

function createBodyArbitrary(content, idsByName) {
  if (content['multipart/form-data']) return multipartBody.map(data => ({type: MULTIPART_TYPE, data}));
  if (!content['application/json']) return fc.constant(undefined);
  return createArbitrary(content['application/json'].schema, '', idsByName).map(value => ({
    type: 'json',
    data: JSON.stringify(value),
  }));
}

function createRequestArbitrary({path, parameters = [], requestBody}) {
  const idsByName = name => createIdArbitrary(name, path);

  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(parameter => [parameter.name, parameter.schema])),
    required: parameters.filter(parameter => parameter.required).map(parameter => parameter.name),
  };
  return fc.record({
    parameters: createArbitrary(parameterSchema, '', idsByName),
    body: createBodyArbitrary(requestBody?.content ?? {}, idsByName),
  });
}

describe('bad input', () => {
  it.each(OPERATIONS)('never makes $method $path answer with a 5xx', {timeout: RUN_COUNT * 3000}, async operation => {
    const client = createClient(server, await createTestSession(server, owner));

    await fc.assert(
      fc.asyncProperty(createRequestArbitrary(operation), async ({parameters, body}) => {
        const request = client[operation.method](buildUrl(operation.path, parameters));
        const response = await (body === undefined ? request : request.type(body.type).send(body.data));

        expect(response.status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });

  it('answers malformed JSON with 400', async () => {
    const response = await createClient(server).post('/auth/start').type('json').send('{"email":');

    expect(response.body).toMatchObject({statusCode: 400, code: 'BAD_REQUEST'});
  });

  it('answers a body above 1 MB with 413', async () => {
    const response = await createClient(server).post('/auth/start', {email: 'x'.repeat(1_100_000)});

    expect(response.body).toMatchObject({statusCode: 413, code: 'PAYLOAD_TOO_LARGE'});
  });
});
