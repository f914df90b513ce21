export async function up(knex) {
  await knex.raw(`
    -- For an arrival, the time of the first position away from the site. It is set before positions are deleted.
    alter table status_events add site_exit_at timestamptz(3);
  `);
}

export async function down(knex) {
  await knex.raw('alter table status_events drop site_exit_at');
}
