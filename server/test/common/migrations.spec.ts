import {createDatabase, dropDatabase, getSiblingDatabaseUrl} from '../../dev/databases.js';
import {seedDemoShop} from '../../dev/demo/seed-demo-shop.js';
import {startDevServer} from '../../dev/dev-server.js';
import {openMigrationSource} from '../support/migration-source.js';

/** The timestamp of the last migration of the oldest schema that must stay upgradable. */
const BASELINE_TIMESTAMP = 1799639532218;

const databaseUrl = getSiblingDatabaseUrl('test_migrations');
let dataSource;

async function loadRowsByTable() {
  const tables = await dataSource.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rowsByTable = {};
  for (const {tablename} of tables) {
    rowsByTable[tablename] = await dataSource.query(`SELECT * FROM "${tablename}" stored ORDER BY stored::text`);
  }
  return rowsByTable;
}

beforeAll(async () => {
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl, getSiblingDatabaseUrl('test'));
  const server = await startDevServer({DATABASE_URL: databaseUrl, LOG_LEVEL: 'error'});
  await seedDemoShop(server);
  await server.stopServer();

  dataSource = await openMigrationSource(databaseUrl);
  const laterMigrations = await dataSource.query('SELECT FROM migrations WHERE timestamp > $1', [BASELINE_TIMESTAMP]);
  for (let index = 0; index < laterMigrations.length; index++) await dataSource.undoLastMigration();
}, 120_000);

afterAll(async () => {
  await dataSource.destroy();
  await dropDatabase(databaseUrl);
});

it('keeps every row of a trading shop when it upgrades the baseline schema', async () => {
  const baselineRows = await loadRowsByTable();

  const migrations = await dataSource.runMigrations();

  expect(migrations).not.toHaveLength(0);
  expect(await loadRowsByTable()).toMatchObject(baselineRows);
});
