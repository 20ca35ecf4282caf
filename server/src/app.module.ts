import {Module, type DynamicModule, type Type} from '@nestjs/common';
import {ScheduleModule} from '@nestjs/schedule';
import {LoggerModule} from 'nestjs-pino';
import {AuthModule} from './auth/auth.module.js';
import {CardTerminalsModule} from './card-terminals/card-terminals.module.js';
import {CashUpsModule} from './cash-ups/cash-ups.module.js';
import {ClientRequestsModule} from './client-requests/client-requests.module.js';
import {CommonModule} from './common/common.module.js';
import {createLoggerOptions} from './common/logger-options.js';
import {CoversModule} from './covers/covers.module.js';
import {CustomersModule} from './customers/customers.module.js';
import {DatabaseModule} from './database/database.module.js';
import {ExportsModule} from './exports/exports.module.js';
import {HealthModule} from './health/health.module.js';
import {ImportsModule} from './imports/imports.module.js';
import {LiveUpdatesModule} from './live-updates/live-updates.module.js';
import {ReturnsModule} from './returns/returns.module.js';
import {SalesHistoryModule} from './sales-history/sales-history.module.js';
import {PurchaseOrdersModule} from './purchase-orders/purchase-orders.module.js';
import {OnixModule} from './onix/onix.module.js';
import {ParkedBasketsModule} from './parked-baskets/parked-baskets.module.js';
import {PriceDifferencesModule} from './price-differences/price-differences.module.js';
import {RemovedSalesModule} from './removed-sales/removed-sales.module.js';
import {ReportsModule} from './reports/reports.module.js';
import {SalesModule} from './sales/sales.module.js';
import type {Settings} from './settings/settings.js';
import {SettingsModule} from './settings/settings.module.js';
import {ShopsModule} from './shops/shops.module.js';
import {SpecialOrdersModule} from './special-orders/special-orders.module.js';
import {StaffModule} from './staff/staff.module.js';
import {StockModule} from './stock/stock.module.js';
import {StocktakesModule} from './stocktakes/stocktakes.module.js';
import {SupplierReturnsModule} from './supplier-returns/supplier-returns.module.js';
import {SuppliersModule} from './suppliers/suppliers.module.js';
import {TitlesModule} from './titles/titles.module.js';
import {WebOrdersModule} from './web-orders/web-orders.module.js';
import {WebsiteModule} from './website/website.module.js';

@Module({
  imports: [
    AuthModule,
    CardTerminalsModule,
    CashUpsModule,
    ClientRequestsModule,
    CommonModule,
    CoversModule,
    CustomersModule,
    DatabaseModule,
    ExportsModule,
    HealthModule,
    ImportsModule,
    LiveUpdatesModule,
    ReturnsModule,
    SalesHistoryModule,
    PurchaseOrdersModule,
    OnixModule,
    ParkedBasketsModule,
    PriceDifferencesModule,
    RemovedSalesModule,
    ReportsModule,
    SalesModule,
    ScheduleModule.forRoot(),
    ShopsModule,
    SpecialOrdersModule,
    StaffModule,
    StockModule,
    StocktakesModule,
    SupplierReturnsModule,
    SuppliersModule,
    TitlesModule,
    WebOrdersModule,
    WebsiteModule,
  ],
})
export class AppModule {
  static forRoot(settings: Settings, extraModules: Type[] = []): DynamicModule {
    return {
      module: AppModule,
      imports: [SettingsModule.forRoot(settings), LoggerModule.forRoot(createLoggerOptions(settings)), ...extraModules],
    };
  }
}
