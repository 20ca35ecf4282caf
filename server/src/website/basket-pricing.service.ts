import {Injectable} from '@nestjs/common';
import {sumBy} from '../domain/money.js';
import {WEBSITE_LIMITS} from '../domain/website.js';
import type {Shop} from '../shops/shop.entity.js';
import {getOrderableQty, type OrderedQty} from '../web-orders/web-order-stock.js';
import {buildBookModel} from './book-models.js';
import {WebCatalogueService} from './web-catalogue.service.js';

@Injectable()
export class BasketPricingService {
  constructor(private readonly catalogue: WebCatalogueService) {}

  /** Prices a basket as it can be ordered now: quantities are capped by stock, and hidden titles are left out. */
  async priceBasket(shop: Shop, basket: OrderedQty[]) {
    const requestedQtyById = new Map(basket.map(line => [line.titleId, line.qty]));
    const titles = await this.catalogue.listTitlesById(shop.id, [...requestedQtyById.keys()]);
    const lines = titles.map(title => {
      const requestedQty = requestedQtyById.get(title.id) ?? 0;
      const maxQty = Math.min(getOrderableQty(title), WEBSITE_LIMITS.basketQty);
      const qty = Math.min(requestedQty, maxQty);
      return {
        ...buildBookModel(shop, title),
        titleId: title.id,
        qty,
        lineTotal: qty * title.priceMinor,
        isReduced: qty < requestedQty,
        decrementedQty: qty - 1,
        incrementedQty: qty < maxQty ? qty + 1 : null,
      };
    });
    return {lines, orderableLines: lines.filter(line => line.qty > 0), subtotal: sumBy(lines, line => line.lineTotal)};
  }
}
