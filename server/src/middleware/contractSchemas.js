import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

export const CONTRACT_PATH = path.join(import.meta.dirname, '../../openapi.yaml');

const { components } = YAML.parse(readFileSync(CONTRACT_PATH, 'utf8'));
// Strict mode rejects OpenAPI's own keywords, such as `components`.
const ajv = addFormats(new Ajv({ strict: false })).addSchema({ components }, 'contract');

/** Ajv's validation function for a schema of openapi.yaml. */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`contract#/components/schemas/${schemaName}`);
}
