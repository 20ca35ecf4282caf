import {CountingService} from '../../src/stocktakes/counting.service.js';
import {StocktakesService} from '../../src/stocktakes/stocktakes.service.js';
import {Title} from '../../src/titles/title.entity.js';
import type {DemoContext} from './demo-context.js';

const COUNTED_TITLE_COUNT = 14;
const DIFFERENCES_BY_INDEX: Record<number, number> = {1: -1, 4: -2, 7: 1, 11: -1};

/** Leaves a count of the whole shop in progress, with a few differences to review. */
export async function seedStocktakes({app, dataSource, owner}: DemoContext): Promise<void> {
  const titles = await dataSource.manager.find(Title, {
    where: {shopId: owner.shop.id, trackStock: true},
    order: {location: 'ASC', sortTitle: 'ASC'},
  });
  const counts = titles
    .filter(title => title.onHand > 1)
    .slice(0, COUNTED_TITLE_COUNT)
    .map((title, index) => ({
      clientId: crypto.randomUUID(),
      titleId: title.id,
      qty: title.onHand + (DIFFERENCES_BY_INDEX[index] ?? 0),
      isRecount: false,
      ageMs: 0,
    }));
  const {id} = await app.get(StocktakesService).createStocktake(owner, {clientId: crypto.randomUUID(), location: ''});
  await app.get(CountingService).addCounts(owner, id, {counts});
}
