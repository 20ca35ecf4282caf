import {Controller, Delete, Get, Param, Put, Res, StreamableFile} from '@nestjs/common';
import type {NodeResponse} from '@nestjs/platform-node';
import {ApiExcludeEndpoint} from '@nestjs/swagger';
import {z} from 'zod';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Access, Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {AcceptsFile, RequiredFile, type TemporaryFile} from '../common/file-upload.js';
import {COVER_SIZES, MAX_COVER_MEGABYTES, type CoverSize} from '../domain/covers.js';
import {titleSchema} from '../titles/titles.schemas.js';
import {CoversService} from './covers.service.js';

@Controller()
export class CoversController {
  constructor(private readonly covers: CoversService) {}

  /** The random id is the credential. Only staff and a published site's pages reveal it. */
  @Get('covers/:id/:size')
  @Access('public')
  @ApiExcludeEndpoint()
  async getCoverImage(
    @IdParam() id: string,
    @Param('size', {schema: z.enum(COVER_SIZES)}) size: CoverSize,
    @Res({passthrough: true}) response: NodeResponse,
  ) {
    const bytes = await this.covers.getCoverImage(id, size);
    response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    return new StreamableFile(bytes, {type: 'image/jpeg', length: bytes.length});
  }

  @Put('titles/:id/cover')
  @AcceptsFile(MAX_COVER_MEGABYTES)
  @Endpoint({
    summary: `Set a title's cover from a JPEG, PNG or WebP file of at most ${MAX_COVER_MEGABYTES} MB`,
    access: 'titles:write',
    response: titleSchema,
    tags: ['Titles'],
  })
  uploadCover(@CurrentActor() actor: Actor, @IdParam() id: string, @RequiredFile() file: TemporaryFile) {
    return this.covers.uploadCover(actor, id, file);
  }

  @Delete('titles/:id/cover')
  @Endpoint({summary: "Remove a title's cover", access: 'titles:write', response: titleSchema, tags: ['Titles']})
  deleteCover(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.covers.deleteCover(actor, id);
  }
}
