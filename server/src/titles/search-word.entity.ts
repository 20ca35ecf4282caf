import {Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Shop} from '../shops/shop.entity.js';

/** A word of any of the shop's titles or authors: the dictionary for correcting typing errors. */
@Entity()
@Index('search_word_suffix_index', {synchronize: false})
export class SearchWord {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @PrimaryColumn('text', {collation: 'C'})
  word: string;
}
