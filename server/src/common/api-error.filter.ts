import {Catch, HttpException, HttpStatus, Logger, type ArgumentsHost, type ExceptionFilter} from '@nestjs/common';
import type {NodeResponse} from '@nestjs/platform-node';
import {isDataException} from '../database/database-errors.js';
import {ApiError, BadRequestError} from './errors.js';

/** The body parser reports malformed and oversized bodies as plain errors with a 4xx `status`. */
function getHttpStatus(error: Error): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return 'status' in error && typeof error.status === 'number' ? error.status : undefined;
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDataException(error)) return new BadRequestError('VALUE_OUT_OF_RANGE', error.message);
  if (error instanceof Error) {
    const status = getHttpStatus(error);
    if (status && status < 500) return new ApiError(status, HttpStatus[status] ?? 'BAD_REQUEST', error.message);
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Unexpected server error');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const {statusCode, code, message, details} = convertToApiError(error);
    if (statusCode >= 500) this.logger.error(error);
    host.switchToHttp().getResponse<NodeResponse>().status(statusCode).json({statusCode, code, message, details});
  }
}
