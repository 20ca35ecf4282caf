import {DataSource} from 'typeorm';
import {createConnectionOptions} from '../../src/database/connection-options.js';

const migrationModules = import.meta.glob('../../src/database/migrations/*.ts', {eager: true});

/** Connects with the migrations' source files, which TypeORM's own loader cannot compile. */
export function openMigrationSource(databaseUrl) {
  const migrations = Object.values(migrationModules).flatMap(module => Object.values(module));
  return new DataSource({...createConnectionOptions(databaseUrl), migrations}).initialize();
}
