import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {PROBLEM_CODES} from '../domain/import-problems.js';
import {IMPORT_FIELDS, IMPORT_KINDS, IMPORT_LIMITS, IMPORT_STATUSES, ROW_OUTCOMES} from '../domain/imports.js';

const fieldSchema = z.enum([...IMPORT_FIELDS.titles, ...IMPORT_FIELDS.customers]);
const mappingSchema = z.partialRecord(fieldSchema, z.int().min(0).max(IMPORT_LIMITS.columnCount));
const fieldValueSchema = z.union([z.string(), z.number(), z.boolean()]).nullable();

export const createImportSchema = z.object({kind: z.enum(IMPORT_KINDS)});
export type CreateImportQuery = z.infer<typeof createImportSchema>;

/** An omitted field keeps its suggested or previous value. */
export const previewImportSchema = z
  .object({mapping: mappingSchema, updatesExisting: z.boolean(), allowsMissingPrice: z.boolean()})
  .partial()
  .meta({id: 'PreviewImportBody'});
export type PreviewImportBody = z.infer<typeof previewImportSchema>;

export const listImportRowsSchema = pageQuerySchema.extend({filter: z.enum([...ROW_OUTCOMES, 'notice'])});
export type ListImportRowsQuery = z.infer<typeof listImportRowsSchema>;

export const importJobSchema = z
  .object({
    id: z.string(),
    kind: z.enum(IMPORT_KINDS),
    status: z.enum(IMPORT_STATUSES),
    fileName: z.string(),
    sheetName: z.string(),
    sourceName: z.string(),
    headers: z.array(z.string()),
    samples: z.array(z.string()),
    mapping: z.record(z.string(), z.int()),
    updatesExisting: z.boolean(),
    allowsMissingPrice: z.boolean(),
    rowCount: z.int(),
    createCount: z.int(),
    updateCount: z.int(),
    unchangedCount: z.int(),
    refusedCount: z.int(),
    noticeCount: z.int(),
    writtenCount: z.int(),
  })
  .meta({id: 'ImportJob'});

export const importJobPageSchema = createPageSchema(importJobSchema).meta({id: 'ImportJobPage'});

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    outcome: z.enum(ROW_OUTCOMES),
    record: z
      .object({
        title: z.string(),
        author: z.string(),
        isbn: z.string(),
        barcode: z.string(),
        priceMinor: z.int(),
        openPrice: z.boolean(),
        onHand: z.int(),
        name: z.string(),
        email: z.string(),
        creditLimitMinor: z.int(),
        balanceMinor: z.int(),
      })
      .partial(),
    changes: z.array(z.object({field: fieldSchema, from: fieldValueSchema, to: fieldValueSchema})),
    problems: z.array(
      z.object({code: z.enum(PROBLEM_CODES), column: z.string(), value: z.string(), detail: z.string()}),
    ),
  })
  .meta({id: 'ImportRow'});

export const importRowPageSchema = createPageSchema(importRowSchema).meta({id: 'ImportRowPage'});
