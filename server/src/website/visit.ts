import {createParamDecorator, type ExecutionContext} from '@nestjs/common';
import type {NodeRequest, NodeResponse} from '@nestjs/platform-node';
import type {Shop} from '../shops/shop.entity.js';
import type {OrderedQty} from '../web-orders/web-order-stock.js';
import {BASKET_COOKIE, BASKET_MAX_AGE_MS, encodeBasket} from './basket-cookie.js';
import type {CheckoutOption} from './checkout-options.js';
import {getShopPath} from './website-paths.js';
import type {WebsiteSettings} from './website-settings.entity.js';

/** One request to a shop's website. */
export interface Visit {
  shop: Shop;
  settings: WebsiteSettings;
  /** Empty when the shop takes no orders online. */
  checkoutOptions: CheckoutOption[];
  basket: OrderedQty[];
  publicUrl: string;
  /** The shop and the IP address, for rate limits. */
  clientKey: string;
  response: NodeResponse;
}

export interface WebsiteRequest extends NodeRequest {
  visit?: Visit;
}

export const CurrentVisit = createParamDecorator(
  (_data, context: ExecutionContext) => context.switchToHttp().getRequest<WebsiteRequest>().visit,
);

export function saveBasket(visit: Visit, basket: OrderedQty[]): void {
  visit.basket = basket;
  visit.response.cookie(BASKET_COOKIE, encodeBasket(basket), {
    path: getShopPath(visit.shop),
    maxAge: basket.length > 0 ? BASKET_MAX_AGE_MS : 0,
    httpOnly: true,
    sameSite: 'lax',
    secure: visit.publicUrl.startsWith('https:'),
  });
}

/** Sets the response's status and headers to a redirect after a form, and returns its empty body. */
export function renderRedirect({response}: Visit, location: string): string {
  response.status(303).set('Location', location);
  return '';
}
