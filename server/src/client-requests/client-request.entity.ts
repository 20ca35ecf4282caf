import {Column, Entity, PrimaryColumn} from 'typeorm';
import {CreatedAtColumn} from '../database/columns.js';

/** The first successful request with a `clientId`, kept to tell a repeat from an edited form. */
@Entity()
export class ClientRequest {
  @PrimaryColumn('uuid')
  clientId: string;

  @PrimaryColumn('text')
  url: string;

  @Column('text')
  bodyHash: string;

  @CreatedAtColumn()
  createdAt: Date;
}
