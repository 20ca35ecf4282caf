import {Column, Entity, JoinColumn, OneToOne, PrimaryColumn, type EntityManager, type Relation} from 'typeorm';
import type {OpeningHours} from '../domain/website.js';
import {Shop} from '../shops/shop.entity.js';

/** The settings that only the website reads. `webPublished`, `webBlurb` and `shippingFee` are on Shop. */
@Entity()
export class WebsiteSettings {
  @PrimaryColumn('uuid')
  shopId: string;

  @OneToOne(() => Shop)
  @JoinColumn({name: 'shop_id'})
  shop?: Relation<Shop>;

  @Column('text')
  headline: string;

  @Column('text')
  contactEmail: string;

  @Column('jsonb')
  openingHours: OpeningHours[];

  @Column('boolean')
  collectionEnabled: boolean;

  @Column('boolean')
  deliveryEnabled: boolean;

  /** How long a `ready` reservation is kept. */
  @Column('integer')
  collectionDays: number;

  @Column('text')
  terms: string;

  @Column('text')
  privacy: string;
}

const DEFAULT_SETTINGS: Omit<WebsiteSettings, 'shopId'> = {
  headline: '',
  contactEmail: '',
  openingHours: [],
  collectionEnabled: true,
  deliveryEnabled: false,
  collectionDays: 7,
  terms: '',
  privacy: '',
};

/** A shop has no row until its settings are first saved. */
export async function loadWebsiteSettings(manager: EntityManager, shopId: string): Promise<WebsiteSettings> {
  return (await manager.findOneBy(WebsiteSettings, {shopId})) ?? {shopId, ...DEFAULT_SETTINGS};
}
