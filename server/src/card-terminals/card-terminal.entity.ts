import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {Shop} from '../shops/shop.entity.js';

/** Assigns a terminal to one till, because recovery assumes that the terminal's last transaction is that till's. */
@Entity()
export class CardTerminal {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Shop)
  shopId: string;

  /** The id that the terminal reports. */
  @PrimaryColumn('text')
  terminalId: string;

  @Column('uuid')
  tillId: string;
}
