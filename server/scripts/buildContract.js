import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';

const CONTRACT_DIRECTORY = path.join(import.meta.dirname, '../contract');
const ROOT_FILE_NAME = 'common.yaml';
const HEADER = '# Generated from contract/ by "npm run generate:contract".\n';

function readPart(fileName) {
  return YAML.parseDocument(readFileSync(path.join(CONTRACT_DIRECTORY, fileName), 'utf8'));
}

/** Returns the text of openapi.yaml: the root file, with the paths and schemas of every other file appended. */
export function buildContract() {
  const contract = readPart(ROOT_FILE_NAME);
  const fileNames = readdirSync(CONTRACT_DIRECTORY).filter((fileName) => fileName !== ROOT_FILE_NAME);
  for (const part of fileNames.sort().map(readPart)) {
    for (const keys of [['paths'], ['components', 'schemas']]) {
      for (const entry of part.getIn(keys).items) contract.addIn(keys, entry);
    }
  }
  return HEADER + contract.toString({ lineWidth: 120 });
}
