import {Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {TimestampColumn} from '../database/columns.js';
import {Staff} from '../staff/staff.entity.js';

@Entity()
export class Session {
  @PrimaryColumn('text')
  tokenHash: string;

  @Column('text')
  email: string;

  /** Null until the first user has created the shop. */
  @Index()
  @Column('uuid', {nullable: true})
  staffId: string | null;

  @ManyToOne(() => Staff)
  @JoinColumn({name: 'staff_id'})
  staff?: Relation<Staff> | null;

  /** The session that a PIN switch replaces. It lasts until this one is first used, in case the response was lost. */
  @Column('text', {nullable: true})
  replacedTokenHash: string | null;

  @TimestampColumn()
  expiresAt: Date;
}
