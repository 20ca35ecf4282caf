import {userInfo} from 'node:os';
import pg from 'pg';
import {createMigrationSource} from '../src/database/create-migration-source.js';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/deckle`;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns the address of another database on the same server, named with `suffix`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  return replaceDatabaseName(getDatabaseUrl(), `${getDatabaseName(getDatabaseUrl())}_${suffix}`);
}

async function queryMaintenanceDatabase(databaseUrl: string, sql: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Creates the database, empty or as a copy of `templateUrl`, unless it exists. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const {rowCount} = await queryMaintenanceDatabase(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rowCount) return;
  const template = templateUrl ? quoteDatabaseName(templateUrl) : "template0 ENCODING 'UTF8'";
  await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`);
}

/** Copies files, which is faster for a large template than the default strategy, and slower for a small one. */
export async function copyLargeDatabase(databaseUrl: string, templateUrl: string): Promise<void> {
  const sql = `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)} STRATEGY FILE_COPY`;
  await queryMaintenanceDatabase(databaseUrl, sql);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await createMigrationSource(databaseUrl).initialize();
  await dataSource.runMigrations().finally(() => dataSource.destroy());
}

export async function recreateDatabase(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
}
