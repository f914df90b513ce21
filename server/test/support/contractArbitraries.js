import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import YAML from 'yaml';
import { CONTRACT_PATH } from '../../src/middleware/contractSchemas.js';

export const CONTRACT = YAML.parse(readFileSync(CONTRACT_PATH, 'utf8'));

const UNUSUAL_TEXTS = [
  ' ',
  '%',
  '\\',
  '?',
  "'; --",
  '{{name}}',
  '$t(x)',
  '__proto__',
  '\u200e',
  'पुणे',
  '🚚',
  '91,181',
];
const MALFORMED_VALUES = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }],
  ...[-1, 0.5, 2 ** 31, 2 ** 63, 1e308, -1e308, 5e-324],
  ...['', '\0', 'a\0b', '\ud800', 'NaN', '1e999', '0000-00-00', '2027-02-30T00:00:00Z', 'a'.repeat(5000)],
];
const SORT_VALUES = ['', '0', '-1', '999999999', '99999999999999', '-99999999999999', '1e999', 'text', '\0'];

const instants = fc
  .date({ min: new Date('1000-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const cursors = fc
  .tuple(fc.uuid(), fc.constantFrom(...SORT_VALUES))
  .map((parts) => Buffer.from(parts.join(' ')).toString('base64url'));

export function resolveReference(node) {
  if (!node.$ref) return node;
  const [section, name] = node.$ref.split('/').slice(-2);
  return CONTRACT.components[section][name];
}

function buildStringArbitrary({ format, pattern, maxLength }) {
  if (format === 'date-time') return fc.oneof(instants, fc.constant('2027-01-07T10:00:00.123456789+23:59'));
  if (format === 'date') return instants.map((instant) => instant.slice(0, 10));
  if (pattern?.startsWith('^')) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(fc.string({ unit: 'binary', maxLength }), fc.constantFrom(...UNUSUAL_TEXTS));
}

/** Prefers a known value, without which few requests would reach a service. */
function buildFieldArbitrary(name, schema, knownValues) {
  if (name === 'cursor') return cursors;
  const arbitrary = buildValidArbitrary(schema, knownValues);
  if (!(name in knownValues)) return arbitrary;
  return fc.oneof({ weight: 9, arbitrary: fc.constant(knownValues[name]) }, { weight: 1, arbitrary });
}

function buildValidArbitrary(schemaOrReference, knownValues) {
  const schema = resolveReference(schemaOrReference);
  const range = { min: schema.minimum, max: schema.maximum };
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.allOf?.length === 1) return buildValidArbitrary(schema.allOf[0], knownValues);
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map((option) => buildValidArbitrary(option, knownValues)));
  }
  if (schema.type === 'string') return buildStringArbitrary(schema);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer') return fc.integer(range);
  if (schema.type === 'number') return fc.double({ ...range, noNaN: true, noDefaultInfinity: true });
  if (schema.type === 'array') {
    return fc.array(buildValidArbitrary(schema.items, knownValues), { minLength: 1, maxLength: 3 });
  }

  const fields = Object.entries(schema.properties).map(([name, fieldSchema]) => [
    name,
    buildFieldArbitrary(name, fieldSchema, knownValues),
  ]);
  return fc.record(Object.fromEntries(fields), {
    requiredKeys: schema.required ?? [],
    noNullPrototype: true,
  });
}

function listFields(parent) {
  if (parent === null || typeof parent !== 'object') return [];
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...listFields(parent[key])]);
}

function replaceField([validValue, fieldIndex, malformedValue]) {
  const root = { value: structuredClone(validValue) };
  const fields = listFields(root);
  const { parent, key } = fields[fieldIndex % fields.length];
  parent[key] = malformedValue;
  return root.value;
}

/**
 * Generates extreme values that fit `schema`, and values with one malformed field at any depth.
 * @param {object} knownValues Values that the server accepts, by field name, such as the ID of an existing job.
 */
export function buildInputArbitrary(schema, knownValues) {
  const validValues = buildValidArbitrary(schema, knownValues);
  const replacements = fc.tuple(validValues, fc.noBias(fc.nat()), fc.constantFrom(...MALFORMED_VALUES));
  return fc.oneof(validValues, replacements.map(replaceField));
}
