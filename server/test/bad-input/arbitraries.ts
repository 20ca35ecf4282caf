import fc from 'fast-check';
import openApi from '../../openapi.json' with {type: 'json'};

export const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 20);
export const RUN_OPTIONS = {seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: RUN_COUNT, endOnFailure: true};

export const HOSTILE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '𝔘😀'.repeat(20),
  'ﷺ'.repeat(50),
  "'; DROP TABLE title; --",
  '%_\\',
  '<script>alert(1)</script>',
  '=1+1',
  'a\r\nBcc: x@example.com',
  '-1',
  '1e400',
  '99999999999999999999',
  '0000-01-01',
  '9999-12-31',
  '2026-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  'R-99999999999',
  'constructor',
  'x'.repeat(5000),
  Buffer.from('["x","y"]').toString('base64url'),
];

const hostileValue = fc.constantFrom(
  ...HOSTILE_TEXTS,
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  -1e308,
  [],
  [null],
  {},
  {toString: 1},
);

/** Replaces one value of `arbitrary` in twelve with a hostile one. */
export function mixWithHostile(arbitrary) {
  return fc.oneof({weight: 11, arbitrary}, {weight: 1, arbitrary: hostileValue});
}

function createStringArbitrary(schema, name, idsByName) {
  if (schema.format === 'uuid')
    return name === 'clientId' ? fc.uuid() : fc.oneof({weight: 8, arbitrary: idsByName(name)}, fc.uuid());
  if (schema.format === 'date') return fc.constantFrom('2020-01-01', '2026-12-31', '2099-01-01');
  if (schema.format === 'date-time') return fc.constantFrom('2020-01-01T00:00:00Z', '2099-01-01T00:00:00+13:00');
  if (schema.format === 'email') return fc.emailAddress();
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.oneof(
    fc.string({minLength: schema.minLength, maxLength: 20}),
    fc.constant('字'.repeat(schema.maxLength ?? 1)),
  );
}

function createNumberArbitrary({minimum = 0, maximum = 1000}) {
  return fc.oneof(
    fc.constantFrom(minimum, maximum),
    fc.integer({min: Math.max(minimum, Math.min(1, maximum)), max: Math.max(minimum, Math.min(3, maximum))}),
  );
}

function createValidArbitrary(schema, name, idsByName) {
  const createChild = (childSchema, childName = name) => createArbitrary(childSchema, childName, idsByName);
  const alternatives = schema.allOf ?? schema.anyOf ?? schema.oneOf;
  if (schema.$ref) return createChild(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  if (alternatives) return fc.oneof(...alternatives.map(alternative => createChild(alternative)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'string') return createStringArbitrary(schema, name, idsByName);
  if (schema.type === 'integer' || schema.type === 'number') return createNumberArbitrary(schema);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'array') {
    return fc.array(createChild(schema.items), {
      minLength: schema.minItems ?? 0,
      maxLength: Math.max(schema.minItems ?? 0, 3),
    });
  }
  const properties = Object.entries(schema.properties ?? {}).map(([key, property]) => [
    key,
    createChild(property, key),
  ]);
  return fc.record(Object.fromEntries(properties), {requiredKeys: schema.required ?? [], noNullPrototype: true});
}

/**
 * Returns values that mostly satisfy the JSON `schema`, at its extremes and with real ids, so that requests reach the
 * services. A value at any depth can be hostile. `idsByName` returns an arbitrary of the ids for a field.
 */
export function createArbitrary(schema, name, idsByName) {
  return mixWithHostile(createValidArbitrary(schema, name, idsByName));
}

export function encodeValue(value) {
  return encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed());
}

/** Returns `fields` as a query string or a form body. An array repeats its field. */
export function encodeFields(fields) {
  return Object.entries(fields)
    .flatMap(([name, values]) => [values].flat().map(value => `${name}=${encodeValue(value)}`))
    .join('&');
}

/** Returns a URL with each `{name}` of `path` filled in from `parameters`, which also form its query. */
export function buildUrl(path, parameters) {
  const values = typeof parameters === 'object' ? {...parameters} : {};
  return `${path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(values[name]))}?${encodeFields(values)}`;
}
