import {applyDecorators, HttpCode, Param, SerializeOptions} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiBearerAuth, ApiOperation, ApiResponse} from '@nestjs/swagger';
import type {z} from 'zod';
import type {ResourceTag} from '../domain/live-updates.js';
import type {Permission} from '../domain/permissions.js';
import {idSchema} from './schemas.js';

/** `public` needs no session; `session` also admits a verified user who has no shop yet. */
export type AccessRule = Permission | 'session' | 'public';

export const Access = Reflector.createDecorator<AccessRule>();
export const ResourceTags = Reflector.createDecorator<ResourceTag[]>();

interface EndpointOptions {
  summary: string;
  access: AccessRule;
  /** Strips and validates the handler's result, and documents it. */
  response: z.ZodType;
  /** What a GET reads, or what another method changes. */
  tags?: ResourceTag[];
  status?: number;
}

/** Declares a JSON route. The handler's name is its `operationId` and the name of the app's generated endpoint. */
export function Endpoint({summary, access, response, tags = [], status = 200}: EndpointOptions): MethodDecorator {
  return applyDecorators(
    Access(access),
    ResourceTags(tags),
    HttpCode(status),
    SerializeOptions({schema: response}),
    ApiOperation({summary, tags}),
    ApiResponse({status, description: summary, standardSchema: response}),
    ...(access === 'public' ? [] : [ApiBearerAuth()]),
  );
}

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, {schema: idSchema});
}
