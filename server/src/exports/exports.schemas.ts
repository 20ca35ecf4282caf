import {z} from 'zod';
import {localDateSchema} from '../common/local-dates.js';

/** Days in the shop's time zone, inclusive. A missing bound is open. */
export const exportPeriodSchema = z.object({from: localDateSchema.optional(), to: localDateSchema.optional()});
export type ExportPeriod = z.infer<typeof exportPeriodSchema>;
