import { loadEnvironmentFile } from './src/config.js';
import { getKnexConfig } from './src/database/connection.js';

loadEnvironmentFile();

// For the knex CLI, such as `npx knex migrate:make add_vehicles`.
export default getKnexConfig(process.env.DATABASE_URL);
