import {Column, Entity, PrimaryColumn} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';

@Entity()
export class SignInCode {
  @PrimaryColumn('text')
  email: string;

  @Column('text')
  codeHash: string;

  @TimestampColumn()
  expiresAt: Date;

  /** Survives a new code, so that requesting codes does not grant more guesses. */
  @Column('integer', {default: 0})
  failureCount: number;

  @TimestampColumn({nullable: true})
  lockedUntil: Date | null;
}
