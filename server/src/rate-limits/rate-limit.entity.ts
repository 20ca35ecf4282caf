import {Column, Entity, PrimaryColumn} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';

@Entity()
export class RateLimit {
  @PrimaryColumn('text')
  key: string;

  @Column('integer')
  requestCount: number;

  @TimestampColumn()
  windowEndsAt: Date;
}
