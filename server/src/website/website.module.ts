import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PaymentGatewayModule} from '../payment-gateway/payment-gateway.module.js';
import {RateLimitsModule} from '../rate-limits/rate-limits.module.js';
import {SpecialOrdersModule} from '../special-orders/special-orders.module.js';
import {TitlesModule} from '../titles/titles.module.js';
import {WebOrdersModule} from '../web-orders/web-orders.module.js';
import {BasketPricingService} from './basket-pricing.service.js';
import {BasketController} from './basket.controller.js';
import {BookRequestsController} from './book-requests.controller.js';
import {BooksController} from './books.controller.js';
import {CheckoutController} from './checkout.controller.js';
import {HomeController} from './home.controller.js';
import {NotFoundController} from './not-found.controller.js';
import {OrdersController} from './orders.controller.js';
import {PageRenderer} from './page-renderer.js';
import {RootController} from './root.controller.js';
import {ShopperLimitsService} from './shopper-limits.service.js';
import {SitemapController} from './sitemap.controller.js';
import {TitlePublishingService} from './title-publishing.service.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteSettingsController} from './website-settings.controller.js';
import {WebsiteSettings} from './website-settings.entity.js';
import {WebsiteSettingsService} from './website-settings.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([WebsiteSettings]),
    PaymentGatewayModule,
    RateLimitsModule,
    SpecialOrdersModule,
    TitlesModule,
    WebOrdersModule,
  ],
  controllers: [
    WebsiteSettingsController,
    RootController,
    HomeController,
    BooksController,
    BookRequestsController,
    BasketController,
    CheckoutController,
    OrdersController,
    SitemapController,
    NotFoundController,
  ],
  providers: [
    BasketPricingService,
    PageRenderer,
    ShopperLimitsService,
    TitlePublishingService,
    WebCatalogueService,
    WebsiteSettingsService,
  ],
})
export class WebsiteModule {}
