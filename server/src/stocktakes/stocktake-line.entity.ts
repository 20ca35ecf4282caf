import {Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {CreatedAtColumn, TimestampColumn} from '../database/columns.js';
import {Title} from '../titles/title.entity.js';
import {Stocktake} from './stocktake.entity.js';

/** A title's total in a stocktake. Posting adds lines for the uncounted titles. */
@Entity()
@Index(['stocktakeId', 'updatedAt', 'titleId'])
export class StocktakeLine {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Stocktake)
  stocktakeId: string;

  @PrimaryColumn('uuid')
  titleId: string;

  @ManyToOne(() => Title, {nullable: false})
  @JoinColumn({name: 'title_id'})
  title: Relation<Title>;

  /** Null for an uncounted title that posting left unchanged. */
  @Column('integer', {nullable: true})
  countedQty: number | null;

  /** The time of the first count, or of the last recount. Later stock movements are not differences. */
  @TimestampColumn({nullable: true})
  countedAt: Date | null;

  /** The stock at `countedAt`. Set by posting, except for a title of another location. */
  @Column('integer', {nullable: true})
  expectedQty: number | null;

  /** Set by posting. */
  @Column('integer', {nullable: true})
  costMinor: number | null;

  @CreatedAtColumn()
  updatedAt: Date;
}
