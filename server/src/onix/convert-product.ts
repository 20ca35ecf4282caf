import {convertHtmlToText, truncateText} from '../common/plain-text.js';
import {normalizeIsbn} from '../domain/barcodes.js';
import {LIMITS} from '../domain/limits.js';
import {parseMoney} from '../domain/money.js';
import {isValidPercent} from '../domain/pricing.js';
import type {TitleFormat} from '../domain/stock.js';
import type {ElementName} from './onix-tags.js';
import type {OnixElement} from './read-onix-records.js';
import type {ReferenceTitle} from './reference-title.entity.js';

export type ReferenceFields = Omit<ReferenceTitle, 'shopId'>;
type PriceFields = Pick<ReferenceFields, 'priceMinor' | 'priceExcludesTax' | 'taxRatePct'>;

export interface PriceDefaults {
  shopCurrency: string;
  /** For a price that names no currency; blank if unknown. */
  currency: string;
  priceType: string;
}

// The codes below are from EDItEUR's ONIX code lists.
const DELETE_NOTIFICATION = '05';
/** ISBN-13, GTIN-13 and ISBN-10. */
const ISBN_ID_TYPES = ['15', '03', '02'];
/** E-books, digital licences and downloadable audio. */
const DIGITAL_FORM_PATTERN = /^(E.|L.|DG|DH|AJ|AN|AO)$/;
const FORMATS_BY_FORM: Record<string, TitleFormat> = {BB: 'hardback', BG: 'hardback', BC: 'paperback'};
/** Author, editor and illustrator: the first role that the product has supplies the names. */
const CREDITED_ROLES = ['A01', 'B01', 'A12'];
/** The main, long and short description. The two releases number them differently. */
const DESCRIPTION_TYPES = {OtherText: ['01', '03', '02'], TextContent: ['03', '02']};
/** Fixed, recommended and agency retail prices, with tax and then without. */
const TAX_INCLUSIVE_PRICE_TYPES = ['04', '02', '42'];
const RETAIL_PRICE_TYPES = [...TAX_INCLUSIVE_PRICE_TYPES, '03', '01', '41'];

/** ONIX 3 groups in blocks what ONIX 2.1 puts directly in the product. */
function getBlock(product: OnixElement, name: ElementName): OnixElement {
  return product.findAll(name)[0] ?? product;
}

/** Returns the elements whose child `codeName` is one of `codes`, in the order of `codes`. */
function selectByCode(elements: OnixElement[], codeName: ElementName, codes: string[]): OnixElement[] {
  return codes.flatMap(code => elements.filter(element => element.getText(codeName) === code));
}

function joinWords(...parts: string[]): string {
  return parts.join(' ').replace(/\s+/g, ' ').trim();
}

export function isDeletion(product: OnixElement): boolean {
  return product.getText('NotificationType') === DELETE_NOTIFICATION;
}

export function isDigitalProduct(product: OnixElement): boolean {
  return DIGITAL_FORM_PATTERN.test(getBlock(product, 'DescriptiveDetail').getText('ProductForm'));
}

export function getIsbn(product: OnixElement): string | undefined {
  const identifiers = selectByCode(product.findAll('ProductIdentifier'), 'ProductIDType', ISBN_ID_TYPES);
  const codes = [...identifiers.map(identifier => identifier.getText('IDValue')), product.getText('EAN13', 'ISBN')];
  return codes.map(normalizeIsbn).find(isbn => isbn !== null);
}

function getTitle(details: OnixElement): string {
  const titles = details.findAll('Title', 'TitleDetail');
  const title = selectByCode(titles, 'TitleType', ['01'])[0] ?? titles[0] ?? details;
  const parts = title.findAll('TitleElement');
  const part = selectByCode(parts, 'TitleElementLevel', ['01'])[0] ?? parts[0] ?? title;
  const wholeTitle = joinWords(part.getText('TitleText', 'DistinctiveTitle'));
  return wholeTitle || joinWords(part.getText('TitlePrefix'), part.getText('TitleWithoutPrefix'));
}

