import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

const HOSTILE_STRINGS = [
  ...[
    '',
    ' ',
    '%',
    '_',
    "'",
    '"',
    '\\',
    '\0',
    'a\0b',
    '🥾',
    '../../etc/passwd',
    '__proto__',
    "'; DROP TABLE ratings; --",
    'x'.repeat(5000),
  ],
  ...[
    '-1',
    '1e999',
    '1e-400',
    'NaN',
    '99999999999999999999',
    '0,0,0,0',
    '-180,-90,180,90',
    '1,2,3',
  ],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59+23:59', '2027-02-30T00:00:00Z'],
];
const HOSTILE_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
];
const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '{"__proto__":{}}',
  '['.repeat(20_000),
  `"${'x'.repeat(20_000_000)}"`,
];

const hostileValue = fc.constantFrom(
  ...HOSTILE_STRINGS,
  '\ud800',
  ...HOSTILE_NUMBERS,
  null,
  true,
  [],
  {},
);

/** Mostly valid, so that a hostile value in one field is not hidden by a refusal of another. */
function mixHostile(valid, hostile) {
  return fc.oneof({ arbitrary: valid, weight: 6 }, { arbitrary: hostile, weight: 1 });
}

function buildValue(schema, name, examples) {
  return mixHostile(buildValidValue(schema, name, examples), hostileValue);
}

function buildValidValue(schema, name, examples) {
  if (schema.anyOf)
    return fc.oneof(...schema.anyOf.map((option) => buildValidValue(option, name, examples)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return fc.constant(new Date().toISOString());
  if (name in examples) return fc.constant(examples[name]);
  if (schema.prefixItems)
    return fc.tuple(...schema.prefixItems.map((item) => buildValue(item, '', examples)));
  switch (schema.type) {
    case 'object':
      return fc.record(
        mapValues(schema.properties ?? {}, (property, key) => buildValue(property, key, examples)),
        { requiredKeys: schema.required ?? [] },
      );
    case 'array':
      return fc.array(buildValidValue(schema.items, '', examples), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1, 1, 30);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.string({ unit: 'binary' });
  }
}

function buildParameters(operation, location, examples) {
  const entries = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema, required }) => {
      const valid =
        name in examples ? fc.constant(examples[name]) : buildValidValue(schema, name, examples);
      const text = mixHostile(valid.map(String), fc.constantFrom(...HOSTILE_STRINGS, '90', '-180'));
      return [name, required ? text : fc.oneof(text, fc.constant(undefined))];
    });
  return fc.record(Object.fromEntries(entries));
}

/** Requests for one OpenAPI operation. `examples` holds values that exist, by parameter name. */
export function buildRequestArbitrary({ method, path, operation }, examples) {
  const bodySchema = operation.requestBody?.content['application/json'].schema;
  const payload = bodySchema
    ? mixHostile(
        buildValidValue(bodySchema, '', examples).map(JSON.stringify),
        fc.constantFrom(...MALFORMED_BODIES),
      )
    : fc.constant(method === 'get' ? undefined : '{}');
  return fc.record({
    method: fc.constant(method),
    url: buildParameters(operation, 'path', examples).map((values) =>
      path.replace(/\{(.+?)\}/g, (_match, name) => encodeURIComponent(values[name])),
    ),
    query: buildParameters(operation, 'query', examples).map((values) =>
      JSON.parse(JSON.stringify(values)),
    ),
    payload,
  });
}
