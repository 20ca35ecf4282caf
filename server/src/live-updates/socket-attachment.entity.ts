import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';
import {CreatedAtColumn} from '../database/columns.js';

/** The table that @socket.io/postgres-adapter requires for messages too large for NOTIFY. */
@Entity('socket_io_attachments')
export class SocketAttachment {
  @PrimaryGeneratedColumn({type: 'bigint'})
  id: number;

  @CreatedAtColumn()
  createdAt: Date;

  @Column('bytea')
  payload: Buffer;
}
