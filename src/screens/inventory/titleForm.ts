import {z} from 'zod';
import {normalizeBarcode, normalizeIsbn} from '#domain/barcodes';
import {LIMITS} from '#domain/limits';
import {formatDecimal} from '#domain/money';
import {TITLE_FORMATS} from '#domain/stock';
import type {Title} from '../../services/api';
import {
  allowBlank,
  createIntegerSchema,
  createMoneySchema,
  createParsedSchema,
  createTextSchema,
  INVALID_ISBN_MESSAGE,
  percentSchema,
} from '../../utils/fieldSchemas';

export function createTitleFormSchema(currency: string) {
  const stockSchema = allowBlank(createIntegerSchema(0, LIMITS.stock));
  return z.object({
    isbn: allowBlank(createParsedSchema(normalizeIsbn, INVALID_ISBN_MESSAGE)),
    barcode: allowBlank(createParsedSchema(normalizeBarcode, 'That isn’t a valid barcode. Check the digits.')),
    title: createTextSchema(LIMITS.titleLength, 'Enter the title.'),
    author: createTextSchema(LIMITS.titleLength),
    publisher: createTextSchema(LIMITS.nameLength),
    format: z.enum(TITLE_FORMATS),
    priceMinor: createMoneySchema(currency),
    costMinor: allowBlank(createMoneySchema(currency)).transform(cost => cost ?? 0),
    taxRatePct: allowBlank(percentSchema),
    onHand: stockSchema.transform(qty => qty ?? 0),
    reorderLevel: stockSchema,
    supplierId: allowBlank(z.string()),
    location: createTextSchema(LIMITS.shortTextLength),
    description: createTextSchema(LIMITS.descriptionLength),
    onWeb: z.boolean(),
    trackStock: z.boolean(),
    openPrice: z.boolean(),
    quickKey: z.boolean(),
  });
}

export type TitleFormInput = z.input<ReturnType<typeof createTitleFormSchema>>;
export type TitleFormOutput = z.output<ReturnType<typeof createTitleFormSchema>>;

/** `code` is a scanned ISBN or barcode: the copy in hand makes the opening stock 1, unless `hasNoStock`. */
export function getNewTitleInput(code = '', hasNoStock = false): TitleFormInput {
  const isbn = normalizeIsbn(code);
  const barcode = isbn ? '' : code;
  return {
    isbn: isbn ?? '',
    barcode,
    title: '',
    author: '',
    publisher: '',
    format: barcode ? 'other' : 'paperback',
    priceMinor: '',
    costMinor: '',
    taxRatePct: '',
    onHand: code && !hasNoStock ? '1' : '',
    reorderLevel: '',
    supplierId: '',
    location: '',
    description: '',
    onWeb: false,
    trackStock: true,
    openPrice: false,
    quickKey: false,
  };
}

export function convertTitleToInput(title: Title, currency: string): TitleFormInput {
  return {
    ...title,
    isbn: title.isbn ?? '',
    barcode: title.barcode ?? '',
    priceMinor: formatDecimal(title.priceMinor, currency),
    costMinor: formatDecimal(title.costMinor, currency),
    taxRatePct: String(title.taxRatePct ?? ''),
    onHand: '',
    reorderLevel: String(title.reorderLevel ?? ''),
    supplierId: title.supplierId ?? '',
  };
}
