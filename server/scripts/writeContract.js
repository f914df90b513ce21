import { writeFileSync } from 'node:fs';
import { buildContract } from './buildContract.js';

writeFileSync(new URL('../openapi.yaml', import.meta.url), buildContract());
