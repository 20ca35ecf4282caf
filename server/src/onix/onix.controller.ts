import {Controller, Get, Param, Post, Query} from '@nestjs/common';
import {createReadStream} from 'node:fs';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {AcceptsFile, RequiredFile, type TemporaryFile} from '../common/file-upload.js';
import {IMPORT_LIMITS} from '../domain/imports.js';
import {
  importOnixSchema,
  isbnParamSchema,
  onixSummarySchema,
  referenceCountSchema,
  referenceLookupSchema,
  type ImportOnixQuery,
} from './onix.schemas.js';
import {OnixService} from './onix.service.js';

@Controller('reference-titles')
export class OnixController {
  constructor(private readonly onix: OnixService) {}

  @Post('onix')
  @AcceptsFile(IMPORT_LIMITS.onixMegabytes)
  @Endpoint({
    summary: 'Read an ONIX 2.1 or 3 feed into reference titles',
    access: 'data:import',
    response: onixSummarySchema,
    tags: ['Imports'],
  })
  importOnix(
    @CurrentActor() actor: Actor,
    @Query({schema: importOnixSchema}) query: ImportOnixQuery,
    @RequiredFile() file: TemporaryFile,
  ) {
    return this.onix.importFeed(actor.shop, createReadStream(file.path), query);
  }

  @Get('count')
  @Endpoint({
    summary: 'Count the reference titles',
    access: 'data:import',
    response: referenceCountSchema,
    tags: ['Imports'],
  })
  countReferenceTitles(@CurrentActor() actor: Actor) {
    return this.onix.countReferenceTitles(actor.shop);
  }

  @Get(':isbn')
  @Endpoint({
    summary: 'Look up an ISBN in the reference titles',
    access: 'titles:write',
    response: referenceLookupSchema,
    tags: ['Imports'],
  })
  findReferenceTitle(@CurrentActor() actor: Actor, @Param('isbn', {schema: isbnParamSchema}) isbn: string) {
    return this.onix.findReferenceTitle(actor.shop, isbn);
  }
}
