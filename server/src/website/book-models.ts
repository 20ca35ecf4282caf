import {getCoverColors, getCoverPath} from '../domain/covers.js';
import {formatDecimal, formatMoney} from '../domain/money.js';
import {FORMAT_LABELS, type TitleFormat} from '../domain/stock.js';
import type {Shop} from '../shops/shop.entity.js';
import type {Title} from '../titles/title.entity.js';
import {getOrderableQty} from '../web-orders/web-order-stock.js';
import {getBookPath} from './website-paths.js';

const AVAILABILITIES = {
  inStock: {id: 'inStock', label: 'In stock', tone: 'success', schemaName: 'InStock'},
  orderIn: {id: 'orderIn', label: 'Order in', tone: 'warning', schemaName: 'BackOrder'},
  shopOnly: {id: 'shopOnly', label: 'In the shop', tone: 'neutral', schemaName: 'InStoreOnly'},
} as const;

const SCHEMA_FORMATS: Partial<Record<TitleFormat, string>> = {
  hardback: 'https://schema.org/Hardcover',
  paperback: 'https://schema.org/Paperback',
};

function getAvailability(title: Title) {
  if (title.openPrice) return AVAILABILITIES.shopOnly;
  return getOrderableQty(title) > 0 ? AVAILABILITIES.inStock : AVAILABILITIES.orderIn;
}

/** Returns a generated cover's font size, as a percentage of its width, at which the longest word fits on a line. */
function calculateCoverFontSize(title: string): number {
  const longestWordLength = Math.max(...title.split(/[\s-]+/).map(word => word.length));
  return Math.max(7, Math.min(title.length > 40 ? 9 : 13, Math.floor(130 / longestWordLength)));
}

export function buildCoverModel({title, author, coverId}: Pick<Title, 'title' | 'author' | 'coverId'>) {
  const picture = coverId ? {small: getCoverPath(coverId, 'small'), large: getCoverPath(coverId, 'large')} : null;
  return {title, author, picture, ...getCoverColors(title), fontSize: calculateCoverFontSize(title)};
}

/** Returns what the public may see of a title in a list. */
export function buildBookModel(shop: Shop, title: Title) {
  return {
    id: title.id,
    path: getBookPath(shop, title.id),
    title: title.title,
    author: title.author,
    price: title.openPrice ? 'Prices vary' : formatMoney(title.priceMinor, shop.currency),
    availability: getAvailability(title),
    cover: buildCoverModel(title),
  };
}

export function listBookFacts({format, publisher, isbn}: Title) {
  const facts = [
    {label: 'Format', value: format === 'other' ? '' : FORMAT_LABELS[format]},
    {label: 'Publisher', value: publisher},
    {label: 'ISBN', value: isbn},
  ];
  return facts.filter(fact => fact.value);
}

/** A Book is also typed as a Product, without which search engines show no price. Undefined values are omitted. */
export function buildBookStructuredData(shop: Shop, title: Title, publicUrl: string): object {
  const url = publicUrl + getBookPath(shop, title.id);
  const isBook = title.isbn !== null || title.format !== 'other';
  return {
    '@context': 'https://schema.org',
    '@type': isBook ? ['Book', 'Product'] : 'Product',
    name: title.title,
    url,
    description: title.description || undefined,
    image: title.coverId ? publicUrl + getCoverPath(title.coverId, 'large') : undefined,
    ...(isBook && {
      isbn: title.isbn ?? undefined,
      bookFormat: SCHEMA_FORMATS[title.format],
      author: title.author ? {'@type': 'Person', name: title.author} : undefined,
      publisher: title.publisher ? {'@type': 'Organization', name: title.publisher} : undefined,
    }),
    offers: {
      '@type': 'Offer',
      url,
      price: title.openPrice ? undefined : formatDecimal(title.priceMinor, shop.currency),
      priceCurrency: shop.currency,
      availability: `https://schema.org/${getAvailability(title).schemaName}`,
      seller: {'@type': 'BookStore', name: shop.name},
    },
  };
}
