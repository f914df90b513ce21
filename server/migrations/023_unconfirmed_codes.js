export async function up(knex) {
  await knex.raw(`
    -- A code whose SMS the gateway did not confirm. It may never arrive, so it does not replace the previous code.
    create table unconfirmed_codes (like sign_in_codes including all);
  `);
}

export async function down(knex) {
  await knex.raw('drop table unconfirmed_codes');
}
