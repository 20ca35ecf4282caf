import {Body, Get, Post} from '@nestjs/common';
import {z} from 'zod';
import {idSchema} from '../common/schemas.js';
import {WEBSITE_LIMITS} from '../domain/website.js';
import type {OrderedQty} from '../web-orders/web-order-stock.js';
import {setBasketQty} from './basket-cookie.js';
import {BasketPricingService} from './basket-pricing.service.js';
import {PageRenderer, type PageModel} from './page-renderer.js';
import {CurrentVisit, saveBasket, renderRedirect, type Visit} from './visit.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getShopPath} from './website-paths.js';

const basketChangeSchema = z.object({
  titleId: idSchema,
  qty: z.coerce.number().int().min(0).max(WEBSITE_LIMITS.basketQty),
});

@WebsiteController('/basket')
export class BasketController {
  constructor(
    private readonly catalogue: WebCatalogueService,
    private readonly pricing: BasketPricingService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  showBasket(@CurrentVisit() visit: Visit): Promise<string> {
    return this.renderBasket(visit);
  }

  @Post()
  async changeBasket(@CurrentVisit() visit: Visit, @Body({schema: basketChangeSchema}) change: OrderedQty) {
    if (change.qty > 0) await this.catalogue.getTitle(visit.shop.id, change.titleId);
    const basket = setBasketQty(visit.basket, change);
    if (basket.length > WEBSITE_LIMITS.basketLineCount) {
      const alert = `Your basket is full: it holds up to ${WEBSITE_LIMITS.basketLineCount} different books.`;
      return this.renderBasket(visit, {status: 409, alert});
    }
    saveBasket(visit, basket);
    return renderRedirect(visit, `${getShopPath(visit.shop)}/basket`);
  }

  private async renderBasket(visit: Visit, failure?: Partial<PageModel>): Promise<string> {
    const basket = await this.pricing.priceBasket(visit.shop, visit.basket);
    // The header's count must match the page, so the cookie follows what can be ordered.
    saveBasket(visit, basket.orderableLines);
    return this.renderer.renderPage(visit, {view: 'basket', title: 'Your basket', basket, ...failure});
  }
}
