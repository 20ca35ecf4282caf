import {Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {Shop} from '../shops/shop.entity.js';

/** A word of any of the shop's titles or authors: the dictionary for correcting typing errors. */
@Entity()
export class SearchWord {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @PrimaryColumn('text', {collation: 'C'})
  word: string;
}