/** Returns the fullest of the name's forms, because some feeds put only the surname in PersonName. */
function getContributorName(contributor: OnixElement): string {
  const [keyNames = '', givenNames = '', ...suffixes] = contributor.getText('PersonNameInverted').split(',');
  const names = [
    joinWords(contributor.getText('PersonName', 'CorporateName')),
    joinWords(
      contributor.getText('NamesBeforeKey'),
      contributor.getText('PrefixToKey'),
      contributor.getText('KeyNames'),
    ),
    joinWords(givenNames, keyNames, ...suffixes),
  ];
  return names.find(name => name.includes(' ')) ?? names.find(Boolean) ?? '';
}

function getAuthor(details: OnixElement): string {
  const getSequenceNumber = (contributor: OnixElement) => Number(contributor.getText('SequenceNumber'));
  const contributors = details
    .findAll('Contributor')
    .sort((left, right) => getSequenceNumber(left) - getSequenceNumber(right));
  const groups = CREDITED_ROLES.map(role => selectByCode(contributors, 'ContributorRole', [role]));
  const credited = groups.find(group => group.length > 0) ?? contributors.slice(0, 1);
  return credited
    .map(getContributorName)
    .filter(name => /\p{L}/u.test(name))
    .join(', ');
}

function getPublisher(product: OnixElement): string {
  const block = getBlock(product, 'PublishingDetail');
  const publishers = block.findAll('Publisher');
  const publisher = selectByCode(publishers, 'PublishingRole', ['01'])[0] ?? publishers[0] ?? block;
  return joinWords(publisher.getText('PublisherName') || getBlock(block, 'Imprint').getText('ImprintName'));
}

function getDescription(product: OnixElement): string {
  const block = getBlock(product, 'CollateralDetail');
  const [content] = [
    ...selectByCode(block.findAll('TextContent'), 'TextType', DESCRIPTION_TYPES.TextContent),
    ...selectByCode(block.findAll('OtherText'), 'TextTypeCode', DESCRIPTION_TYPES.OtherText),
  ];
  return convertHtmlToText(content?.getText('Text') ?? product.getText('MainDescription'));
}

function listPrices(product: OnixElement): OnixElement[] {
  return [product, ...product.findAll('ProductSupply')]
    .flatMap(supply => supply.findAll('SupplyDetail'))
    .flatMap(detail => detail.findAll('Price'));
}

export function hasPriceWithoutCurrency(product: OnixElement): boolean {
  return listPrices(product).some(price => price.getText('CurrencyCode') === '');
}

/** Returns null for a price that is split between several rates. */
function getTaxRate(price: OnixElement): number | null {
  const rates = [price, ...price.findAll('Tax')].flatMap(tax =>
    tax.findAll('TaxRatePercent', 'TaxRatePercent1', 'TaxRatePercent2'),
  );
  const percent = rates.length === 1 ? parseFloat(rates[0]?.text ?? '') : NaN;
  return isValidPercent(percent) ? percent : null;
}

function getPrice(product: OnixElement, defaults: PriceDefaults): PriceFields {
  const prices = listPrices(product).filter(
    price => (price.getText('CurrencyCode') || defaults.currency) === defaults.shopCurrency,
  );
  for (const priceType of RETAIL_PRICE_TYPES) {
    const price = prices.find(
      element => (element.getText('PriceType', 'PriceTypeCode') || defaults.priceType) === priceType,
    );
    const amount = price?.getText('PriceAmount').replace(/([.,]\d*?)0+$/, '$1') ?? '';
    const priceMinor = parseMoney(amount, defaults.shopCurrency);
    if (price && priceMinor && priceMinor <= LIMITS.amount) {
      return {
        priceMinor,
        priceExcludesTax: !TAX_INCLUSIVE_PRICE_TYPES.includes(priceType),
        taxRatePct: getTaxRate(price),
      };
    }
  }
  return {priceMinor: null, priceExcludesTax: false, taxRatePct: null};
}

export function convertProduct(product: OnixElement, isbn: string, defaults: PriceDefaults): ReferenceFields {
  const details = getBlock(product, 'DescriptiveDetail');
  return {
    isbn,
    title: truncateText(getTitle(details), LIMITS.titleLength),
    author: truncateText(getAuthor(details), LIMITS.titleLength),
    publisher: truncateText(getPublisher(product), LIMITS.nameLength),
    format: FORMATS_BY_FORM[details.getText('ProductForm').toUpperCase()] ?? 'other',
    description: truncateText(getDescription(product), LIMITS.descriptionLength),
    ...getPrice(product, defaults),
    currency: defaults.shopCurrency,
  };
}
