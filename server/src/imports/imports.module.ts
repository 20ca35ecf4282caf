import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CustomersModule} from '../customers/customers.module.js';
import {LiveUpdatesModule} from '../live-updates/live-updates.module.js';
import {StockModule} from '../stock/stock.module.js';
import {CustomerImporter} from './customers/customer-importer.js';
import {ImportChunk} from './import-chunk.entity.js';
import {ImportJob} from './import-job.entity.js';
import {ImportPreviewService} from './import-preview.service.js';
import {ImportRow} from './import-row.entity.js';
import {ImportRunnerService} from './import-runner.service.js';
import {ImportsController} from './imports.controller.js';
import {ImportsService} from './imports.service.js';
import {RecordImporters} from './record-importers.js';
import {TitleImporter} from './titles/title-importer.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([ImportJob, ImportChunk, ImportRow]),
    CustomersModule,
    LiveUpdatesModule,
    StockModule,
  ],
  controllers: [ImportsController],
  providers: [
    ImportsService,
    ImportPreviewService,
    ImportRunnerService,
    RecordImporters,
    TitleImporter,
    CustomerImporter,
  ],
})
export class ImportsModule {}
