import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {TitleSearchService} from './title-search.service.js';
import {
  createTitleSchema,
  listTitlesSchema,
  titleCountsSchema,
  titlePageSchema,
  titleSchema,
  updateTitleSchema,
  type CreateTitleBody,
  type ListTitlesQuery,
  type UpdateTitleBody,
} from './titles.schemas.js';
import {TitlesService} from './titles.service.js';

@Controller('titles')
export class TitlesController {
  constructor(
    private readonly titles: TitlesService,
    private readonly search: TitleSearchService,
  ) {}

  @Get()
  @Endpoint({summary: 'List or search titles', access: 'shop:read', response: titlePageSchema, tags: ['Titles']})
  listTitles(@CurrentActor() actor: Actor, @Query({schema: listTitlesSchema}) query: ListTitlesQuery) {
    return this.search.listTitles(actor.shop.id, query);
  }

  @Get('counts')
  @Endpoint({
    summary: 'Count the titles under each filter',
    access: 'shop:read',
    response: titleCountsSchema,
    tags: ['Titles'],
  })
  countTitles(@CurrentActor() actor: Actor) {
    return this.search.countTitles(actor.shop.id);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a title', access: 'shop:read', response: titleSchema, tags: ['Titles']})
  getTitle(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.titles.getTitle(actor, id);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: 'Create a title with its opening stock',
    access: 'titles:write',
    response: titleSchema,
    tags: ['Titles'],
    status: 201,
  })
  createTitle(@CurrentActor() actor: Actor, @Body({schema: createTitleSchema}) body: CreateTitleBody) {
    return this.titles.createTitle(actor, body);
  }

  @Patch(':id')
  @Endpoint({summary: 'Change or archive a title', access: 'titles:write', response: titleSchema, tags: ['Titles']})
  updateTitle(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: updateTitleSchema}) body: UpdateTitleBody,
  ) {
    return this.titles.updateTitle(actor, id, body);
  }
}
