import {Module} from '@nestjs/common';
import {APP_INTERCEPTOR} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AuthModule} from '../auth/auth.module.js';
import {LiveUpdatesGateway} from './live-updates.gateway.js';
import {PublishChangesInterceptor} from './publish-changes.interceptor.js';
import {SocketAttachment} from './socket-attachment.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([SocketAttachment]), AuthModule],
  providers: [LiveUpdatesGateway, {provide: APP_INTERCEPTOR, useClass: PublishChangesInterceptor}],
  exports: [LiveUpdatesGateway],
})
export class LiveUpdatesModule {}
