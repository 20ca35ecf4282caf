import {Body, Get, Post} from '@nestjs/common';
import {CheckoutService} from '../web-orders/checkout.service.js';
import {OnlinePaymentsService} from '../web-orders/online-payments.service.js';
import type {OrderedQty} from '../web-orders/web-order-stock.js';
import type {WebOrder} from '../web-orders/web-order.entity.js';
import {decodeBasket, encodeBasket} from './basket-cookie.js';
import {BasketPricingService} from './basket-pricing.service.js';
import {parseCheckoutForm} from './checkout-form.js';
import {buildInvalidForm, buildRefusedForm, formValuesSchema, type FormState} from './forms.js';
import {PageRenderer} from './page-renderer.js';
import {ShopperLimitsService} from './shopper-limits.service.js';
import {CurrentVisit, saveBasket, renderRedirect, type Visit} from './visit.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getOrderPath} from './website-paths.js';

const STOCK_ALERT = 'Sorry, our stock has just changed. We’ve updated your order to what we have, so please check it.';
const ALERTS_BY_CODE = {
  INSUFFICIENT_STOCK: STOCK_ALERT,
  NOT_FOUND: STOCK_ALERT,
  BASKET_EMPTY: 'There was nothing in your order.',
  PRICE_CHANGED: 'A price has just changed. Please check the new total.',
  TOTAL_TOO_LARGE: 'This order is too large to take online. Please contact the shop.',
};

@WebsiteController('/checkout')
export class CheckoutController {
  constructor(
    private readonly pricing: BasketPricingService,
    private readonly checkout: CheckoutService,
    private readonly payments: OnlinePaymentsService,
    private readonly limits: ShopperLimitsService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  showCheckout(@CurrentVisit() visit: Visit): Promise<string> {
    return this.renderCheckout(visit, visit.basket, {values: {option: visit.checkoutOptions[0]?.id ?? ''}});
  }

  @Post()
  async submitCheckout(@CurrentVisit() visit: Visit, @Body({schema: formValuesSchema}) values: FormState['values']) {
    const lines = decodeBasket(values.lines);
    const {data: request, error: formError} = parseCheckoutForm(values, visit.checkoutOptions);
    if (formError) return this.renderCheckout(visit, lines, buildInvalidForm(values, formError));
    try {
      await this.limits.consumeSubmission(visit, request.shopperEmail);
      return await this.redirectToNextStep(visit, await this.checkout.placeOrder(visit.shop, request));
    } catch (error) {
      return this.renderCheckout(visit, lines, buildRefusedForm(values, error, ALERTS_BY_CODE));
    }
  }

  /** The basket of an online order is kept until it is paid, in case the shopper turns back at the gateway. */
  private async redirectToNextStep(visit: Visit, order: WebOrder): Promise<string> {
    if (order.paymentMethod === 'till') saveBasket(visit, []);
    const needsPayment = order.paymentMethod === 'online' && order.status === 'new';
    if (!needsPayment) return renderRedirect(visit, getOrderPath(order));
    const pageUrl = await this.payments.startPayment(order);
    return renderRedirect(visit, pageUrl ?? `${getOrderPath(order)}?payment=unavailable`);
  }

  private async renderCheckout(visit: Visit, lines: OrderedQty[], form: FormState): Promise<string> {
    const basket = await this.pricing.priceBasket(visit.shop, lines);
    if (basket.orderableLines.length === 0 || visit.checkoutOptions.length === 0) {
      return this.renderer.renderPage(visit, {view: 'basket', title: 'Your basket', basket, status: form.status});
    }
    return this.renderer.renderPage(visit, {
      view: 'checkout',
      title: 'Checkout',
      ...form,
      basket,
      clientId: crypto.randomUUID(),
      encodedLines: encodeBasket(basket.orderableLines),
      options: visit.checkoutOptions.map(option => ({...option, total: basket.subtotal + option.fee})),
      canShip: visit.checkoutOptions.some(option => option.fulfilment === 'ship'),
    });
  }
}
