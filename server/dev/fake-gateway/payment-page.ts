import hbs from 'hbs';
import {formatMoney} from '../../src/domain/money.js';
import type {FakePayment} from './fake-gateway-state.js';

const renderPage = hbs.handlebars.compile(`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>Test payment page</title>
<style>
  body {font: 16px/1.5 system-ui; background: #F1F5F9; color: #0F172A}
  main {max-width: 380px; margin: 10vh auto; padding: 32px; border-radius: 20px; background: white}
  button {display: block; width: 100%; margin-top: 12px; padding: 14px; border: 0; border-radius: 14px; font: inherit}
  button[value=succeeded] {background: #4F46E5; color: white; font-weight: 600}
</style>
<main>
  <p>Test payment page. No money moves.</p>
  <h1>{{amount}}</h1>
  <p>{{payment.payment_link_config.seller_name}} · {{payment.description}}</p>
  {{#if isPayable}}
    <form method="post">
      <button name="status" value="succeeded">Pay with a test card</button>
      <button name="status" value="failed">Pay with a declined card</button>
      <button name="status" value="processing">Pay with a slow bank</button>
    </form>
  {{else}}<p>This link can no longer be paid. The payment has status {{payment.status}}.</p>{{/if}}
  <p><a href="{{payment.return_url}}">Back to the shop</a></p>
</main>`);

/** An expired link keeps its payment's status and sends no webhook, as in Hyperswitch. */
export function isPayable(payment: FakePayment): boolean {
  return payment.status === 'requires_payment_method' && payment.expires_on > new Date();
}

export function renderPaymentPage(payment: FakePayment): string {
  return renderPage({payment, amount: formatMoney(payment.amount, payment.currency), isPayable: isPayable(payment)});
}
