export const IMPORT_LIMITS = {
  rowCount: 250_000,
  columnCount: 500,
  /** Rows times columns. */
  cellCount: 20_000_000,
  fileMegabytes: 100,
  expandedWorkbookMegabytes: 250,
  onixMegabytes: 500,
} as const;

export const IMPORT_KINDS = ['titles', 'customers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_STATUSES = ['uploaded', 'previewed', 'importing', 'failed', 'completed'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const ROW_OUTCOMES = ['create', 'update', 'unchanged', 'refused'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

/** The fields that a column can be mapped to. An export's header uses the same labels. */
export const IMPORT_FIELDS = {
  titles: [
    'title',
    'author',
    'isbn',
    'barcode',
    'sku',
    'priceMinor',
    'costMinor',
    'onHand',
    'supplier',
    'publisher',
    'format',
    'location',
    'reorderLevel',
    'taxRatePct',
    'description',
    'trackStock',
    'openPrice',
    'quickKey',
    'onWeb',
    'archived',
  ],
  customers: [
    'name',
    'firstName',
    'lastName',
    'company',
    'email',
    'phone',
    'address',
    'town',
    'postcode',
    'creditLimitMinor',
    'balanceMinor',
    'discountPct',
    'notes',
  ],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

export const FIELD_LABELS: Record<ImportField, string> = {
  title: 'Title',
  author: 'Author',
  isbn: 'ISBN',
  barcode: 'Barcode',
  sku: 'SKU',
  priceMinor: 'Price',
  costMinor: 'Cost',
  onHand: 'Stock',
  supplier: 'Supplier',
  publisher: 'Publisher',
  format: 'Format',
  location: 'Location',
  reorderLevel: 'Reorder level',
  taxRatePct: 'Tax rate',
  description: 'Description',
  trackStock: 'Count stock',
  openPrice: 'Price typed at till',
  quickKey: 'Quick key',
  onWeb: 'On website',
  archived: 'Archived',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  email: 'E-mail',
  phone: 'Phone',
  address: 'Address',
  town: 'Town',
  postcode: 'Postcode',
  creditLimitMinor: 'Credit limit',
  balanceMinor: 'Balance',
  discountPct: 'Discount',
  notes: 'Notes',
};

/** The column index of each mapped field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const NAME_FIELDS: Record<ImportKind, ImportField[]> = {
  titles: ['title'],
  customers: ['name', 'firstName', 'lastName', 'company'],
};

export function hasNameColumn(kind: ImportKind, mapping: ColumnMapping): boolean {
  return NAME_FIELDS[kind].some(field => mapping[field] !== undefined);
}
