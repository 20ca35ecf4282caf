import {formatMoney} from '../domain/money.js';
import {buildMail} from '../mail/mail-layout.js';
import type {Mail} from '../mail/mail.service.js';
import type {Shop} from '../shops/shop.entity.js';
import type {Title} from '../titles/title.entity.js';
import type {SpecialOrder} from './special-order.entity.js';

export function buildReadyMail(shop: Shop, {name, email, qty}: SpecialOrder, {title, author, priceMinor}: Title): Mail {
  return buildMail({
    to: email,
    subject: `${title} is ready to collect`,
    shop,
    heading: 'Your order has arrived',
    paragraphs: [
      `Hello ${name},`,
      `We have put it aside for you at ${shop.name}. Ask for it at the counter, and pay when you collect.`,
    ],
    rows: [
      {
        label: qty > 1 ? `${qty} × ${title}` : title,
        detail: author,
        value: formatMoney(qty * priceMinor, shop.currency),
      },
    ],
  });
}

export function buildCancelledMail(shop: Shop, {name, email}: SpecialOrder, {title}: Title): Mail {
  return buildMail({
    to: email,
    subject: `Your order for ${title} is cancelled`,
    shop,
    heading: 'Your order is cancelled',
    paragraphs: [
      `Hello ${name},`,
      `We have cancelled your order for ${title}. There is nothing to pay. If you still want it, please get in touch.`,
    ],
  });
}
