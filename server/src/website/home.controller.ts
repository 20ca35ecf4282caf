import {Get} from '@nestjs/common';
import moment from 'moment-timezone';
import {NotFoundError} from '../common/errors.js';
import {WEEKDAY_NAMES} from '../domain/website.js';
import {buildBookModel} from './book-models.js';
import {describeCheckoutOptions} from './checkout-options.js';
import {describeNextOpening, listOpeningDays} from './opening-hours.js';
import {PageRenderer} from './page-renderer.js';
import {CurrentVisit, type Visit} from './visit.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getShopPath} from './website-paths.js';

const FEATURED_BOOK_COUNT = 3;

/** Avoids two generated covers of one colour side by side. */
function selectFeaturedBooks(books: ReturnType<typeof buildBookModel>[]) {
  const booksByCover = new Map(books.map(book => [book.cover.picture?.small ?? book.cover.background, book]));
  return [...booksByCover.values()].slice(0, FEATURED_BOOK_COUNT);
}

function buildShopStructuredData({shop, settings, publicUrl}: Visit): object {
  return {
    '@context': 'https://schema.org',
    '@type': 'BookStore',
    name: shop.name,
    url: publicUrl + getShopPath(shop),
    address: shop.address || undefined,
    telephone: shop.phone || undefined,
    openingHoursSpecification: settings.openingHours.map(({weekday, opens, closes}) => ({
      '@type': 'OpeningHoursSpecification',
      dayOfWeek: WEEKDAY_NAMES[weekday - 1],
      opens,
      closes,
    })),
  };
}

@WebsiteController()
export class HomeController {
  constructor(
    private readonly catalogue: WebCatalogueService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  async showHome(@CurrentVisit() visit: Visit): Promise<string> {
    const {shop, settings} = visit;
    const now = moment.tz(shop.timeZone);
    const [popularTitles, newTitles] = await Promise.all([
      this.catalogue.listPopularTitles(shop.id),
      this.catalogue.listNewTitles(shop.id),
    ]);
    const popularBooks = popularTitles.map(title => buildBookModel(shop, title));
    const newBooks = newTitles.map(title => buildBookModel(shop, title));
    return this.renderer.renderPage(visit, {
      view: 'home',
      title: shop.name,
      description: settings.headline || describeCheckoutOptions(shop, visit.checkoutOptions),
      canonicalPath: getShopPath(shop),
      structuredData: buildShopStructuredData(visit),
      nextOpening: describeNextOpening(settings.openingHours, now),
      openingDays: listOpeningDays(settings.openingHours, now),
      featuredBooks: selectFeaturedBooks([...newBooks, ...popularBooks]),
      popularBooks,
      newBooks,
    });
  }

  @Get('terms')
  showTerms(@CurrentVisit() visit: Visit): string {
    return this.renderPolicy(visit, 'terms', 'Terms of sale');
  }

  @Get('privacy')
  showPrivacy(@CurrentVisit() visit: Visit): string {
    return this.renderPolicy(visit, 'privacy', 'Privacy');
  }

  private renderPolicy(visit: Visit, name: 'terms' | 'privacy', title: string): string {
    const text = visit.settings[name];
    if (text === '') throw new NotFoundError('Page', name);
    const canonicalPath = `${getShopPath(visit.shop)}/${name}`;
    return this.renderer.renderPage(visit, {view: 'policy', title, canonicalPath, text});
  }
}
