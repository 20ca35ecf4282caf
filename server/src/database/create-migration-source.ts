import {DataSource} from 'typeorm';
import {createConnectionOptions} from './connection-options.js';

/** Returns an uninitialised DataSource with every compiled entity and migration. */
export function createMigrationSource(databaseUrl: string): DataSource {
  return new DataSource({
    ...createConnectionOptions(databaseUrl),
    entities: [`${import.meta.dirname}/../**/*.entity.js`],
    migrations: [`${import.meta.dirname}/migrations/*.js`],
  });
}
