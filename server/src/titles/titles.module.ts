import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {StockModule} from '../stock/stock.module.js';
import {CatalogueController} from './catalogue.controller.js';
import {CatalogueService} from './catalogue.service.js';
import {SearchWord} from './search-word.entity.js';
import {TitleSearchService} from './title-search.service.js';
import {Title} from './title.entity.js';
import {TitlesController} from './titles.controller.js';
import {TitlesService} from './titles.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Title, SearchWord]), StockModule],
  controllers: [TitlesController, CatalogueController],
  providers: [TitlesService, TitleSearchService, CatalogueService],
  exports: [TitlesService, TitleSearchService, CatalogueService],
})
export class TitlesModule {}
