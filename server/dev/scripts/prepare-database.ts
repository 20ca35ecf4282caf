import {createDatabase, getDatabaseUrl} from '../databases.js';

const databaseUrl = getDatabaseUrl();
try {
  await createDatabase(databaseUrl);
} catch (error) {
  const reason = error instanceof AggregateError ? String(error.errors[0]) : String(error);
  console.error(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/deckle.`,
  );
  process.exitCode = 1;
}
