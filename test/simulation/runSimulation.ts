import {exec} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs, promisify} from 'node:util';
import {runChecks} from './checks';
import {Cluster, importServerModule} from './Cluster';
import * as sales from './saleOperations';
import {buyOnline, confirmReservation, reserveOnline} from './shopperOperations';
import {SimulatedShop} from './SimulatedShop';
import * as stock from './stockOperations';

const SHOPPER_COUNT = 2;
const SHOPPER_PAUSE_MS = 150;
const OFFLINE_RATE = 0.01;
const RECONNECT_RATE = 0.1;
const MAX_OPERATIONS_BETWEEN_KILLS = 2500;
const DATABASE_RECOVERY_MS = 5000;

const {values: options} = parseArgs({
  options: {
    operations: {type: 'string', default: '600'},
    seed: {type: 'string', default: '1'},
    'restart-rate': {type: 'string', default: '0.005'},
    'break-locks': {type: 'boolean', default: false},
    'restart-database-with': {type: 'string'},
  },
});
let operationCount = Number(options.operations);

function expandWeights(weightedOperations) {
  return weightedOperations.flatMap(([operation, weight]) => Array(weight).fill(operation));
}

const TILL_OPERATIONS = expandWeights([
  [sales.sellForCash, 30],
  [sales.sellByCard, 15],
  [sales.sellOnAccount, 6],
  [sales.returnCopy, 9],
  [sales.voidSale, 3],
  [sales.payIntoAccount, 2],
  [sales.cashUp, 1],
  [stock.repriceTitle, 3],
  [stock.adjustStock, 10],
  [stock.orderAndReceive, 6],
  [stock.returnToSupplier, 1],
  [stock.countStock, 1],
  [stock.handleSpecialOrder, 2],
  [stock.fulfilWebOrder, 11],
]);
const SHOPPER_OPERATIONS = expandWeights([
  [buyOnline, 3],
  [reserveOnline, 1],
  [confirmReservation, 1],
]);

const tallies = {};
let startedCount = 0;
// SIGTERM ends a long run early, and still runs the checks.
process.on('SIGTERM', () => (operationCount = startedCount));

async function runOperation(operation, actor, shop) {
  startedCount++;
  const tally = (tallies[operation.name] ??= {done: 0, refused: 0});
  tally[(await operation(actor, shop)) ? 'done' : 'refused']++;
}

async function runTill(till, shop) {
  const {random} = till;
  while (startedCount < operationCount) {
    if (random.nextFraction() < (till.isOffline ? RECONNECT_RATE : OFFLINE_RATE)) till.isOffline = !till.isOffline;
    await runOperation(till.isOffline ? sales.sellForCash : random.pickItem(TILL_OPERATIONS), till, shop);
    await sleep(random.nextInteger(1, 10));
    if (random.nextFraction() < Number(options['restart-rate'])) await shop.restartTill(till);
  }
}

async function runShopper(random, shop) {
  while (startedCount < operationCount) {
    await runOperation(random.pickItem(SHOPPER_OPERATIONS), {random, network: shop.network}, shop);
    await sleep(SHOPPER_PAUSE_MS);
  }
}

async function waitForOperation(targetCount) {
  while (startedCount < Math.min(targetCount, operationCount)) await sleep(50);
}

async function killServers(cluster) {
  const interval = Math.min(Math.ceil(operationCount / 3), MAX_OPERATIONS_BETWEEN_KILLS);
  let killCount = 0;
  while ((killCount + 1) * interval < operationCount) {
    await waitForOperation(++killCount * interval);
    await cluster.killAndRestart(cluster.servers[killCount % cluster.servers.length]);
  }
  return killCount;
}

async function restartDatabase(command, network) {
  await waitForOperation(operationCount * 0.51);
  network.isDatabaseRestarting = true;
  await promisify(exec)(command);
  await sleep(DATABASE_RECOVERY_MS);
  network.isDatabaseRestarting = false;
}

async function simulateShop(cluster) {
  const {SeededRandom} = await importServerModule('dev/random.js');
  const seedSource = new SeededRandom(Number(options.seed));
  const createRandom = () => new SeededRandom(seedSource.nextInteger(1, 2 ** 30));
  const shop = new SimulatedShop(cluster);
  await shop.openShop(createRandom);

  const startTime = Date.now();
  shop.network.isFaulty = true;
  const [serverKillCount] = await Promise.all([
    killServers(cluster),
    options['restart-database-with'] && restartDatabase(options['restart-database-with'], shop.network),
    ...shop.tills.map(till => runTill(till, shop)),
    ...Array.from({length: SHOPPER_COUNT}, () => runShopper(createRandom(), shop)),
  ]);
  shop.network.isFaulty = false;
  await shop.drainTills();

  console.table(tallies);
  const seconds = Math.round((Date.now() - startTime) / 1000);
  console.log({
    operations: startedCount,
    seconds,
    ...shop.network.counts,
    tillRestartCount: shop.tillRestartCount,
    serverKillCount,
  });
  return runChecks(shop);
}

async function runSimulation() {
  const cluster = new Cluster();
  await cluster.start({breaksLocks: options['break-locks']});
  const results = await simulateShop(cluster).finally(() => cluster.stop());
  for (const [name, violations] of results) {
    console.log(
      violations.length === 0
        ? `ok    ${name}`
        : `FAIL  ${name}: ${violations.length}, such as ${JSON.stringify(violations[0])}`,
    );
  }
  const failedCount = results.filter(([, violations]) => violations.length > 0).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  // The tills' timers and sockets would keep the process alive.
  process.exit(failedCount > 0 ? 1 : 0);
}

void runSimulation();
