import moment from 'moment-timezone';
import {CashMovement} from '../../src/cash-ups/cash-movement.entity.js';
import {CashUp} from '../../src/cash-ups/cash-up.entity.js';
import {CashUpsService} from '../../src/cash-ups/cash-ups.service.js';
import type {DemoContext} from './demo-context.js';
import {DEMO_TILL_ID} from './demo-till.js';

/** Oldest first; the last is yesterday. */
const DEMO_DAYS = [
  {variance: 0},
  {variance: 20, movement: {amount: 2000, reason: 'Extra change'}},
  {variance: 0},
  {variance: 0, movement: {amount: -1200, reason: 'Window cleaner'}},
  {variance: -150, movement: {amount: -385, reason: 'Postage'}, note: 'Wrong change given during the lunchtime rush.'},
  {variance: 0},
];

/** Writes rows directly, because the service closes a cash-up only at the present time. */
export async function seedCashUps({app, dataSource: {manager}, owner, actors, random}: DemoContext): Promise<void> {
  for (const [dayIndex, {variance, movement, note}] of DEMO_DAYS.entries()) {
    const day = moment.tz(owner.shop.timeZone).subtract(DEMO_DAYS.length - dayIndex, 'days');
    const getTime = (hour: number, minute: number) => day.clone().set({hour, minute}).toDate();
    const {staff} = random.pickItem(actors);
    const {id} = await manager.save(
      manager.create(CashUp, {
        shopId: owner.shop.id,
        clientId: crypto.randomUUID(),
        tillId: DEMO_TILL_ID,
        tillName: 'Front counter',
        openingFloat: 10_000,
        openedAt: getTime(8, 50),
        openedBy: staff,
        closedAt: getTime(17, 45),
        closedBy: staff,
        countedCash: 0,
        expectedCashAtClose: 0,
        note,
      }),
    );
    if (movement) {
      const fields = {cashUpId: id, clientId: crypto.randomUUID(), staff, at: getTime(14, 10)};
      await manager.insert(CashMovement, {...movement, ...fields});
    }
    const {expectedCash} = await app.get(CashUpsService).getCashUp(owner, id);
    await manager.update(CashUp, id, {countedCash: expectedCash + variance, expectedCashAtClose: expectedCash});
  }
}
