import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SpecialOrdersModule} from '../special-orders/special-orders.module.js';
import {StockModule} from '../stock/stock.module.js';
import {Delivery} from './delivery.entity.js';
import {PurchaseOrderLine} from './purchase-order-line.entity.js';
import {PurchaseOrder} from './purchase-order.entity.js';
import {PurchaseOrdersController} from './purchase-orders.controller.js';
import {PurchaseOrdersService} from './purchase-orders.service.js';
import {ReceivingController} from './receiving.controller.js';
import {ReceivingService} from './receiving.service.js';
import {SuggestionsController} from './suggestions.controller.js';
import {SuggestionsService} from './suggestions.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([PurchaseOrder, PurchaseOrderLine, Delivery]), SpecialOrdersModule, StockModule],
  controllers: [PurchaseOrdersController, ReceivingController, SuggestionsController],
  providers: [PurchaseOrdersService, ReceivingService, SuggestionsService],
})
export class PurchaseOrdersModule {}
