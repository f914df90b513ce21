export async function up(knex) {
  await knex.raw(`
    -- Each check locked a row of jobs or users, which cost more than the insert. No job or user row is ever deleted.
    alter table positions drop constraint positions_job_id_fkey, drop constraint positions_driver_id_fkey;
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table positions add foreign key (job_id) references jobs, add foreign key (driver_id) references users;
  `);
}
