import {Module} from '@nestjs/common';
import {PriceDifferencesController} from './price-differences.controller.js';
import {PriceDifferencesService} from './price-differences.service.js';

@Module({controllers: [PriceDifferencesController], providers: [PriceDifferencesService]})
export class PriceDifferencesModule {}
