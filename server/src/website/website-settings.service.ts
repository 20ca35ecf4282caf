import {Inject, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {PAYMENT_GATEWAY, type PaymentGateway} from '../payment-gateway/payment-gateway.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {Shop} from '../shops/shop.entity.js';
import {getShopPath} from './website-paths.js';
import {loadWebsiteSettings, WebsiteSettings} from './website-settings.entity.js';
import type {UpdateWebsiteSettingsBody} from './website-settings.schemas.js';

@Injectable()
export class WebsiteSettingsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(PAYMENT_GATEWAY) private readonly gateway: PaymentGateway | null,
    private readonly dataSource: DataSource,
  ) {}

  async getSettings(shop: Shop) {
    const {webPublished, webBlurb, shippingFee} = shop;
    return {
      ...(await loadWebsiteSettings(this.dataSource.manager, shop.id)),
      webPublished,
      webBlurb,
      shippingFee,
      publicUrl: this.settings.PUBLIC_URL + getShopPath(shop),
      onlinePaymentAvailable: this.gateway !== null,
    };
  }

  async updateSettings({shop: {id}}: Actor, body: UpdateWebsiteSettingsBody) {
    const {webPublished, webBlurb, shippingFee, ...fields} = body;
    const shop = await this.dataSource.transaction(async manager => {
      const lockedShop = await manager.findOneOrFail(Shop, {where: {id}, lock: {mode: 'for_no_key_update'}});
      await manager.save(WebsiteSettings, {...(await loadWebsiteSettings(manager, id)), ...fields});
      return manager.save(manager.merge(Shop, lockedShop, {webPublished, webBlurb, shippingFee}));
    });
    return this.getSettings(shop);
  }
}
