import moment from 'moment';
import {calculateCheckDigit} from '../../src/domain/barcodes.js';
import {StockService} from '../../src/stock/stock.service.js';
import type {CreateTitleBody} from '../../src/titles/titles.schemas.js';
import {TitlesService} from '../../src/titles/titles.service.js';
import type {SeededRandom} from '../random.js';
import {DEMO_BOOKS, type DemoBook} from './demo-books.js';
import type {DemoContext} from './demo-context.js';

const PUBLISHERS = ['Penguin', 'Vintage', 'Faber & Faber', 'Picador', 'Oxford University Press', 'Virago'];

const NON_BOOK_ITEMS: CreateTitleBody[] = [
  {title: 'Greetings card', priceMinor: 325, costMinor: 140, onHand: 180, reorderLevel: 30, barcode: 'CARD'},
  {title: 'Tote bag', priceMinor: 950, costMinor: 380, onHand: 60, reorderLevel: 10, barcode: 'TOTE'},
  {title: 'Gift wrap', priceMinor: 150, trackStock: false},
  {title: 'Second-hand book', priceMinor: 0, taxRatePct: 0, trackStock: false, openPrice: true},
];

/** The titles and authors are real. ISBNs, publishers and prices are generated. */
function buildBook({title, author, section}: DemoBook, index: number, random: SeededRandom): CreateTitleBody {
  const isHardback = random.nextFraction() < 0.15;
  const priceMinor = (isHardback ? random.nextInteger(15, 25) : random.nextInteger(7, 12)) * 100 - 1;
  const isbnDigits = `978014${143_000 + index * 37}`;
  return {
    title,
    author,
    isbn: isbnDigits + calculateCheckDigit(isbnDigits),
    publisher: random.pickItem(PUBLISHERS),
    format: isHardback ? 'hardback' : 'paperback',
    priceMinor,
    costMinor: Math.round(priceMinor * 0.6),
    taxRatePct: 0,
    // Early titles sell fastest in the demo, so they start with more stock.
    onHand: random.nextInteger(3, 9) + Math.round(70 / Math.sqrt(index + 1)) - 3,
    reorderLevel: 2,
    location: `${section} ${author.split(' ').at(-1)?.charAt(0)}${random.nextInteger(1, 3)}`,
    onWeb: index % 12 !== 11,
  };
}

export async function seedTitles({app, dataSource, owner, random, titles}: DemoContext): Promise<void> {
  const bodies = [
    ...DEMO_BOOKS.map((book, index) => buildBook(book, index, random)),
    ...NON_BOOK_ITEMS.map(item => ({...item, format: 'other' as const, location: 'Counter', quickKey: true})),
  ];
  const openingChanges = [];
  for (const {onHand = 0, ...body} of bodies) {
    const title = await app.get(TitlesService).createTitle(owner, body);
    titles.push({...title, onHand});
    openingChanges.push({titleId: title.id, qty: onHand});
  }
  // Opening stock is backdated, so that it precedes the sales in each title's history.
  const at = moment().subtract(5, 'weeks').toDate();
  await app
    .get(StockService)
    .recordMovements(
      dataSource.manager,
      {shopId: owner.shop.id, staffId: owner.staff.id, reason: 'opening', at},
      openingChanges,
    );
}
