import {Inject, Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {formatMoney} from '../domain/money.js';
import {buildMail, type MailRow} from '../mail/mail-layout.js';
import {MailService} from '../mail/mail.service.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {getOrderPath} from '../website/website-paths.js';
import type {WebOrderMessage} from './web-order-messages.js';
import type {WebOrder} from './web-order.entity.js';

function buildRows({shop, lines, fulfilment, address, shippingFee, total}: WebOrder): MailRow[] {
  const rows: MailRow[] = lines.map(({title, author, qty, unitPrice}) => ({
    label: qty > 1 ? `${qty} × ${title}` : title,
    detail: author,
    value: formatMoney(qty * unitPrice, shop.currency),
  }));
  if (fulfilment === 'ship') {
    rows.push({
      label: 'Delivery',
      detail: address?.replaceAll('\n', ', '),
      value: formatMoney(shippingFee, shop.currency),
    });
  }
  return [...rows, {label: 'Total', value: formatMoney(total, shop.currency), isEmphasized: true}];
}

@Injectable()
export class WebOrderMailService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly mail: MailService,
  ) {}

  /** With `confirmationToken`, the link opens the order's page with its confirmation button. */
  async enqueueMessage(
    manager: EntityManager,
    order: WebOrder,
    {heading, paragraphs}: WebOrderMessage,
    confirmationToken?: string,
  ): Promise<void> {
    // An erased order has no address.
    if (order.shopperEmail === '') return;
    const orderUrl = this.settings.PUBLIC_URL + getOrderPath(order);
    const mail = buildMail({
      to: order.shopperEmail,
      subject: `${heading} (${order.shop.name}, order ${order.number})`,
      shop: order.shop,
      heading,
      paragraphs: [`Hello ${order.shopperName},`, ...paragraphs],
      rows: buildRows(order),
      button: confirmationToken
        ? {label: 'Confirm your reservation', url: `${orderUrl}?confirmation=${confirmationToken}`}
        : {label: `View order ${order.number}`, url: orderUrl},
      notes: confirmationToken ? ['If you didn’t ask for this, ignore this e-mail and nothing will be reserved.'] : [],
    });
    await this.mail.enqueueMail(manager, mail);
  }
}
