import {readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {LOG_FILE} from './Cluster';

/** Records a web reservation at the moment that it exceeds the stock, which later till sales may do legitimately. */
export const OVERSELL_TRIGGER_SQL = `
  CREATE TABLE web_oversell (title_id uuid);
  CREATE FUNCTION record_web_oversell() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO web_oversell SELECT id FROM title WHERE id = NEW.title_id AND on_hand < reserved;
    RETURN NULL;
  END $$;
  CREATE TRIGGER record_web_oversell AFTER INSERT ON stock_movement
    FOR EACH ROW WHEN (NEW.reason = 'webReserve') EXECUTE FUNCTION record_web_oversell()`;

const NUMBERED_TABLES = {
  sale: 'receipt_no',
  return: 'number',
  purchase_order: 'number',
  supplier_return: 'number',
  web_order: 'number',
};

/** Each query returns the rows that violate its invariant. */
const SQL_CHECKS = {
  'receipt and order numbers have no gaps': Object.entries(NUMBERED_TABLES)
    .map(([table, column]) => `SELECT '${table}' FROM ${table} HAVING count(${column}) <> max(${column})`)
    .join(' UNION ALL '),
  'onHand and reserved equal their movements': `
    SELECT title.id FROM title JOIN stock_movement ON title_id = title.id
    GROUP BY title.id HAVING on_hand <> sum(qty) OR reserved <> sum(reserved_qty)`,
  'each paid sale took its stock once, and a voided one gave it back once': `
    SELECT sale.id FROM sale
    JOIN (SELECT sale_id, sum(qty) AS qty FROM sale_line WHERE title_id IS NOT NULL GROUP BY 1) sold ON sale_id = sale.id
    LEFT JOIN (SELECT ref_id, sum(qty) AS qty FROM stock_movement WHERE reason IN ('sale', 'void') GROUP BY 1) moved ON ref_id = sale.id
    WHERE coalesce(moved.qty, 0) <> CASE WHEN status = 'paid' THEN -sold.qty ELSE 0 END`,
  'each sale holds exactly its total, or nothing once voided': `
    SELECT sale.id FROM sale LEFT JOIN payment ON sale_id = sale.id AND payment.status = 'succeeded'
    GROUP BY sale.id HAVING coalesce(sum(amount), 0) <> refund_due + CASE WHEN sale.status = 'paid' THEN total ELSE 0 END`,
  'reserved equals the open web and special orders': `
    SELECT id FROM title WHERE reserved <>
      (SELECT coalesce(sum(qty), 0) FROM web_order_line JOIN web_order ON web_order.id = web_order_id
       WHERE title_id = title.id AND status IN ('paid', 'picking', 'ready')) +
      (SELECT coalesce(sum(qty), 0) FROM special_order WHERE title_id = title.id AND status = 'ready')`,
  'no web order exceeded the stock': 'SELECT title_id FROM web_oversell',
  'balances equal their entries': `
    SELECT customer.id FROM customer JOIN account_entry ON customer_id = customer.id
    GROUP BY customer.id HAVING balance_minor <> sum(amount)`,
  'no balance is over its credit limit': 'SELECT id FROM customer WHERE balance_minor > credit_limit_minor',
  'refunds never exceed payments': `
    SELECT payment.id FROM payment JOIN payment refund ON refund.refunded_payment_id = payment.id AND refund.status <> 'failed'
    GROUP BY payment.id HAVING payment.amount + sum(refund.amount) < 0`,
  'each return was refunded exactly once': `
    SELECT return.id FROM return LEFT JOIN payment ON return_id = return.id AND status <> 'failed'
    GROUP BY return.id HAVING total + coalesce(sum(amount), 0) <> 0`,
  'no cancelled web order keeps money': `
    SELECT web_order.id FROM web_order JOIN payment ON web_order_id = web_order.id AND payment.status <> 'failed'
    WHERE web_order.status = 'cancelled' GROUP BY web_order.id HAVING sum(amount) <> 0`,
};

/** Returns the entries that differ between two lists of [key, value], or that either list repeats. */
function findDifferences(leftEntries, rightEntries) {
  const [left, right] = [new Map(leftEntries), new Map(rightEntries)];
  const repeats = left.size < leftEntries.length || right.size < rightEntries.length ? ['a repeated key'] : [];
  return [
    ...repeats,
    ...[...new Set([...left.keys(), ...right.keys()])]
      .map(key => ({key, expected: left.get(key), actual: right.get(key)}))
      .filter(({expected, actual}) => !isDeepStrictEqual(expected, actual)),
  ];
}

function findLoggedSecrets({tills, approval, signInCodes}) {
  const log = readFileSync(LOG_FILE, 'utf8');
  const tokens = tills.map(till => till.store.getState().session.token);
  // Digits also occur inside times and ids, so only a whole JSON string or word counts.
  const isLoggedCode = code => new RegExp(`[" ]${code}[" ]`).test(log);
  return [...tokens.filter(token => log.includes(token)), ...[approval.pin, ...signInCodes].filter(isLoggedCode)];
}

/** Returns each check's name with its violations. */
export async function runChecks(shop) {
  const {dataSource, gateway} = shop.cluster;
  const queryEntries = async sql => (await dataSource.query(sql)).map(({key, value}) => [key, value]);
  const serverTitles = await queryEntries(
    'SELECT id AS key, ARRAY[on_hand, reserved, price_minor] AS value FROM title',
  );
  const succeededPayments = [...gateway.payments.values()].filter(payment => payment.status === 'succeeded');

  const results = {
    'every acknowledged sale exists once, with its total': findDifferences(
      [...shop.acknowledgedSales],
      await queryEntries('SELECT client_id AS key, total AS value FROM sale WHERE web_order_id IS NULL'),
    ),
    'each card charge and refund has one payment': findDifferences(
      shop.cardTransactions.map(({id, kind, amount}) => [id, kind === 'charge' ? amount : -amount]),
      await queryEntries(
        "SELECT client_id AS key, amount AS value FROM payment WHERE tender = 'card' AND NOT is_online AND status <> 'failed'",
      ),
    ),
    'each gateway charge has one payment': findDifferences(
      succeededPayments.map(payment => [payment.payment_id, payment.amount]),
      await queryEntries('SELECT processor_ref AS key, amount AS value FROM payment WHERE is_online AND amount > 0'),
    ),
    "every device's catalogue equals the server's": shop.tills.flatMap(till =>
      findDifferences(
        till.titles.map(title => [title.id, [title.onHand, title.reserved, title.priceMinor]]),
        serverTitles,
      ),
    ),
    'no request got a 5xx while the database was up': shop.network.serverErrors,
    'the log holds no token, code or PIN': findLoggedSecrets(shop),
  };
  for (const [name, sql] of Object.entries(SQL_CHECKS)) results[name] = await dataSource.query(sql);
  return Object.entries(results);
}
