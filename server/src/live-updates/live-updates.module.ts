import {Module} from '@nestjs/common';
import {APP_INTERCEPTOR} from '@nestjs/core';
import {AuthModule} from '../auth/auth.module.js';
import {LiveUpdatesGateway} from './live-updates.gateway.js';
import {PublishChangesInterceptor} from './publish-changes.interceptor.js';

@Module({
  imports: [AuthModule],
  providers: [LiveUpdatesGateway, {provide: APP_INTERCEPTOR, useClass: PublishChangesInterceptor}],
  exports: [LiveUpdatesGateway],
})
export class LiveUpdatesModule {}
