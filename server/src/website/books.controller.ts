import {Get, Query} from '@nestjs/common';
import {z} from 'zod';
import {IdParam} from '../common/endpoint.decorator.js';
import {createTextSchema, idSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {getOrderableQty} from '../web-orders/web-order-stock.js';
import {buildBookModel, buildBookStructuredData, listBookFacts} from './book-models.js';
import {PageRenderer} from './page-renderer.js';
import {CurrentVisit, type Visit} from './visit.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getShopPath} from './website-paths.js';

const MAX_SEARCH_PAGE_NO = 20;
const LOW_STOCK_QTY = 2;
const PREVIEW_LENGTH = 200;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

const booksQuerySchema = z.object({
  q: createTextSchema(LIMITS.queryLength).default(''),
  page: z.coerce.number().int().min(1).max(MAX_SEARCH_PAGE_NO).default(1),
  after: idSchema.optional(),
  before: idSchema.optional(),
  letter: z.enum(LETTERS).optional(),
});
type BooksQuery = z.infer<typeof booksQuerySchema>;

@WebsiteController('/books')
export class BooksController {
  constructor(
    private readonly catalogue: WebCatalogueService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  listBooks(@CurrentVisit() visit: Visit, @Query({schema: booksQuerySchema}) query: BooksQuery): Promise<string> {
    return query.q === '' ? this.renderBrowsePage(visit, query) : this.renderSearchPage(visit, query);
  }

  @Get(':id')
  async showBook(@CurrentVisit() visit: Visit, @IdParam() id: string): Promise<string> {
    const {shop} = visit;
    const title = await this.catalogue.getTitle(shop.id, id);
    const authorTitles = await this.catalogue.listTitlesByAuthor(title);
    const book = buildBookModel(shop, title);
    const orderableQty = getOrderableQty(title);
    return this.renderer.renderPage(visit, {
      view: 'book',
      title: title.author ? `${title.title} by ${title.author}` : title.title,
      description: title.description.slice(0, PREVIEW_LENGTH) || `${book.price} at ${shop.name}.`,
      canonicalPath: book.path,
      imagePath: book.cover.picture?.large,
      structuredData: buildBookStructuredData(shop, title, visit.publicUrl),
      book,
      bookDescription: title.description,
      facts: listBookFacts(title),
      lowStockQty: orderableQty <= LOW_STOCK_QTY ? orderableQty : 0,
      isInBasket: visit.basket.some(line => line.titleId === id),
      authorQuery: new URLSearchParams({q: title.author.slice(0, LIMITS.queryLength)}).toString(),
      authorBooks: authorTitles.map(authorTitle => buildBookModel(shop, authorTitle)),
    });
  }

  private async renderBrowsePage(visit: Visit, query: BooksQuery): Promise<string> {
    const {titles, hasPrevious, hasNext} = await this.catalogue.browseTitles(visit.shop.id, query);
    return this.renderer.renderPage(visit, {
      view: 'books',
      title: 'All books',
      canonicalPath: `${getShopPath(visit.shop)}/books`,
      books: titles.map(title => buildBookModel(visit.shop, title)),
      letters: LETTERS.map(letter => ({letter, isCurrent: letter === query.letter})),
      previousQuery: hasPrevious && `before=${titles[0]?.id}`,
      nextQuery: hasNext && `after=${titles.at(-1)?.id}`,
    });
  }

  private async renderSearchPage(visit: Visit, {q, page}: BooksQuery): Promise<string> {
    const {titles, hasPrevious, hasNext} = await this.catalogue.searchTitles(visit.shop.id, q, page);
    const buildQuery = (pageNo: number) => new URLSearchParams({q, page: String(pageNo)}).toString();
    return this.renderer.renderPage(visit, {
      view: 'books',
      title: `Results for “${q}”`,
      searchText: q,
      books: titles.map(title => buildBookModel(visit.shop, title)),
      previousQuery: hasPrevious && buildQuery(page - 1),
      nextQuery: hasNext && page < MAX_SEARCH_PAGE_NO && buildQuery(page + 1),
    });
  }
}
