import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {Actor} from '../../auth/actor.js';
import {normalizeText} from '../../domain/search.js';
import {incrementCounter} from '../../shops/shop-counters.js';
import {StockService} from '../../stock/stock.service.js';
import {buildSearchColumns, insertSearchWords} from '../../titles/title-indexing.js';
import type {ExistingRecord, RecordImporter, RecordKey, RecordValues, RecordWrite} from '../record-importer.js';
import type {RowReader} from '../rows/row-reader.js';
import {parseTitleRow} from './parse-title-row.js';
import {findTitleRecords, insertTitles, resolveSupplierIds, TITLE_DEFAULTS, updateTitles} from './title-queries.js';

@Injectable()
export class TitleImporter implements RecordImporter {
  readonly parseRow = parseTitleRow;
  readonly findRecords = findTitleRecords;

  constructor(private readonly stock: StockService) {}

  getKeys({isbn, barcode, title = '', author = ''}: RecordValues): RecordKey[] {
    const keys: RecordKey[] = [];
    if (isbn) keys.push({value: `isbn:${isbn}`, uniqueField: 'isbn'});
    if (barcode) keys.push({value: `barcode:${barcode}`, uniqueField: 'barcode'});
    return keys.length > 0 ? keys : [{value: `name:${normalizeText(title)}|${normalizeText(author)}`}];
  }

  completeNewRecord(values: RecordValues, reader: RowReader): RecordValues {
    const isPriceMissing = values.priceMinor === undefined && !values.openPrice;
    if (isPriceMissing && !reader.context.allowsMissingPrice) reader.addError('MISSING_PRICE', 'priceMinor');
    const onHand = values.trackStock === false ? 0 : (values.onHand ?? 0);
    if (onHand !== (values.onHand ?? 0)) reader.addNotice('UNTRACKED_STOCK', 'onHand');
    if (onHand < 0) reader.addNotice('NEGATIVE_STOCK', 'onHand');
    return {
      format: values.isbn || values.author ? 'paperback' : 'other',
      ...values,
      priceMinor: values.priceMinor ?? 0,
      openPrice: isPriceMissing || (values.openPrice ?? false),
      onHand,
    };
  }

  selectUpdatableValues(
    {onHand: _onHand, trackStock: _trackStock, ...values}: RecordValues,
    title: ExistingRecord,
  ): RecordValues {
    const isSameSupplier = values.supplier?.toLowerCase() === title.supplier?.toLowerCase();
    const getsFirstPrice = title.openPrice && title.priceMinor === 0 && Boolean(values.priceMinor);
    return {...(getsFirstPrice && {openPrice: false}), ...values, ...(isSameSupplier && {supplier: title.supplier})};
  }

  async writeRecords(manager: EntityManager, {shop, staff}: Actor, writes: RecordWrite[]): Promise<void> {
    const supplierNames = writes.flatMap(({values}) => values.supplier ?? []);
    const supplierIds = await resolveSupplierIds(manager, shop.id, supplierNames);
    const lockedTitles = await this.stock.lockTitles(
      manager,
      shop.id,
      writes.flatMap(write => write.recordId ?? []),
    );

    const titles = writes.map(({recordId, values}) => {
      const current = recordId ? lockedTitles.getTitle(recordId) : {...TITLE_DEFAULTS, id: crypto.randomUUID()};
      const supplierId = values.supplier ? supplierIds.get(values.supplier) : current.supplierId;
      const title = {...current, ...values, supplierId};
      return {...title, ...buildSearchColumns(title), isNew: recordId === null};
    });
    const newTitles = titles.filter(title => title.isNew);

    const changeVersion = await incrementCounter(manager, shop.id, 'changeVersion');
    await updateTitles(
      manager,
      changeVersion,
      titles.filter(title => !title.isNew),
    );
    await insertTitles(manager, shop.id, changeVersion, newTitles);
    await insertSearchWords(manager, shop.id, titles);
    await this.stock.recordMovements(
      manager,
      {shopId: shop.id, staffId: staff.id, reason: 'opening'},
      newTitles.map(title => ({titleId: title.id, qty: title.onHand})),
    );
  }
}
