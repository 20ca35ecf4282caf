import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {PRICE_DIFFERENCE_DAY_COUNT} from '../domain/sync.js';
import {SaleLine} from '../sales/sale-line.entity.js';
import {Sale} from '../sales/sale.entity.js';

@Injectable()
export class PriceDifferencesService {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns recent sales that missed a price change, each with only the lines concerned. */
  async listPriceDifferences({shop}: Actor, query: PageQuery): Promise<Page<Sale>> {
    const builder = this.dataSource
      .createQueryBuilder(Sale, 'sale')
      .where({shopId: shop.id, status: 'paid'})
      .andWhere('sale.createdAt > now() - make_interval(days => :dayCount)', {dayCount: PRICE_DIFFERENCE_DAY_COUNT})
      // Such lines are rare, which the planner cannot know. With EXISTS it would probe every recent sale.
      .andWhere('sale.id = ANY(ARRAY(SELECT sale_id FROM sale_line WHERE unit_price <> list_price))');
    const page = await loadPage(builder, query, {keys: ['createdAt', 'id'], direction: 'DESC'});

    const lines = await this.dataSource
      .createQueryBuilder(SaleLine, 'line')
      .where('line.saleId = ANY(:saleIds)', {saleIds: page.items.map(sale => sale.id)})
      .andWhere('line.unitPrice <> line.listPrice')
      .orderBy('line.lineIndex')
      .getMany();
    for (const sale of page.items) sale.lines = lines.filter(line => line.saleId === sale.id);
    return page;
  }
}
