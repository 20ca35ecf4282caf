import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {Cover} from '../covers/cover.entity.js';
import {CheckOneOf, CreatedAtColumn, PercentColumn} from '../database/columns.js';
import {TITLE_FORMATS, type TitleFormat} from '../domain/stock.js';
import {Shop} from '../shops/shop.entity.js';
import {Supplier} from '../suppliers/supplier.entity.js';

const ON_WEBSITE = {where: 'on_web AND NOT archived'};

@Entity()
@Index('title_isbn_key', ['shopId', 'isbn'], {unique: true, where: 'isbn IS NOT NULL'})
@Index('title_barcode_key', ['shopId', 'barcode'], {unique: true, where: 'barcode IS NOT NULL'})
@Index(['shopId', 'sortTitle', 'id'])
@Index(['shopId', 'changeVersion', 'id'])
@Index('title_web_sort_index', ['shopId', 'sortTitle', 'id'], ON_WEBSITE)
@Index('title_web_created_index', ['shopId', 'createdAt'], ON_WEBSITE)
@Index('title_web_author_index', ['shopId', 'author'], ON_WEBSITE)
@Index(['shopId', 'sortTitle', 'id'], {where: 'on_hand - reserved <= reorder_level'})
@Index(['shopId', 'sortTitle', 'id'], {where: 'on_hand < 0'})
@Index(['shopId', 'sortTitle', 'id'], {where: 'archived'})
@Index('title_search_index', {synchronize: false})
@CheckOneOf('format', TITLE_FORMATS)
@Check('price_minor >= 0 AND cost_minor >= 0 AND reserved >= 0')
export class Title {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('text', {nullable: true})
  isbn: string | null;

  /** The EAN or shop code of a non-book item. */
  @Column('text', {nullable: true})
  barcode: string | null;

  @Column('text')
  title: string;

  @Column('text', {default: ''})
  author: string;

  @Column('text', {default: ''})
  publisher: string;

  @Column('text', {default: 'paperback'})
  format: TitleFormat;

  @Column('integer')
  priceMinor: number;

  @Column('integer', {default: 0})
  costMinor: number;

  /** Null means the shop's rate. */
  @PercentColumn({nullable: true})
  taxRatePct: number | null;

  /** Written only by StockService, like `reserved`. */
  @Column('integer', {default: 0})
  onHand: number;

  @Column('integer', {default: 0})
  reserved: number;

  /** Null means never reorder. */
  @Column('integer', {nullable: true})
  reorderLevel: number | null;

  /** The preferred supplier. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Supplier)
  supplierId: string | null;

  @Column('text', {default: ''})
  location: string;

  @Column('text', {default: ''})
  description: string;

  /** Null means the generated cover. */
  @Index({where: 'cover_id IS NOT NULL'})
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Cover)
  coverId: string | null;

  @Column('boolean', {default: false})
  onWeb: boolean;

  @Column('boolean', {default: true})
  trackStock: boolean;

  /** The price is typed at the till. */
  @Column('boolean', {default: false})
  openPrice: boolean;

  /** Shown on the till before anything is typed. */
  @Column('boolean', {default: false})
  quickKey: boolean;

  @Column('boolean', {default: false})
  archived: boolean;

  /** The normalised title, which sorts alike in every database locale. */
  @Column({type: 'text', collation: 'C'})
  sortTitle: string;

  /** The result of `buildSearchText`. */
  @Column('text')
  searchText: string;

  /** The shop's `changeVersion` at the last change. Devices download titles in this order. */
  @Column('bigint')
  changeVersion: number;

  @CreatedAtColumn()
  createdAt: Date;

  @CreatedAtColumn()
  updatedAt: Date;
}
