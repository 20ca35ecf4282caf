import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';
import {Staff} from '../staff/staff.entity.js';
import {Title} from '../titles/title.entity.js';
import {Stocktake} from './stocktake.entity.js';

/** One scan or correction. A line is derived from its counts, so the order in which devices send them is irrelevant. */
@Entity()
@Index(['stocktakeId', 'titleId'])
export class StocktakeCount {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Stocktake)
  stocktakeId: string;

  @PrimaryColumn('uuid')
  clientId: string;

  @Column('uuid')
  @ForeignKey(() => Title)
  titleId: string;

  /** Added to the title's count; negative to undo a scan. */
  @Column('integer')
  qty: number;

  /** Replaces the title's earlier counts. */
  @Column('boolean')
  isRecount: boolean;

  @TimestampColumn()
  countedAt: Date;

  @Column('uuid')
  @ForeignKey(() => Staff)
  staffId: string;
}
