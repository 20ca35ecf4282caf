import {createDatabase, dropDatabase, getSiblingDatabaseUrl} from '../../dev/databases.js';
import {openMigrationSource} from './migration-source.js';

/** Migrates the template database that each test file copies. */
export default async function createTemplateDatabase() {
  const templateUrl = getSiblingDatabaseUrl('test');
  await dropDatabase(templateUrl);
  await createDatabase(templateUrl);
  const dataSource = await openMigrationSource(templateUrl);
  await dataSource.runMigrations();
  await dataSource.destroy();
  return () => dropDatabase(templateUrl);
}
