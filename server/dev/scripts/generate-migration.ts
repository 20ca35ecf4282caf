import {spawnSync} from 'node:child_process';
import {dropDatabase, getSiblingDatabaseUrl, recreateDatabase} from '../databases.js';

// Compares the entities with a scratch database that holds exactly the migrations.
// The argument is the new migration's name, or --check to fail if one is needed.
const [argument = '--check'] = process.argv.slice(2);
const cliArguments =
  argument === '--check' ? ['Check', '--check'] : [`src/database/migrations/${argument}`, '--pretty', '--esm'];

const DATABASE_URL = getSiblingDatabaseUrl('schema');
await recreateDatabase(DATABASE_URL);
const {status} = spawnSync(
  'typeorm',
  ['migration:generate', '-d', 'dist-dev/src/database/data-source.js', ...cliArguments],
  {
    stdio: 'inherit',
    env: {...process.env, DATABASE_URL},
  },
);
await dropDatabase(DATABASE_URL);
process.exitCode = status ?? 1;
