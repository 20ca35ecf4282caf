import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {MailModule} from '../mail/mail.module.js';
import {RateLimitsModule} from '../rate-limits/rate-limits.module.js';
import {AccessGuard} from './access.guard.js';
import {AuthController} from './auth.controller.js';
import {Session} from './session.entity.js';
import {SessionsService} from './sessions.service.js';
import {SignInCode} from './sign-in-code.entity.js';
import {SignInService} from './sign-in.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Session, SignInCode]), MailModule, RateLimitsModule],
  controllers: [AuthController],
  providers: [SessionsService, SignInService, {provide: APP_GUARD, useClass: AccessGuard}],
  exports: [SessionsService],
})
export class AuthModule {}
