import {FIELD_LABELS, type ImportField} from '../../domain/imports.js';

/**
 * Column names by field, in order of preference. Case, spacing and punctuation are ignored.
 * A final ` *` stands for a location's name.
 */
export type ColumnNames = Partial<Record<ImportField, string[]>>;

/** A system whose product export is recognised by its header. */
export interface ImportSource {
  name: string;
  /** Column names that are all present in this system's export. */
  signature: string[];
  columns: ColumnNames;
  /** Replacements for a field's lower-cased cells, while the field is mapped to this source's column. */
  values?: Partial<Record<ImportField, Record<string, string>>>;
  /** Rows with the same value here are variants of one product. Only the first carries the shared fields. */
  productColumns?: string[];
  /** The values that tell a product's variants apart. */
  variantColumns?: string[];
  hasHtmlDescriptions?: boolean;
  /** The cells are stored values, so nothing is repaired or reinterpreted. */
  isVerbatim?: boolean;
}

export const PLAIN_COLUMNS: ColumnNames = {
  title: [
    'Title',
    'Book title',
    'Product name',
    'Item name',
    'Name',
    'Book',
    'Item',
    'Product',
    'Titel',
    'Titre',
    'Título',
  ],
  author: ['Author', 'Authors', 'Author name', 'Contributor', 'Writer', 'Autor', 'Auteur'],
  isbn: ['ISBN-13', 'ISBN', 'ISBN/EAN', 'EAN/ISBN', 'ISBN number', 'ISBN-10'],
  barcode: ['Barcode', 'EAN', 'EAN-13', 'GTIN', 'UPC'],
  sku: ['SKU', 'Stock code', 'Item code', 'Product code'],
  priceMinor: [
    'Price',
    'Selling price',
    'Retail price',
    'Sell price',
    'Price inc VAT',
    'Retail',
    'RRP',
    'List price',
    'Cover price',
    'Unit price',
    'Preis',
    'Prix',
    'Precio',
    'Prijs',
  ],
  costMinor: [
    'Cost',
    'Cost price',
    'Unit cost',
    'Cost ex VAT',
    'Purchase price',
    'Trade price',
    'Buy price',
    'Einkaufspreis',
  ],
  onHand: [
    'Stock',
    'Quantity',
    'Qty',
    'On hand',
    'In stock',
    'Qty on hand',
    'Quantity on hand',
    'Stock level',
    'Copies',
    'Bestand',
    'Menge',
    'Quantité',
  ],
  supplier: ['Supplier', 'Supplier name', 'Vendor', 'Distributor', 'Wholesaler', 'Lieferant', 'Fournisseur'],
  publisher: ['Publisher', 'Imprint', 'Verlag', 'Éditeur', 'Editorial'],
  format: ['Format', 'Binding'],
  location: ['Location', 'Shelf', 'Section', 'Category', 'Department'],
  reorderLevel: ['Reorder level', 'Reorder point', 'Reorder at', 'Minimum stock', 'Min stock'],
  taxRatePct: ['Tax rate', 'Tax rate %', 'Tax %', 'VAT rate', 'VAT rate %', 'VAT %'],
  description: ['Description', 'Blurb', 'Synopsis', 'Beschreibung'],
  trackStock: ['Count stock', 'Track stock'],
  openPrice: ['Price typed at till', 'Open price'],
  quickKey: ['Quick key'],
  onWeb: ['On website', 'On web', 'Show on website'],
  archived: ['Archived'],
  name: ['Name', 'Customer name', 'Customer', 'Full name', 'Account name', 'Contact name'],
  firstName: ['First name', 'Forename', 'Given name'],
  lastName: ['Last name', 'Surname', 'Family name'],
  company: ['Company', 'Company name', 'Organisation', 'Default Address Company'],
  email: ['E-mail', 'E-mail address'],
  phone: ['Phone', 'Phone number', 'Telephone', 'Tel', 'Mobile', 'Default Address Phone'],
  address: ['Address', 'Address 1', 'Address line 1', 'Street', 'Street Address 1', 'Default Address Address1'],
  town: ['Town', 'City', 'Default Address City'],
  postcode: ['Postcode', 'Postal code', 'ZIP', 'ZIP code', 'Default Address Zip'],
  creditLimitMinor: ['Credit limit', 'Limit'],
  balanceMinor: ['Opening balance', 'Balance', 'Account balance', 'Balance owed', 'Amount owed', 'Owes'],
  discountPct: ['Discount', 'Discount %', 'Standing discount'],
  notes: ['Notes', 'Note', 'Memo', 'Comments'],
};

