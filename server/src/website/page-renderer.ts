import {Injectable} from '@nestjs/common';
import hbs from 'hbs';
import {formatMoney, sumBy} from '../domain/money.js';
import {describeCheckoutOptions} from './checkout-options.js';
import type {Visit} from './visit.js';
import {ASSETS_PATH, listStylesheetPaths, readTemplates} from './website-files.js';
import {getShopPath} from './website-paths.js';

/** The data of one template in views/pages. Properties beyond these are the template's own. */
export interface PageModel {
  view: string;
  title: string;
  status?: number;
  description?: string;
  /** A page without one is kept out of search engines and caches. */
  canonicalPath?: string;
  /** The picture of the link preview. */
  imagePath?: string;
  /** schema.org data. */
  structuredData?: object;
  [name: string]: unknown;
}

const TEMPLATE_OPTIONS = {preventIndent: true};

function buildShopModel({shop, settings, checkoutOptions, basket, publicUrl}: Visit) {
  return {
    shop,
    settings,
    publicUrl,
    shopPath: getShopPath(shop),
    phoneUrl: `tel:${shop.phone.replace(/[^\d+]/g, '')}`,
    basketCount: sumBy(basket, line => line.qty),
    hasVisitDetails:
      [shop.webBlurb, shop.address, shop.phone, settings.contactEmail].some(Boolean) ||
      settings.openingHours.length > 0,
    canOrder: checkoutOptions.length > 0,
    fulfilmentSummary: describeCheckoutOptions(shop, checkoutOptions),
  };
}

@Injectable()
export class PageRenderer {
  private readonly stylesheetPaths = listStylesheetPaths();
  private readonly templates;

  constructor() {
    const {handlebars} = hbs.create();
    handlebars.registerHelper({
      formatMoney,
      isEqual: (left: unknown, right: unknown) => left === right,
      splitParagraphs: (text: string) => text.split(/\n\s*\n/).filter(Boolean),
      // `<` is escaped so that a title cannot close the script element.
      serializeJson: (value: object) => new handlebars.SafeString(JSON.stringify(value).replaceAll('<', '\\u003c')),
    });
    for (const [name, source] of readTemplates('partials')) {
      handlebars.registerPartial(name, handlebars.compile(source, TEMPLATE_OPTIONS));
    }
    this.templates = new Map(
      readTemplates('pages').map(([name, source]) => [name, handlebars.compile(source, TEMPLATE_OPTIONS)]),
    );
  }

  /** Sets the response's status and headers, and returns its body. Without a shop the page has no navigation. */
  renderPage(visit: Visit | Pick<Visit, 'response'>, page: PageModel): string {
    const template = this.templates.get(page.view);
    if (!template) throw new Error(`views/pages has no template ${page.view}`);
    visit.response
      .status(page.status ?? 200)
      .type('text/html; charset=utf-8')
      // Every page shows live stock and the shopper's own basket.
      .set('Cache-Control', page.canonicalPath ? 'private, no-cache' : 'no-store');
    const shopModel = 'shop' in visit ? buildShopModel(visit) : {};
    return template({...shopModel, assetsPath: ASSETS_PATH, stylesheetPaths: this.stylesheetPaths, ...page});
  }
}
