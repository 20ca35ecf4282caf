import {z} from 'zod';

/** Days in the shop's time zone, inclusive. A missing bound is open. */
export const exportPeriodSchema = z.object({from: z.iso.date().optional(), to: z.iso.date().optional()});
export type ExportPeriod = z.infer<typeof exportPeriodSchema>;
