export async function up(knex) {
  await knex.raw(`
    create table usual_stops (
      id uuid primary key,
      org_id uuid not null references organisations,
      name text not null check (name <> ''),
      lat latitude not null,
      lng longitude not null
    );
    create index usual_stops_by_latitude on usual_stops (org_id, lat);

    -- The latest occurrence of each kind. An inactive row prevents a second notification for its occurrence.
    create table job_alerts (
      job_id uuid not null references jobs,
      kind text not null check (kind in ('long_stop', 'off_route', 'long_wait')),
      started_at timestamptz(3) not null,
      due_at timestamptz(3) not null,
      town text,
      is_active boolean not null default true,
      primary key (job_id, kind)
    );

    create index job_assignments_unconfirmed on job_assignments (job_id)
      where ended_at is null and confirmed_at is null;
  `);
}

export async function down(knex) {
  await knex.raw('drop index job_assignments_unconfirmed; drop table job_alerts, usual_stops');
}
