import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {CheckOneOf, PercentColumn} from '../database/columns.js';
import {TITLE_FORMATS, type TitleFormat} from '../domain/stock.js';
import {Shop} from '../shops/shop.entity.js';

/** A publisher's description of a book. It is not stock: it only fills in the form for a new title. */
@Entity()
@CheckOneOf('format', TITLE_FORMATS)
export class ReferenceTitle {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @PrimaryColumn('text')
  isbn: string;

  @Column('text')
  title: string;

  @Column('text')
  author: string;

  @Column('text')
  publisher: string;

  @Column('text')
  format: TitleFormat;

  @Column('text')
  description: string;

  /** Null when the feed has no retail price in `currency`. */
  @Column('integer', {nullable: true})
  priceMinor: number | null;

  /** The shop's currency when the feed was read. It can change until the first sale. */
  @Column('text')
  currency: string;

  @Column('boolean')
  priceExcludesTax: boolean;

  @PercentColumn({nullable: true})
  taxRatePct: number | null;
}
