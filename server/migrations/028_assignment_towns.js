export async function up(knex) {
  await knex.raw(`
    -- The towns of the job's sites at ended_at.
    alter table job_assignments add end_loading_town text, add end_offloading_town text;
    update job_assignments
    set end_loading_town = jobs.loading ->> 'town', end_offloading_town = jobs.offloading ->> 'town'
    from jobs
    where jobs.id = job_id and ended_at is not null;
  `);
}

export async function down(knex) {
  await knex.raw('alter table job_assignments drop end_loading_town, drop end_offloading_town');
}
