import { loadEnvironmentFile, readDatabaseUrl } from '../src/config.js';
import { runCommand } from '../src/runCommand.js';
import { migrateDatabase } from './migrateDatabase.js';

await runCommand(async () => {
  loadEnvironmentFile();
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
