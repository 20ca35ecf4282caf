import {Column, Entity, PrimaryColumn} from 'typeorm';

/** A cover picture as JPEG in each size. A new picture gets a new random id, so its address can be cached for good. */
@Entity()
export class Cover {
  @PrimaryColumn('uuid')
  id: string;

  @Column('bytea')
  small: Buffer;

  @Column('bytea')
  large: Buffer;
}
