import {Controller, Get, Inject, Redirect, UseFilters} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {DataSource} from 'typeorm';
import {Access} from '../common/endpoint.decorator.js';
import {NotFoundError} from '../common/errors.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {Shop} from '../shops/shop.entity.js';
import {ErrorPageFilter} from './error-page.filter.js';
import {getShopPath, SHOPS_PATH} from './website-paths.js';

const PRIVATE_PATHS = ['/basket', '/checkout', '/orders/', '/books?q='];

/** What browsers and crawlers request at the root of the server. */
@ApiExcludeController()
@Access('public')
@UseFilters(ErrorPageFilter)
@Controller()
export class RootController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
  ) {}

  @Get()
  @Redirect()
  async redirectToShop() {
    const [shop] = await this.listPublishedShops();
    if (!shop) throw new NotFoundError('Shop', 'with webPublished');
    return {url: getShopPath(shop)};
  }

  @Get('robots.txt')
  async getRobotsFile(): Promise<string> {
    const shops = await this.listPublishedShops();
    return [
      'User-agent: *',
      ...PRIVATE_PATHS.map(path => `Disallow: ${SHOPS_PATH}/*${path}`),
      ...shops.map(shop => `Sitemap: ${this.settings.PUBLIC_URL}${getShopPath(shop)}/sitemap.xml`),
      '',
    ].join('\n');
  }

  private listPublishedShops(): Promise<Shop[]> {
    return this.dataSource.manager.find(Shop, {where: {webPublished: true}, order: {createdAt: 'ASC'}});
  }
}
