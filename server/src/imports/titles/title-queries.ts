import type {EntityManager} from 'typeorm';
import {Supplier} from '../../suppliers/supplier.entity.js';
import {buildSearchColumns} from '../../titles/title-indexing.js';
import type {ExistingRecord, RecordValues} from '../record-importer.js';

export const TITLE_DEFAULTS = {
  isbn: null,
  barcode: null,
  title: '',
  author: '',
  publisher: '',
  costMinor: 0,
  onHand: 0,
  supplierId: null,
  location: '',
  description: '',
  onWeb: false,
  trackStock: true,
  quickKey: false,
  archived: false,
};

/** The columns that an import writes: SQL name, property and SQL type. */
const COLUMNS = [
  ['isbn', 'isbn', 'text'],
  ['barcode', 'barcode', 'text'],
  ['title', 'title', 'text'],
  ['author', 'author', 'text'],
  ['publisher', 'publisher', 'text'],
  ['format', 'format', 'text'],
  ['price_minor', 'priceMinor', 'int'],
  ['cost_minor', 'costMinor', 'int'],
  ['tax_rate_pct', 'taxRatePct', 'numeric'],
  ['reorder_level', 'reorderLevel', 'int'],
  ['supplier_id', 'supplierId', 'uuid'],
  ['location', 'location', 'text'],
  ['description', 'description', 'text'],
  ['on_web', 'onWeb', 'boolean'],
  ['track_stock', 'trackStock', 'boolean'],
  ['open_price', 'openPrice', 'boolean'],
  ['quick_key', 'quickKey', 'boolean'],
  ['archived', 'archived', 'boolean'],
  ['sort_title', 'sortTitle', 'text'],
  ['search_text', 'searchText', 'text'],
] as const;

const COLUMN_NAMES = COLUMNS.map(([column]) => column).join(', ');
const INPUT_VALUES = COLUMNS.map(([, property]) => `input."${property}"`).join(', ');
const INPUT_TYPES = COLUMNS.map(([, property, type]) => `"${property}" ${type}`).join(', ');
const INPUT_ROWS = `jsonb_to_recordset($1) AS input (id uuid, ${INPUT_TYPES})`;
const SELECTED_COLUMNS = COLUMNS.map(([column, property]) => `title.${column} AS "${property}"`).join(', ');

/**
 * Each lookup is a lateral index scan. During a first import the table's statistics say that it is empty,
 * and a plain join would then read all of the shop's titles for every batch.
 */
export function findTitleRecords(
  manager: EntityManager,
  shopId: string,
  rows: RecordValues[],
): Promise<ExistingRecord[]> {
  const sortTitles = rows
    .filter(row => !row.isbn && !row.barcode)
    .map(({title = ''}) => buildSearchColumns({...TITLE_DEFAULTS, title}).sortTitle);
  const buildLookup = (parameter: string, condition: string) =>
    `SELECT title.* FROM unnest(${parameter}::text[]) AS key,
       LATERAL (SELECT * FROM title WHERE shop_id = $1 AND ${condition} OFFSET 0) title`;
  return manager.query(
    `SELECT title.id, ${SELECTED_COLUMNS}, supplier.name AS supplier
     FROM (${buildLookup('$2', 'isbn = key')}
           UNION ${buildLookup('$3', 'barcode = key')}
           UNION ${buildLookup('$4', 'sort_title = key AND isbn IS NULL AND barcode IS NULL')}) title
     LEFT JOIN supplier ON supplier.id = title.supplier_id
     ORDER BY title.id`,
    [shopId, rows.flatMap(row => row.isbn ?? []), rows.flatMap(row => row.barcode ?? []), [...new Set(sortTitles)]],
  );
}

export async function insertTitles(
  manager: EntityManager,
  shopId: string,
  changeVersion: number,
  titles: object[],
): Promise<void> {
  if (titles.length === 0) return;
  await manager.query(
    `INSERT INTO title (id, shop_id, change_version, ${COLUMN_NAMES})
     SELECT input.id, $2, $3, ${INPUT_VALUES} FROM ${INPUT_ROWS}`,
    [JSON.stringify(titles), shopId, changeVersion],
  );
}

/** The titles must be locked. */
export async function updateTitles(
  manager: EntityManager,
  changeVersion: number,
  titles: {id: string}[],
): Promise<void> {
  if (titles.length === 0) return;
  await manager.query(
    `UPDATE title SET (change_version, updated_at, ${COLUMN_NAMES}) = ($2, now(), ${INPUT_VALUES})
     FROM ${INPUT_ROWS} WHERE title.id = input.id AND title.id = ANY ($3)`,
    [JSON.stringify(titles), changeVersion, titles.map(title => title.id)],
  );
}

/** Returns the id for each of `names`, ignoring case, and creates the suppliers that the shop lacks. */
export async function resolveSupplierIds(
  manager: EntityManager,
  shopId: string,
  names: string[],
): Promise<Map<string, string>> {
  if (names.length === 0) return new Map();
  // The last of several namesakes stays in the map, so archived suppliers come first.
  const suppliers = await manager.find(Supplier, {
    select: {id: true, name: true},
    where: {shopId},
    order: {archived: 'DESC'},
  });
  const idsByLowerCaseName = new Map(suppliers.map(({id, name}) => [name.toLowerCase(), id]));
  const idsByName = new Map<string, string>();
  for (const name of new Set(names)) {
    let id = idsByLowerCaseName.get(name.toLowerCase());
    if (!id) {
      id = crypto.randomUUID();
      await manager.insert(Supplier, {id, shopId, name});
      idsByLowerCaseName.set(name.toLowerCase(), id);
    }
    idsByName.set(name, id);
  }
  return idsByName;
}
