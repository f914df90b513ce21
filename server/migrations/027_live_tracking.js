export async function up(knex) {
  await knex.raw(`
    -- Set when the job ends, so that a query for a whole fleet scans only the rows of jobs in progress.
    alter table job_tracking add is_ended boolean not null default true;
    alter table job_tracking alter is_ended set default false;
    update job_tracking set is_ended = false where job_id in (select id from jobs where segment <> 'completed');
    create index job_tracking_live on job_tracking (job_id) where not is_ended;
    analyze job_tracking;
  `);
}

export async function down(knex) {
  await knex.raw('alter table job_tracking drop is_ended');
}
