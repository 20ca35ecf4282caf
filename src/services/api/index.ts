import type {z} from 'zod';
import {generatedApi} from './generated/endpoints';
import * as generatedSchemas from './generated/zod.gen';

const schemasByName: Record<string, z.ZodType | undefined> = generatedSchemas;

const responseValidation = Object.fromEntries(
  Object.keys(generatedApi.endpoints).map(name => [name, {responseSchema: schemasByName[`${name}Response`]}]),
);

/** Every endpoint of the server, each validating its response with zod. */
export const api = generatedApi.enhanceEndpoints({endpoints: responseValidation});

export * from './generated/endpoints';
