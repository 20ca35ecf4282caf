import {createClient} from '@hey-api/openapi-ts';
import {generateEndpoints} from '@rtk-query/codegen-openapi';

const SCHEMA_FILE = './server/openapi.json';
const OUTPUT_DIRECTORY = './src/services/api/generated';

await createClient({
  input: SCHEMA_FILE,
  output: {path: OUTPUT_DIRECTORY, entryFile: false},
  logs: {level: 'silent', file: false},
  plugins: [{name: 'zod', requests: false, responses: {name: '{{name}}Response', case: 'camelCase'}}],
});
await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: `${OUTPUT_DIRECTORY}/endpoints.ts`,
  exportName: 'generatedApi',
  hooks: {queries: true, lazyQueries: true, mutations: true},
  tag: true,
  useUnknown: true,
});
