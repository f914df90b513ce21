import { setup as setUpTemplateDatabase } from '../../server/test/support/globalSetup.js';

/** Migrates the database that each worker's server copies. The returned function drops it. */
export default function setUpDatabase() {
  return setUpTemplateDatabase({
    provide(key, templateUrl) {
      process.env.TEMPLATE_DATABASE_URL = templateUrl;
    },
  });
}
