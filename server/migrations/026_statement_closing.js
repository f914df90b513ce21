export async function up(knex) {
  await knex.raw(`
    -- The lines are inserted first, because the statement's row holds their totals.
    alter table statement_lines alter constraint statement_lines_statement_id_fkey deferrable initially deferred;

    create index users_active_drivers on users (org_id, transporter_id) where role = 'driver' and active;
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index users_active_drivers;
    alter table statement_lines alter constraint statement_lines_statement_id_fkey not deferrable;
  `);
}
