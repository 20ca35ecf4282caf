import {Inject, Injectable, type CanActivate, type ExecutionContext} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {parse as parseCookies} from 'node:querystring';
import {DataSource} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import {PAYMENT_GATEWAY, type PaymentGateway} from '../payment-gateway/payment-gateway.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {Shop} from '../shops/shop.entity.js';
import {BASKET_COOKIE, decodeBasket} from './basket-cookie.js';
import {listCheckoutOptions} from './checkout-options.js';
import type {WebsiteRequest} from './visit.js';
import {loadWebsiteSettings} from './website-settings.entity.js';

/** Marks a controller whose pages outlive the shop's publication. */
export const AllowUnpublished = Reflector.createDecorator<true>({transform: () => true});

/** Resolves `:slug` to the request's `Visit`. An unpublished shop is indistinguishable from an unknown one. */
@Injectable()
export class VisitGuard implements CanActivate {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(PAYMENT_GATEWAY) private readonly gateway: PaymentGateway | null,
    private readonly dataSource: DataSource,
    private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const {manager} = this.dataSource;
    const request = context.switchToHttp().getRequest<WebsiteRequest>();
    const slug = String(request.params.slug);
    const shop = await manager.findOneBy(Shop, {slug});
    const isVisible = shop?.webPublished || this.reflector.get(AllowUnpublished, context.getClass());
    if (!shop || !isVisible) throw new NotFoundError('Shop', slug);

    const settings = await loadWebsiteSettings(manager, shop.id);
    request.visit = {
      shop,
      settings,
      checkoutOptions: listCheckoutOptions(shop, settings, this.gateway !== null),
      basket: decodeBasket(parseCookies(request.headers.cookie ?? '', '; ')[BASKET_COOKIE]),
      publicUrl: this.settings.PUBLIC_URL,
      clientKey: `${shop.id}:${request.ip}`,
      response: request.res,
    };
    return true;
  }
}
