import type {Shop} from '../shops/shop.entity.js';

export const SHOPS_PATH = '/shops';

export function getShopPath({slug}: Pick<Shop, 'slug'>): string {
  return `${SHOPS_PATH}/${slug}`;
}

export function getBookPath(shop: Pick<Shop, 'slug'>, titleId: string): string {
  return `${getShopPath(shop)}/books/${titleId}`;
}

export function getOrderPath({shop, token}: {shop: Pick<Shop, 'slug'>; token: string}): string {
  return `${getShopPath(shop)}/orders/${token}`;
}

/** The token in an order's path grants access to that order. */
export function redactOrderToken(path: string): string {
  return path.replace(/^(\/shops\/[^/]+\/orders\/)[^/]+/i, '$1:token');
}
