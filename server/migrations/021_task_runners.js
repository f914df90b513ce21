export async function up(knex) {
  await knex.raw(`
    create table task_runners (
      -- The locked_by of the tasks that this runner is running, in graphile_worker.jobs.
      id text primary key,
      heartbeat_at timestamptz(3) not null
    )
  `);
}

export async function down(knex) {
  await knex.raw('drop table task_runners');
}
