import {ParkedBasketsService} from '../../src/parked-baskets/parked-baskets.service.js';
import {PinsService} from '../../src/staff/pins.service.js';
import type {DemoContext} from './demo-context.js';
import {DEMO_STAFF} from './demo-staff.js';

/** Sets the demo PINs and parks one basket. */
export async function seedStaff({app, owner, actors, titles}: DemoContext): Promise<void> {
  for (const {staff} of actors) {
    const pin = DEMO_STAFF.find(({email}) => email === staff.email)?.pin;
    if (pin) await app.get(PinsService).storePin(staff.id, pin);
  }
  const lines = titles.slice(0, 2).map(({id, title, priceMinor, taxRatePct}) => ({
    id: crypto.randomUUID(),
    titleId: id,
    title,
    qty: 1,
    unitPrice: priceMinor,
    discountPct: 0,
    taxRatePct,
  }));
  await app.get(ParkedBasketsService).parkBasket(owner, {
    clientId: crypto.randomUUID(),
    label: 'Green coat, back after lunch',
    lines,
    reservation: null,
    customerId: null,
  });
}
