import {Body, Get, Param, Post, Query} from '@nestjs/common';
import moment from 'moment-timezone';
import {isActionAllowed} from '../domain/web-orders.js';
import {CheckoutService, isCancellableByShopper, isConfirmable} from '../web-orders/checkout.service.js';
import {OnlinePaymentsService} from '../web-orders/online-payments.service.js';
import {describeOrder, describeSurplusPayment} from '../web-orders/web-order-messages.js';
import type {WebOrder} from '../web-orders/web-order.entity.js';
import {buildCoverModel} from './book-models.js';
import {buildRefusedForm, formValuesSchema, type FormState} from './forms.js';
import {listOpeningDays} from './opening-hours.js';
import {listProgressSteps} from './order-progress.js';
import {PageRenderer, type PageModel} from './page-renderer.js';
import {ShopperLimitsService} from './shopper-limits.service.js';
import {AllowUnpublished} from './visit.guard.js';
import {CurrentVisit, saveBasket, renderRedirect, type Visit} from './visit.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getOrderPath} from './website-paths.js';

type FormValues = FormState['values'];

const UNAVAILABLE_ALERT = 'We can’t take card payments just now. You have not been charged. Please try again shortly.';
const DECLINED_ALERT = 'Your payment didn’t go through, and you have not been charged. You can try again.';
const PAYMENT_ALERTS_BY_CODE = {
  INSUFFICIENT_STOCK: 'Sorry, part of this order has just sold out. You have not been charged.',
  WEB_ORDER_STATUS_CHANGED: 'This order is no longer waiting for payment.',
  GATEWAY_UNAVAILABLE: UNAVAILABLE_ALERT,
};

/** Also true of an order that was cancelled unpaid, whose payment may still arrive. */
function isAwaitingGateway({paymentMethod, paymentRef}: WebOrder): boolean {
  return paymentMethod === 'online' && paymentRef === null;
}

function isBasketPaidFor({basket}: Visit, order: WebOrder): boolean {
  const isOrdered = ({titleId, qty}: Visit['basket'][number]) =>
    order.lines.some(line => line.titleId === titleId && line.qty === qty);
  return (order.status === 'paid' || order.status === 'picking') && basket.length > 0 && basket.every(isOrdered);
}

@AllowUnpublished()
@WebsiteController('/orders/:token')
export class OrdersController {
  constructor(
    private readonly checkout: CheckoutService,
    private readonly payments: OnlinePaymentsService,
    private readonly catalogue: WebCatalogueService,
    private readonly limits: ShopperLimitsService,
    private readonly renderer: PageRenderer,
  ) {}

  /** Also the gateway's return page. The status that the gateway appends is unsigned, so it is retrieved instead. */
  @Get()
  async showOrder(
    @CurrentVisit() visit: Visit,
    @Param('token') token: string,
    @Query({schema: formValuesSchema}) {confirmation = '', payment}: FormValues,
  ): Promise<string> {
    let order = await this.checkout.getOrderByToken(visit.shop, token);
    if (isAwaitingGateway(order)) {
      await this.limits.consumeGatewayCall(visit);
      await this.payments.reconcileOrder(order.id);
      order = await this.checkout.getOrderByToken(visit.shop, token);
    }
    if (isBasketPaidFor(visit, order)) saveBasket(visit, []);
    return this.renderOrder(visit, order, {
      confirmationToken: isConfirmable(order, confirmation) && confirmation,
      ...(payment === 'unavailable' && order.status === 'new' && {alert: UNAVAILABLE_ALERT}),
    });
  }

  @Post('payment')
  async payOrder(@CurrentVisit() visit: Visit, @Param('token') token: string): Promise<string> {
    const order = await this.checkout.getOrderByToken(visit.shop, token);
    try {
      await this.limits.consumeGatewayCall(visit);
      const pageUrl = await this.payments.startPayment(order);
      return renderRedirect(visit, pageUrl ?? `${getOrderPath(order)}?payment=unavailable`);
    } catch (error) {
      return this.renderOrder(visit, order, {...buildRefusedForm({}, error, PAYMENT_ALERTS_BY_CODE)});
    }
  }

  @Post('confirmation')
  async confirmOrder(
    @CurrentVisit() visit: Visit,
    @Param('token') token: string,
    @Body({schema: formValuesSchema}) {confirmation = ''}: FormValues,
  ): Promise<string> {
    const order = await this.checkout.getOrderByToken(visit.shop, token);
    await this.checkout.confirmReservation(order, confirmation);
    return renderRedirect(visit, getOrderPath(order));
  }

  @Post('cancellation')
  async cancelOrder(@CurrentVisit() visit: Visit, @Param('token') token: string): Promise<string> {
    const order = await this.checkout.getOrderByToken(visit.shop, token);
    await this.checkout.withdrawOrder(order);
    return renderRedirect(visit, getOrderPath(order));
  }

  private async renderOrder(visit: Visit, order: WebOrder, extras: Partial<PageModel>): Promise<string> {
    const {shop, settings} = visit;
    const titleIds = order.lines.map(line => line.titleId);
    const titles = await this.catalogue.listTitlesById(shop.id, titleIds);
    const getCoverId = (titleId: string) => titles.find(title => title.id === titleId)?.coverId ?? null;
    const isPayable = isActionAllowed(order, 'payOnline');
    const attempt = isAwaitingGateway(order) ? await this.payments.findLatestAttempt(order.id) : null;
    const isProcessing = isPayable && (attempt?.status === 'processing' || attempt?.status === 'review');
    return this.renderer.renderPage(visit, {
      view: 'order',
      title: `Order ${order.number}`,
      order,
      orderPath: getOrderPath(order),
      message:
        order.status === 'cancelled' && attempt?.paymentId ? describeSurplusPayment(order) : describeOrder(order),
      steps: listProgressSteps(order),
      lines: order.lines.map(line => ({
        ...line,
        lineTotal: line.qty * line.unitPrice,
        cover: buildCoverModel({...line, coverId: getCoverId(line.titleId)}),
      })),
      openingDays: listOpeningDays(settings.openingHours, moment.tz(shop.timeZone)),
      isProcessing,
      canPay: isPayable && !isProcessing,
      needsConfirmation: isActionAllowed(order, 'confirm'),
      canCancel: isCancellableByShopper(order) && !isProcessing,
      alert: isPayable && attempt?.status === 'failed' && DECLINED_ALERT,
      ...extras,
    });
  }
}
