import {Check, Column, Entity, JoinColumn, ManyToOne, PrimaryColumn, type Relation} from 'typeorm';
import {Title} from '../titles/title.entity.js';
import {SupplierReturn} from './supplier-return.entity.js';

@Entity()
@Check('qty > 0 AND unit_cost >= 0')
export class SupplierReturnLine {
  @PrimaryColumn('uuid')
  supplierReturnId: string;

  @ManyToOne(() => SupplierReturn, supplierReturn => supplierReturn.lines, {nullable: false})
  @JoinColumn({name: 'supplier_return_id'})
  supplierReturn: Relation<SupplierReturn>;

  @PrimaryColumn('uuid')
  titleId: string;

  @ManyToOne(() => Title, {nullable: false})
  @JoinColumn({name: 'title_id'})
  title: Relation<Title>;

  @Column('integer')
  qty: number;

  /** The credit expected for one copy. */
  @Column('integer')
  unitCost: number;
}
