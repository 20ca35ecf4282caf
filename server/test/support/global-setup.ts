import {DataSource} from 'typeorm';
import {createDatabase, dropDatabase, getSiblingDatabaseUrl} from '../../dev/databases.js';
import {createConnectionOptions} from '../../src/database/connection-options.js';

const migrationModules = import.meta.glob('../../src/database/migrations/*.ts', {eager: true});

/** Migrates the template database that each test file copies. */
export default async function createTemplateDatabase() {
  const templateUrl = getSiblingDatabaseUrl('test');
  await dropDatabase(templateUrl);
  await createDatabase(templateUrl);
  const migrations = Object.values(migrationModules).flatMap(module => Object.values(module));
  const dataSource = await new DataSource({...createConnectionOptions(templateUrl), migrations}).initialize();
  await dataSource.runMigrations();
  await dataSource.destroy();
  return () => dropDatabase(templateUrl);
}
