import type {ObjectLiteral, SelectQueryBuilder} from 'typeorm';
import {z} from 'zod';
import {BadRequestError} from './errors.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadRequestError('INVALID_CURSOR', 'cursor is not a nextCursor of this list', {field: 'cursor'});
  }
}

interface KeysetOrder<Entity> {
  /** Non-null properties of the main entity that are unique together. */
  keys: (keyof Entity & string)[];
  direction: 'ASC' | 'DESC';
}

/** Loads one page by keyset, so that its cost is independent of its depth. `builder` must not join to-many relations. */
export async function loadPage<Entity extends ObjectLiteral>(
  builder: SelectQueryBuilder<Entity>,
  {cursor, limit}: PageQuery,
  {keys, direction}: KeysetOrder<Entity>,
): Promise<Page<Entity>> {
  const columns = keys.map(key => `${builder.alias}.${key}`);
  if (cursor) {
    const cursorValues = decodeCursor(cursor, z.array(z.union([z.string(), z.number()])).length(keys.length));
    const operator = direction === 'ASC' ? '>' : '<';
    builder.andWhere(`(${columns.join(', ')}) ${operator} (:...cursorValues)`, {
      cursorValues: cursorValues.map(String),
    });
  }
  for (const column of columns) builder.addOrderBy(column, direction);

  const rows = await builder.limit(limit + 1).getMany();
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasMore = lastItem && rows.length > limit;
  return {items, nextCursor: hasMore ? encodeCursor(keys.map(key => lastItem[key])) : null};
}

/** Loads one page of a computed order, such as a ranking, which has no key to continue from. */
export async function loadOffsetPage<Item>(
  {cursor, limit}: PageQuery,
  loadRows: (limit: number, offset: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const offset = cursor ? decodeCursor(cursor, z.int32().min(0)) : 0;
  const rows = await loadRows(limit + 1, offset);
  return {items: rows.slice(0, limit), nextCursor: rows.length > limit ? encodeCursor(offset + limit) : null};
}