export const IMPORT_SOURCES: ImportSource[] = [
  {
    name: 'Deckle',
    signature: [FIELD_LABELS.trackStock, FIELD_LABELS.openPrice, FIELD_LABELS.quickKey],
    columns: PLAIN_COLUMNS,
    isVerbatim: true,
  },
  {
    name: 'Square',
    signature: ['Token', 'Item Name', 'Variation Name'],
    columns: {
      title: ['Item Name'],
      barcode: ['GTIN'],
      sku: ['SKU'],
      priceMinor: ['Price', 'Price *'],
      costMinor: ['Default Unit Cost'],
      onHand: ['Current Quantity *', 'New Quantity *'],
      supplier: ['Default Vendor Name'],
      location: ['Reporting Category', 'Categories', 'Category'],
      reorderLevel: ['Stock Alert Count *'],
      description: ['Description'],
      trackStock: ['Stockable'],
      onWeb: ['Square Online Item Visibility'],
      archived: ['Archived'],
    },
    values: {onWeb: {visible: 'yes', hidden: 'no', unavailable: 'no'}},
    variantColumns: ['Variation Name'],
  },
  {
    name: 'Shopify',
    signature: ['Title', 'Vendor', 'Option1 Name'],
    columns: {
      title: ['Title'],
      barcode: ['Variant Barcode', 'Barcode'],
      sku: ['Variant SKU', 'SKU'],
      priceMinor: ['Variant Price', 'Price'],
      costMinor: ['Cost per item'],
      onHand: ['Variant Inventory Qty', 'Inventory quantity'],
      supplier: ['Vendor'],
      taxRatePct: ['Variant Taxable', 'Charge tax'],
      description: ['Body (HTML)', 'Description'],
      trackStock: ['Variant Inventory Tracker', 'Inventory tracker'],
      onWeb: ['Published', 'Published on online store'],
      archived: ['Status'],
    },
    values: {
      taxRatePct: {true: '', false: '0'},
      trackStock: {'': 'no', shopify: 'yes', shipwire: 'yes', amazon_marketplace_web: 'yes'},
      archived: {active: 'no', draft: 'no', unlisted: 'no', archived: 'yes'},
    },
    productColumns: ['Handle', 'URL handle'],
    variantColumns: ['Option1 Value', 'Option2 Value', 'Option3 Value'],
    hasHtmlDescriptions: true,
  },
  {
    name: 'Loyverse',
    signature: ['Handle', 'Sold by weight', 'Track stock'],
    columns: {
      title: ['Name'],
      barcode: ['Barcode'],
      sku: ['SKU'],
      priceMinor: ['Default price', 'Price *'],
      costMinor: ['Cost', 'Purchase cost'],
      onHand: ['In stock *'],
      supplier: ['Supplier'],
      location: ['Category'],
      reorderLevel: ['Low stock *'],
      description: ['Description'],
      trackStock: ['Track stock'],
    },
    productColumns: ['Handle'],
    variantColumns: ['Option 1 value', 'Option 2 value', 'Option 3 value'],
    hasHtmlDescriptions: true,
  },
  {
    name: 'Lightspeed X-Series',
    signature: ['handle', 'supply_price', 'retail_price'],
    columns: {
      title: ['name'],
      sku: ['sku'],
      priceMinor: ['retail_price'],
      costMinor: ['supply_price'],
      onHand: ['inventory *'],
      supplier: ['supplier_name'],
      publisher: ['brand_name'],
      location: ['product_category', 'type'],
      reorderLevel: ['reorder_point *'],
      description: ['description'],
      trackStock: ['track_inventory'],
      onWeb: ['active_online'],
      archived: ['active'],
    },
    values: {archived: {1: 'no', true: 'no', 0: 'yes', false: 'yes'}},
    variantColumns: ['variant_option_one_value', 'variant_option_two_value', 'variant_option_three_value'],
    hasHtmlDescriptions: true,
  },
  {
    name: 'Lightspeed R-Series',
    signature: ['System ID', 'Custom SKU', 'Item'],
    columns: {
      title: ['Item'],
      author: ['Brand'],
      barcode: ['EAN'],
      sku: ['UPC', 'Custom SKU', 'System ID'],
      priceMinor: ['Price'],
      costMinor: ['Default Cost'],
      onHand: ['Qty.'],
      supplier: ['Vendor'],
      location: ['Category'],
      onWeb: ['Publish to eCom'],
    },
  },
];

export function findImportSource(name: string): ImportSource | undefined {
  return IMPORT_SOURCES.find(source => source.name === name);
}
