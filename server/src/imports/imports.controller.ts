import {Body, Controller, Delete, Get, Post, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {AcceptsFile, RequiredFile, type TemporaryFile} from '../common/file-upload.js';
import {emptySchema} from '../common/schemas.js';
import {IMPORT_LIMITS} from '../domain/imports.js';
import {CsvEndpoint} from '../exports/csv-stream.js';
import {ImportPreviewService} from './import-preview.service.js';
import {
  createImportSchema,
  importJobPageSchema,
  importJobSchema,
  importRowPageSchema,
  listImportRowsSchema,
  previewImportSchema,
  type CreateImportQuery,
  type ListImportRowsQuery,
  type PreviewImportBody,
} from './imports.schemas.js';
import {ImportsService} from './imports.service.js';

@Controller('imports')
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly preview: ImportPreviewService,
  ) {}

  @Get()
  @Endpoint({
    summary: 'List the current import of each kind',
    access: 'data:import',
    response: importJobPageSchema,
    tags: ['Imports'],
  })
  listImports(@CurrentActor() actor: Actor) {
    return this.imports.listImports(actor);
  }

  @Post()
  @AcceptsFile(IMPORT_LIMITS.fileMegabytes)
  @Endpoint({
    summary: 'Upload a CSV, TSV or XLSX file and match its columns',
    access: 'data:import',
    response: importJobSchema,
    tags: ['Imports'],
    status: 201,
  })
  createImport(
    @CurrentActor() actor: Actor,
    @Query({schema: createImportSchema}) query: CreateImportQuery,
    @RequiredFile() file: TemporaryFile,
  ) {
    return this.imports.createImport(actor, query.kind, file);
  }

  @Post(':id/preview')
  @Endpoint({
    summary: 'Validate every row with a mapping',
    access: 'data:import',
    response: importJobSchema,
    tags: ['Imports'],
  })
  previewImport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({schema: previewImportSchema}) body: PreviewImportBody,
  ) {
    return this.preview.previewImport(actor, id, body);
  }

  @Get(':id/rows')
  @Endpoint({
    summary: 'List the rows that have an outcome or a notice',
    access: 'data:import',
    response: importRowPageSchema,
    tags: ['Imports'],
  })
  listImportRows(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({schema: listImportRowsSchema}) query: ListImportRowsQuery,
  ) {
    return this.imports.listRows(actor, id, query);
  }

  @Get(':id/refused-rows')
  @CsvEndpoint({summary: 'Export the refused rows with their reasons', access: 'data:import'})
  exportRefusedRows(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.imports.exportRefusedRows(actor, id);
  }

  @Post(':id/start')
  @Endpoint({
    summary: 'Write the previewed rows in the background',
    access: 'data:import',
    response: importJobSchema,
    tags: ['Imports'],
  })
  startImport(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.imports.startImport(actor, id);
  }

  @Delete(':id')
  @Endpoint({summary: 'Discard or stop an import', access: 'data:import', response: emptySchema, tags: ['Imports']})
  async deleteImport(@CurrentActor() actor: Actor, @IdParam() id: string) {
    await this.imports.deleteImport(actor, id);
    return {};
  }
}
