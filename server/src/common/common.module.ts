import {Module, StandardSchemaSerializerInterceptor, StandardSchemaValidationPipe} from '@nestjs/common';
import {APP_FILTER, APP_INTERCEPTOR, APP_PIPE} from '@nestjs/core';
import {ApiErrorFilter} from './api-error.filter.js';
import {BadRequestError} from './errors.js';

const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues => {
    const path = issues[0]?.path?.map(segment => String(typeof segment === 'object' ? segment.key : segment));
    const field = path?.join('.') ?? '';
    return new BadRequestError('VALIDATION_FAILED', `${field || 'input'}: ${issues[0]?.message}`, {field});
  },
});

@Module({
  providers: [
    {provide: APP_PIPE, useValue: validationPipe},
    {provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor},
    {provide: APP_FILTER, useClass: ApiErrorFilter},
  ],
})
export class CommonModule {}
