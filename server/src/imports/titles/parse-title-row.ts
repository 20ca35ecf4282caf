import {convertHtmlToText} from '../../common/plain-text.js';
import {normalizeBarcode, normalizeIsbn} from '../../domain/barcodes.js';
import {LIMITS} from '../../domain/limits.js';
import {normalizeText} from '../../domain/search.js';
import type {TitleFormat} from '../../domain/stock.js';
import {omitUndefined, type RecordValues} from '../record-importer.js';
import {isRoundedCode, parseEanCell, parseIsbnCell, removeSpreadsheetNotation} from '../rows/parse-codes.js';
import type {RowReader} from '../rows/row-reader.js';

type Codes = Pick<RecordValues, 'isbn' | 'barcode'>;
type CodeField = 'isbn' | 'barcode' | 'sku';

/** Square and Loyverse write this for a price that is typed at the till. */
const OPEN_PRICE_PATTERN = /^variable$/i;

function parseFormat(text: string): TitleFormat | undefined {
  const name = normalizeText(text);
  if (/^(hard ?(back|cover|bound)|cloth|hbk?|hc|gebunden|relie)$/.test(name)) return 'hardback';
  const paperbackPattern = /^((trade |mass market )?(paper ?back|soft ?(back|cover))|t?pbk?|taschenbuch|broche)$/;
  return paperbackPattern.test(name) ? 'paperback' : undefined;
}

function readFormat(reader: RowReader, variantNames: string[]): TitleFormat | undefined {
  const cell = reader.getValueCell('format');
  if (cell === '') return variantNames.map(parseFormat).find(Boolean);
  const format = parseFormat(cell);
  if (!format && cell.toLowerCase() !== 'other') reader.addNotice('UNKNOWN_FORMAT', 'format');
  return format ?? 'other';
}

function readCodeText(reader: RowReader, field: CodeField): string | undefined {
  const cell = reader.getValueCell(field);
  const code = reader.isVerbatim && normalizeBarcode(cell) ? cell : removeSpreadsheetNotation(cell);
  return isRoundedCode(code) ? reader.addError('ROUNDED_CODE', field) : code || undefined;
}

/** An ISBN column also holds the EANs of a shop's cards and gifts. */
function readIsbnColumn(reader: RowReader): Codes | undefined {
  const code = readCodeText(reader, 'isbn');
  if (!code) return undefined;
  const isbn = parseIsbnCell(code);
  if (isbn) return {isbn};
  const barcode = /^(?!97[89])\d{12,13}$/.test(code) && normalizeBarcode(code);
  return barcode ? {barcode} : reader.addError('INVALID_ISBN', 'isbn');
}

/** Other systems keep a book's ISBN in the barcode or SKU column. */
function readBarcodeColumn(reader: RowReader, field: 'barcode' | 'sku'): Codes | undefined {
  const code = readCodeText(reader, field);
  if (!code) return undefined;
  if (!reader.isVerbatim) {
    const ean = parseEanCell(code);
    const mayBeIsbn = code.replace(/\D/g, '').length > 10 || reader.context.profile.isbn10Fields.includes(field);
    const isbn = mayBeIsbn && normalizeIsbn(ean ?? code);
    if (isbn) return {isbn};
    if (ean) return {barcode: ean};
  }
  const barcode = normalizeBarcode(code);
  if (barcode) return {barcode};
  return field === 'sku' ? reader.addNotice('UNUSABLE_SKU', field) : reader.addError('INVALID_BARCODE', field);
}

/** The SKU serves as a shop code only for an item that has no other. */
function readCodes(reader: RowReader): Codes | undefined {
  const fromIsbn = readIsbnColumn(reader);
  const fromBarcode = readBarcodeColumn(reader, 'barcode');
  if (!fromIsbn && !fromBarcode) return readBarcodeColumn(reader, 'sku');
  const hasSecondIsbn = fromIsbn?.isbn && fromBarcode?.isbn && fromIsbn.isbn !== fromBarcode.isbn;
  return hasSecondIsbn ? {...fromIsbn, barcode: fromBarcode.isbn} : {...fromBarcode, ...fromIsbn};
}

function readPrice(reader: RowReader): Pick<RecordValues, 'priceMinor' | 'openPrice'> {
  if (OPEN_PRICE_PATTERN.test(reader.getCell('priceMinor'))) return {priceMinor: 0, openPrice: true};
  return {priceMinor: reader.readMoney('priceMinor'), openPrice: reader.readBoolean('openPrice')};
}

export function parseTitleRow(reader: RowReader): RecordValues {
  const {layout} = reader.context;
  const variantNames = layout.getVariantNames(reader.cells);
  const variantName = variantNames.filter(name => !parseFormat(name)).join(', ');
  const productName = reader.getCell('title');
  const title = productName && variantName ? `${productName} (${variantName})` : productName;
  const description = reader.getCell('description');
  return omitUndefined({
    title: reader.readName('title', LIMITS.titleLength, title),
    ...readCodes(reader),
    ...readPrice(reader),
    author: reader.readText('author', LIMITS.titleLength),
    publisher: reader.readText('publisher', LIMITS.nameLength),
    format: readFormat(reader, variantNames),
    costMinor: reader.readMoney('costMinor', {allowsRounding: true}),
    taxRatePct: reader.readPercent('taxRatePct'),
    onHand: reader.readQuantity('onHand', {isSigned: true}),
    reorderLevel: reader.readQuantity('reorderLevel'),
    supplier: reader.readText('supplier', LIMITS.nameLength),
    location: reader.readText('location', LIMITS.shortTextLength),
    description: reader.readText(
      'description',
      LIMITS.descriptionLength,
      layout.source?.hasHtmlDescriptions ? convertHtmlToText(description) : description,
    ),
    trackStock: reader.readBoolean('trackStock'),
    quickKey: reader.readBoolean('quickKey'),
    onWeb: reader.readBoolean('onWeb'),
    archived: reader.readBoolean('archived'),
  });
}
