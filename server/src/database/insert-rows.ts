import type {EntityManager, EntityTarget, ObjectLiteral} from 'typeorm';

/**
 * Inserts `rows`, which must have a value for every column but a serial one. For the sale's transaction:
 * `manager.insert` takes about as long to build its statement as PostgreSQL takes to run it.
 */
export async function insertRows<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  rows: Entity[],
): Promise<void> {
  if (rows.length === 0) return;
  const metadata = manager.dataSource.getMetadata(entity);
  const columns = metadata.columns.filter(column => column.generationStrategy !== 'increment');
  const values: unknown[] = [];
  const tuples = rows.map(row => `(${columns.map(column => `$${values.push(row[column.propertyName])}`).join()})`);
  const columnNames = columns.map(column => `"${column.databaseName}"`).join();
  await manager.query(`INSERT INTO "${metadata.tableName}" (${columnNames}) VALUES ${tuples.join()}`, values);
}
