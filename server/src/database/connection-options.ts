import pg from 'pg';
import {SnakeCaseNamingStrategy} from './snake-case-naming.strategy.js';

// Counts, sums and percentages stay far below 2^53, so they are read as numbers instead of strings.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A `date` is a day in the shop's time zone, not an instant in the server's.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

/** JIT compilation takes longer than the queries that trigger it. Poolers refuse this setting as a startup option. */
async function disableJit(client: pg.ClientBase): Promise<void> {
  await client.query('SET jit = off');
}

export function createConnectionOptions(databaseUrl: string) {
  return {
    type: 'postgres' as const,
    url: databaseUrl,
    namingStrategy: new SnakeCaseNamingStrategy(),
    uuidExtension: 'pgcrypto' as const,
    installExtensions: false,
    connectTimeoutMS: 10_000,
    extra: {types: typeParsers, onConnect: disableJit},
  };
}
