import {Controller, Delete, Get, Param, Put, Res, StreamableFile, UploadedFile, UseInterceptors} from '@nestjs/common';
import {FileInterceptor, type NodeResponse} from '@nestjs/platform-node';
import {ApiBody, ApiConsumes, ApiExcludeEndpoint} from '@nestjs/swagger';
import {z} from 'zod';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Access, Endpoint, IdParam} from '../common/endpoint.decorator.js';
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
  @Endpoint({
    summary: `Set a title's cover from a JPEG, PNG or WebP file of at most ${MAX_COVER_MEGABYTES} MB`,
    access: 'titles:write',
    response: titleSchema,
    tags: ['Titles'],
  })
  @ApiConsumes('multipart/form-data')
  @ApiBody({schema: {type: 'object', properties: {file: {type: 'string', format: 'binary'}}, required: ['file']}})
  @UseInterceptors(FileInterceptor('file', {limits: {fileSize: MAX_COVER_MEGABYTES * 1_000_000}}))
  uploadCover(@CurrentActor() actor: Actor, @IdParam() id: string, @UploadedFile() file?: {buffer: Buffer}) {
    return this.covers.uploadCover(actor, id, file?.buffer);
  }

  @Delete('titles/:id/cover')
  @Endpoint({summary: "Remove a title's cover", access: 'titles:write', response: titleSchema, tags: ['Titles']})
  deleteCover(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.covers.deleteCover(actor, id);
  }
}
