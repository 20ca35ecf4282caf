import {IMPORT_LIMITS, type ImportKind} from '#domain/imports';
import type {PickedFile} from '../../platform/Files';
import type {ApiError} from './apiError';
import {baseApi} from './baseApi';
import {createFileBody, exceedsFileSize} from './fileUpload';
import type {ImportJob, OnixSummary, PreviewImportApiArg} from './generated/endpoints';
import {createImportResponse, importOnixResponse, previewImportResponse} from './generated/zod.gen';

const FILE_TIMEOUT_MS = 600_000;

export interface CsvRequest {
  path: string;
  params?: Record<string, string | undefined>;
}

/** Throws what the server would, without sending the file first. */
export function assertFileSize(file: PickedFile, maxMegabytes: number = IMPORT_LIMITS.fileMegabytes): void {
  if (!exceedsFileSize(file, maxMegabytes)) return;
  const message = `size ${file.size} exceeds maxMegabytes ${maxMegabytes}`;
  throw {statusCode: 413, code: 'IMPORT_FILE_TOO_LARGE', message, details: {maxMegabytes}} satisfies ApiError;
}

/** The routes that move or read a whole file. They need a longer timeout than the generated endpoints have. */
export const importApi = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadImportFile: build.mutation<ImportJob, {kind: ImportKind; file: PickedFile}>({
      query: ({kind, file}) => ({
        url: '/imports',
        method: 'POST',
        params: {kind},
        body: createFileBody(file),
        timeout: FILE_TIMEOUT_MS,
      }),
      responseSchema: createImportResponse,
    }),
    previewImportFile: build.mutation<ImportJob, PreviewImportApiArg>({
      query: ({id, previewImportBody}) => ({
        url: `/imports/${id}/preview`,
        method: 'POST',
        body: previewImportBody,
        timeout: FILE_TIMEOUT_MS,
      }),
      responseSchema: previewImportResponse,
      invalidatesTags: ['Imports'],
    }),
    uploadOnixFile: build.mutation<OnixSummary, {file: PickedFile; defaultCurrency?: string}>({
      query: ({file, defaultCurrency}) => ({
        url: '/reference-titles/onix',
        method: 'POST',
        params: {defaultCurrency},
        body: createFileBody(file),
        timeout: FILE_TIMEOUT_MS,
      }),
      responseSchema: importOnixResponse,
      invalidatesTags: ['Imports'],
    }),
    downloadCsv: build.mutation<string, CsvRequest>({
      query: ({path, params}) => ({url: path, params, responseHandler: 'content-type', timeout: FILE_TIMEOUT_MS}),
    }),
  }),
});
