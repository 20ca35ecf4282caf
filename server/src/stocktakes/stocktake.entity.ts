import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {CheckOneOf, CreatedAtColumn, TimestampColumn} from '../database/columns.js';
import {STOCKTAKE_STATUSES, type StocktakeStatus} from '../domain/stocktakes.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';

export const OPEN_LOCATION_INDEX = 'stocktake_open_location_key';

@Entity()
@Index(['shopId', 'clientId'], {unique: true})
@Index(OPEN_LOCATION_INDEX, ['shopId', 'location'], {unique: true, where: "status = 'counting'"})
@CheckOneOf('status', STOCKTAKE_STATUSES)
export class Stocktake {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  @Column('uuid')
  clientId: string;

  /** Blank means the whole shop. */
  @Column('text')
  location: string;

  @Column('text')
  status: StocktakeStatus;

  @CreatedAtColumn()
  createdAt: Date;

  /** When it was posted or cancelled. */
  @TimestampColumn({nullable: true})
  closedAt: Date | null;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Staff)
  closedBy: string | null;
}
