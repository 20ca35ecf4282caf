import type {z} from 'zod';
import {LIMITS} from '../domain/limits.js';
import {pageQuerySchema} from './pagination.js';
import {createTextSchema} from './schemas.js';

export const textSearchSchema = pageQuerySchema.extend({q: createTextSchema(LIMITS.queryLength).optional()});
export type TextSearchQuery = z.infer<typeof textSearchSchema>;

/** Returns the SQL condition that one of `expressions` contains the parameter `q`, ignoring case. */
export function buildContainsCondition(...expressions: string[]): string {
  return `strpos(lower(concat_ws(' ', ${expressions.join(', ')})), lower(:q)) > 0`;
}

/** Returns the SQL select list that counts the rows under each condition, in a column named after its filter. */
export function buildFilterCounts(conditionsByFilter: Record<string, string>): string {
  return Object.entries(conditionsByFilter)
    .map(([filter, condition]) => `count(*) FILTER (WHERE ${condition}) AS "${filter}"`)
    .join(', ');
}
