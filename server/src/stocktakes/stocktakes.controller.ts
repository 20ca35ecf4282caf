import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {RejectChangedRepeat} from '../client-requests/reject-changed-repeat.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {pageQuerySchema, type PageQuery} from '../common/pagination.js';
import {CountingService} from './counting.service.js';
import {PostingService} from './posting.service.js';
import {ReviewService} from './review.service.js';
import {
  addCountsSchema,
  countedTitlePageSchema,
  countTotalsSchema,
  createStocktakeSchema,
  postStocktakeSchema,
  progressSchema,
  reviewLinePageSchema,
  reviewQuerySchema,
  reviewSummarySchema,
  stocktakePageSchema,
  stocktakeSchema,
  type AddCountsBody,
  type CreateStocktakeBody,
  type PostStocktakeBody,
  type ReviewQuery,
} from './stocktakes.schemas.js';
import {StocktakesService} from './stocktakes.service.js';

@Controller('stocktakes')
export class StocktakesController {
  constructor(
    private readonly stocktakes: StocktakesService,
    private readonly counting: CountingService,
    private readonly review: ReviewService,
    private readonly posting: PostingService,
  ) {}

  @Get()
  @Endpoint({
    summary: 'List stocktakes, newest first',
    access: 'stock:adjust',
    response: stocktakePageSchema,
    tags: ['Stocktakes'],
  })
  listStocktakes(@CurrentActor() actor: Actor, @Query({schema: pageQuerySchema}) query: PageQuery) {
    return this.stocktakes.listStocktakes(actor, query);
  }

  @Post()
  @RejectChangedRepeat()
  @Endpoint({
    summary: 'Start a stocktake of a location or the whole shop',
    access: 'stock:adjust',
    response: stocktakeSchema,
    tags: ['Stocktakes'],
    status: 201,
  })
  createStocktake(@CurrentActor() actor: Actor, @Body({schema: createStocktakeSchema}) body: CreateStocktakeBody) {
    return this.stocktakes.createStocktake(actor, body);
  }

  @Get(':id')
  @Endpoint({summary: 'Get a stocktake', access: 'stock:adjust', response: stocktakeSchema, tags: ['Stocktakes']})
  getStocktake(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.stocktakes.getStocktake(actor, id);
  }

  @Get(':id/progress')
  @Endpoint({
    summary: "Get a stocktake's progress",
    access: 'stock:adjust',
    response: progressSchema,
    tags: ['Stocktakes'],
  })
  getStocktakeProgress(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.counting.getProgress(actor, id);
  }

  @Get(':id/counts')
  @Endpoint({
    summary: 'List counted titles, latest first',
    access: 'stock:adjust',
    response: countedTitlePageSchema,
    tags: ['Stocktakes'],
  })
  listCountedTitles(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({schema: pageQuerySchema}) query: PageQuery,
  ) {
    return this.counting.listCountedTitles(actor, id, query);
  }

  @Post(':id/counts')
  @Endpoint({
    summary: 'Add counts to a stocktake',
    access: 'stock:adjust',
    response: countTotalsSchema,
    tags: ['Stocktakes'],
  })
  addStocktakeCounts(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: addCountsSchema}) body: AddCountsBody,
  ) {
    return this.counting.addCounts(actor, id, body);
  }

  @Get(':id/review')
  @Endpoint({
    summary: "Total a stocktake's differences",
    access: 'stock:adjust',
    response: reviewSummarySchema,
    tags: ['Stocktakes'],
  })
  getStocktakeReview(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.review.getSummary(actor, id);
  }

  @Get(':id/review/lines')
  @Endpoint({
    summary: "List one group of a stocktake's titles, largest value first",
    access: 'stock:adjust',
    response: reviewLinePageSchema,
    tags: ['Stocktakes'],
  })
  listStocktakeReviewLines(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({schema: reviewQuerySchema}) query: ReviewQuery,
  ) {
    return this.review.listLines(actor, id, query);
  }

  @Post(':id/posting')
  @Endpoint({
    summary: "Apply a stocktake's differences to stock",
    access: 'stocktakes:post',
    response: stocktakeSchema,
    tags: ['Stocktakes', 'Titles', 'Reports'],
  })
  postStocktake(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: postStocktakeSchema}) body: PostStocktakeBody,
  ) {
    return this.posting.postStocktake(actor, id, body);
  }

  @Post(':id/cancellation')
  @Endpoint({
    summary: 'Cancel a stocktake without changing stock',
    access: 'stocktakes:post',
    response: stocktakeSchema,
    tags: ['Stocktakes'],
  })
  cancelStocktake(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.stocktakes.cancelStocktake(actor, id);
  }
}
