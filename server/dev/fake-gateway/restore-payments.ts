import type {DataSource} from 'typeorm';
import type {FakeGateway} from './fake-gateway.js';

/** The fake gateway keeps its state in memory. This lets it refund orders that were paid before a restart. */
export async function restoreGatewayPayments(gateway: FakeGateway, dataSource: DataSource): Promise<void> {
  const rows = await dataSource.query<{payment_id: string}[]>(
    `SELECT attempt.id AS payment_id, payment.amount, attempt.currency
     FROM online_payment attempt JOIN payment ON payment.id = attempt.payment_id`,
  );
  for (const row of rows) {
    gateway.createPayment({...row, payment_link: true, return_url: gateway.url});
    gateway.setPaymentStatus(row.payment_id, 'succeeded');
  }
}
