import {
  applyDecorators,
  UploadedFile,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import {FileInterceptor} from '@nestjs/platform-node';
import {ApiBody, ApiConsumes} from '@nestjs/swagger';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {finalize} from 'rxjs';
import {BYTES_PER_MEGABYTE} from '../domain/limits.js';
import {BadRequestError} from './errors.js';

/** An upload in the temporary directory. It is deleted when its request ends. */
export interface TemporaryFile {
  originalname: string;
  path: string;
}

class DeleteUploadInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler) {
    const {file} = context.switchToHttp().getRequest<{file?: TemporaryFile}>();
    return next.handle().pipe(finalize(() => file && void rm(file.path, {force: true})));
  }
}

/** Accepts the multipart field `file`, and answers 413 as soon as it exceeds `maxMegabytes`. */
export function AcceptsFile(maxMegabytes: number): MethodDecorator {
  const limits = {fileSize: maxMegabytes * BYTES_PER_MEGABYTE, files: 1};
  return applyDecorators(
    UseInterceptors(
      FileInterceptor('file', {dest: tmpdir(), limits, defParamCharset: 'utf8'}),
      DeleteUploadInterceptor,
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({schema: {type: 'object', required: ['file'], properties: {file: {type: 'string', format: 'binary'}}}}),
  );
}

export function RequiredFile(): ParameterDecorator {
  return UploadedFile({
    transform(file?: TemporaryFile) {
      if (!file) throw new BadRequestError('VALIDATION_FAILED', 'file: multipart field is missing', {field: 'file'});
      return file;
    },
  });
}
