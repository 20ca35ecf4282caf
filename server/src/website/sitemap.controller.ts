import {Get, Query} from '@nestjs/common';
import hbs from 'hbs';
import {z} from 'zod';
import {CurrentVisit, type Visit} from './visit.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getBookPath, getShopPath} from './website-paths.js';

/** The protocol allows 50,000 addresses in a file. Smaller files keep each response short. */
const TITLES_PER_SITEMAP = 5000;
const XML_NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

const pageNoSchema = z.coerce.number().int().min(1).max(10_000);

function renderSitemap(visit: Visit, rootName: string, entryName: string, paths: string[]): string {
  const origin = hbs.handlebars.escapeExpression(visit.publicUrl);
  const entries = paths.map(path => `<${entryName}><loc>${origin}${path}</loc></${entryName}>`).join('\n');
  visit.response.type('application/xml');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<${rootName} xmlns="${XML_NAMESPACE}">\n${entries}\n</${rootName}>\n`;
}

@WebsiteController()
export class SitemapController {
  constructor(private readonly catalogue: WebCatalogueService) {}

  @Get('sitemap.xml')
  async getSitemapIndex(@CurrentVisit() visit: Visit): Promise<string> {
    const pageCount = Math.max(1, Math.ceil((await this.catalogue.countTitles(visit.shop.id)) / TITLES_PER_SITEMAP));
    const pagePath = `${getShopPath(visit.shop)}/sitemap-books.xml`;
    const paths = Array.from({length: pageCount}, (_, index) => `${pagePath}?page=${index + 1}`);
    return renderSitemap(visit, 'sitemapindex', 'sitemap', paths);
  }

  @Get('sitemap-books.xml')
  async getSitemapPage(@CurrentVisit() visit: Visit, @Query('page', {schema: pageNoSchema}) pageNo: number) {
    const {shop} = visit;
    const ids = await this.catalogue.listTitleIds(shop.id, (pageNo - 1) * TITLES_PER_SITEMAP, TITLES_PER_SITEMAP);
    const shopPaths = pageNo === 1 ? [getShopPath(shop), `${getShopPath(shop)}/books`] : [];
    return renderSitemap(visit, 'urlset', 'url', [...shopPaths, ...ids.map(id => getBookPath(shop, id))]);
  }
}
