import {Injectable} from '@nestjs/common';
import {Any, DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {TitleSearchService} from '../titles/title-search.service.js';
import {Title} from '../titles/title.entity.js';
import type {SetTitlesOnWebBody} from './website-settings.schemas.js';

/** Each batch is one transaction, so that a sale never waits for a whole catalogue to be updated. */
const BATCH_SIZE = 1000;

@Injectable()
export class TitlePublishingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly search: TitleSearchService,
  ) {}

  async setTitlesOnWeb({shop}: Actor, {onWeb, titleIds = [], matching}: SetTitlesOnWebBody) {
    const ids = matching ? await this.listMatchingIds(shop.id, matching) : titleIds;
    let changedCount = 0;
    for (let index = 0; index < ids.length; index += BATCH_SIZE) {
      const batchIds = ids.slice(index, index + BATCH_SIZE);
      changedCount += await this.dataSource.transaction(manager => this.updateBatch(manager, shop.id, batchIds, onWeb));
    }
    return {changedCount};
  }

  private async listMatchingIds(shopId: string, matching: NonNullable<SetTitlesOnWebBody['matching']>) {
    const ids: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.search.listTitles(shopId, {...matching, cursor, limit: BATCH_SIZE});
      ids.push(...page.items.map(title => title.id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return ids;
  }

  private async updateBatch(manager: EntityManager, shopId: string, ids: string[], onWeb: boolean): Promise<number> {
    const titles = await manager.find(Title, {
      select: {id: true},
      where: {shopId, id: Any(ids), onWeb: !onWeb},
      order: {id: 'ASC'},
      lock: {mode: 'for_no_key_update'},
    });
    if (titles.length === 0) return 0;
    const changeVersion = await incrementCounter(manager, shopId, 'changeVersion');
    await manager.update(
      Title,
      {id: Any(titles.map(title => title.id))},
      {onWeb, changeVersion, updatedAt: new Date()},
    );
    return titles.length;
  }
}
