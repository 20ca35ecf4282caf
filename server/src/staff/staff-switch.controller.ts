import {Body, Controller, Post} from '@nestjs/common';
import {CurrentActor, CurrentSession, type Actor} from '../auth/actor.js';
import {signInResultSchema} from '../auth/auth.schemas.js';
import {Session} from '../auth/session.entity.js';
import {SessionsService} from '../auth/sessions.service.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {PinsService} from './pins.service.js';
import {pinCredentialsSchema, type PinCredentials} from './staff.schemas.js';

@Controller('auth')
export class StaffSwitchController {
  constructor(
    private readonly pins: PinsService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('switch')
  @Endpoint({
    summary: "Exchange a colleague's PIN for their token, whose first use ends the current session",
    access: 'shop:read',
    response: signInResultSchema,
  })
  async switchStaff(
    @CurrentActor() {shop}: Actor,
    @CurrentSession() session: Session,
    @Body({schema: pinCredentialsSchema}) body: PinCredentials,
  ) {
    const staff = await this.pins.verifyPin(shop.id, body);
    return {token: await this.sessions.createSession(staff.email, staff.id, session), staff, shop};
  }
}
