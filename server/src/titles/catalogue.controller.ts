import {Controller, Get, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {CatalogueService} from './catalogue.service.js';
import {
  catalogueChangesSchema,
  catalogueQuerySchema,
  popularTitlesSchema,
  type CatalogueQuery,
} from './titles.schemas.js';

@Controller('catalogue')
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Get('changes')
  @Endpoint({summary: 'List the titles changed after a cursor', access: 'shop:read', response: catalogueChangesSchema})
  listCatalogueChanges(@CurrentActor() actor: Actor, @Query({schema: catalogueQuerySchema}) query: CatalogueQuery) {
    return this.catalogue.listChanges(actor.shop.id, query.cursor);
  }

  @Get('popular')
  @Endpoint({
    summary: 'List the bestsellers of the last seven days',
    access: 'shop:read',
    response: popularTitlesSchema,
  })
  async listPopularTitles(@CurrentActor() actor: Actor) {
    return {titleIds: await this.catalogue.listPopularTitleIds(actor.shop.id)};
  }
}
