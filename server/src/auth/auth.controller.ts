import {Body, Controller, Delete, Get, Ip, Post} from '@nestjs/common';
import {Endpoint} from '../common/endpoint.decorator.js';
import {emptySchema} from '../common/schemas.js';
import {CurrentSession} from './actor.js';
import {
  identitySchema,
  signInResultSchema,
  startSignInSchema,
  verifySignInSchema,
  type StartSignInBody,
  type VerifySignInBody,
} from './auth.schemas.js';
import {Session} from './session.entity.js';
import {SessionsService} from './sessions.service.js';
import {SignInService} from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('start')
  @Endpoint({summary: 'Send a sign-in code by e-mail', access: 'public', response: emptySchema})
  async startSignIn(@Body({schema: startSignInSchema}) body: StartSignInBody, @Ip() ipAddress: string) {
    await this.signIn.sendCode(body.email, ipAddress);
    return {};
  }

  @Post('verify')
  @Endpoint({summary: 'Exchange a sign-in code for a session token', access: 'public', response: signInResultSchema})
  verifySignIn(@Body({schema: verifySignInSchema}) body: VerifySignInBody) {
    return this.signIn.verifyCode(body.email, body.code);
  }

  @Get('session')
  @Endpoint({
    summary: 'Get the staff member and shop, and renew the session',
    access: 'session',
    response: identitySchema,
    tags: ['Shop', 'Staff'],
  })
  async getSession(@CurrentSession() session: Session) {
    await this.sessions.renewSession(session);
    return {staff: session.staff ?? null, shop: session.staff?.shop ?? null};
  }

  @Delete('session')
  @Endpoint({summary: 'Sign out', access: 'session', response: emptySchema})
  async deleteSession(@CurrentSession() session: Session) {
    await this.sessions.deleteSession(session);
    return {};
  }
}
