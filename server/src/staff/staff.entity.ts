import {Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn, Unique, type Relation} from 'typeorm';
import {CheckOneOf} from '../database/columns.js';
import {ROLES, type Role} from '../domain/permissions.js';
import {Shop} from '../shops/shop.entity.js';

@Entity()
@Unique('staff_email_key', ['email'])
@CheckOneOf('role', ROLES)
export class Staff {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  shopId: string;

  @ManyToOne(() => Shop, {nullable: false})
  @JoinColumn({name: 'shop_id'})
  shop?: Relation<Shop>;

  @Column('text')
  email: string;

  @Column('text')
  name: string;

  @Column('text')
  role: Role;

  @Column('boolean', {default: true})
  active: boolean;
}
