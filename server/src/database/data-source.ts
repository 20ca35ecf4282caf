import {createMigrationSource} from './create-migration-source.js';

const {DATABASE_URL} = process.env;
if (!DATABASE_URL) throw new Error('Environment variable DATABASE_URL is not set');

/** The TypeORM CLI's entry point. */
export default createMigrationSource(DATABASE_URL);
