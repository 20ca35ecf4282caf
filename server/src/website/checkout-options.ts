import {formatMoney} from '../domain/money.js';
import type {Fulfilment, WebPaymentMethod} from '../domain/web-orders.js';
import type {Shop} from '../shops/shop.entity.js';
import type {WebsiteSettings} from './website-settings.entity.js';

export interface CheckoutOption {
  id: 'collect' | 'reserve' | 'ship';
  fulfilment: Fulfilment;
  paymentMethod: WebPaymentMethod;
  fee: number;
  label: string;
  hint: string;
}

/** Delivery needs online payment, so a server without a gateway offers reservation only. */
export function listCheckoutOptions(shop: Shop, settings: WebsiteSettings, hasGateway: boolean): CheckoutOption[] {
  const {collectionEnabled, deliveryEnabled, collectionDays} = settings;
  const options: CheckoutOption[] = [
    {
      id: 'collect',
      fulfilment: 'collect',
      paymentMethod: 'online',
      fee: 0,
      label: 'Pay now and collect',
      hint: 'Pay by card. We’ll e-mail you when your books are ready.',
    },
    {
      id: 'reserve',
      fulfilment: 'collect',
      paymentMethod: 'till',
      fee: 0,
      label: 'Reserve and pay in the shop',
      hint: `Confirm by e-mail, and we’ll keep your books for ${collectionDays === 1 ? 'a day' : `${collectionDays} days`}.`,
    },
    {
      id: 'ship',
      fulfilment: 'ship',
      paymentMethod: 'online',
      fee: shop.shippingFee,
      label: 'Have it posted',
      hint: 'Pay by card. We’ll e-mail you when the parcel leaves.',
    },
  ];
  return options
    .filter(option => (option.fulfilment === 'ship' ? deliveryEnabled : collectionEnabled))
    .filter(option => hasGateway || option.paymentMethod === 'till');
}

/** Returns one sentence on how a shopper can get a book. */
export function describeCheckoutOptions({shippingFee, currency}: Shop, options: CheckoutOption[]): string {
  const canCollect = options.some(option => option.fulfilment === 'collect');
  const canShip = options.some(option => option.fulfilment === 'ship');
  const fee = shippingFee === 0 ? 'free' : formatMoney(shippingFee, currency);
  if (canCollect && canShip) return `Reserve and collect for free, or have it posted for ${fee}.`;
  if (canShip) return `Order online and have it posted for ${fee}.`;
  return canCollect ? 'Reserve online and collect from the shop.' : 'See what is on our shelves, then come and visit.';
}
