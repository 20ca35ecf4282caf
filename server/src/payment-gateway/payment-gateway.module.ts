import {Module} from '@nestjs/common';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {HyperswitchGateway} from './hyperswitch-gateway.js';
import {PAYMENT_GATEWAY, type PaymentGateway} from './payment-gateway.js';

function createPaymentGateway(settings: Settings): PaymentGateway | null {
  if (!settings.PAYMENT_GATEWAY_URL || !settings.PAYMENT_GATEWAY_API_KEY) return null;
  return new HyperswitchGateway({
    url: settings.PAYMENT_GATEWAY_URL,
    apiKey: settings.PAYMENT_GATEWAY_API_KEY,
    webhookKey: settings.PAYMENT_GATEWAY_WEBHOOK_KEY,
    profileId: settings.PAYMENT_GATEWAY_PROFILE_ID,
  });
}

@Module({
  providers: [{provide: PAYMENT_GATEWAY, inject: [SETTINGS], useFactory: createPaymentGateway}],
  exports: [PAYMENT_GATEWAY],
})
export class PaymentGatewayModule {}
