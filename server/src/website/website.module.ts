import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PaymentGatewayModule} from '../payment-gateway/payment-gateway.module.js';
import {TitlesModule} from '../titles/titles.module.js';
import {TitlePublishingService} from './title-publishing.service.js';
import {WebsiteSettingsController} from './website-settings.controller.js';
import {WebsiteSettings} from './website-settings.entity.js';
import {WebsiteSettingsService} from './website-settings.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([WebsiteSettings]), PaymentGatewayModule, TitlesModule],
  controllers: [WebsiteSettingsController],
  providers: [WebsiteSettingsService, TitlePublishingService],
})
export class WebsiteModule {}
