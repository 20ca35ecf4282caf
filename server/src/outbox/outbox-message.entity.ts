import {Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';
import {CreatedAtColumn, TimestampColumn} from '../database/columns.js';

@Entity()
export class OutboxMessage {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text')
  kind: string;

  @Column('jsonb')
  payload: object;

  @Column('integer', {default: 0})
  attemptCount: number;

  /** Null once the message has used all its attempts. */
  @Index()
  @TimestampColumn({nullable: true})
  nextAttemptAt: Date | null;

  @Column('text', {nullable: true})
  lastError: string | null;

  @CreatedAtColumn()
  createdAt: Date;
}
