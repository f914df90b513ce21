export async function up(knex) {
  await knex.raw(`
    create table positions (
      job_id uuid not null references jobs,
      driver_id uuid not null references users,
      at timestamptz(3) not null,
      lat latitude not null,
      lng longitude not null,
      speed_kmh double precision check (speed_kmh >= 0),
      heading double precision check (heading between 0 and 360),
      accuracy_m double precision check (accuracy_m >= 0),
      primary key (job_id, at, driver_id)
    );
    create index positions_by_driver on positions (driver_id);

    -- Every position request updates a row. No updated column is indexed, and fillfactor leaves room in
    -- each page, so that these are heap-only updates.
    create table job_tracking (
      job_id uuid primary key references jobs,
      version integer not null default 1,
      started_at timestamptz(3) not null,
      position_at timestamptz(3),
      lat latitude,
      lng longitude,
      speed_kmh double precision,
      heading double precision,
      remaining_km double precision check (remaining_km >= 0),
      eta_at timestamptz(3),
      is_moving boolean not null default false,
      check (num_nulls(position_at, lat, lng) in (0, 3)),
      check ((eta_at is null) = (remaining_km is null))
    ) with (fillfactor = 50);

    -- The route provider's last result. The leg columns describe the part from the vehicle to leg_site.
    create table job_routes (
      job_id uuid primary key references jobs,
      requested_at timestamptz(3) not null,
      fetched_at timestamptz(3),
      polyline text,
      leg_site text check (leg_site in ('loading', 'offloading')),
      leg_distance_km double precision check (leg_distance_km >= 0),
      leg_duration_seconds double precision check (leg_duration_seconds >= 0),
      check ((fetched_at is null) = (polyline is null)),
      check (num_nulls(leg_site, leg_distance_km, leg_duration_seconds) in (0, 3))
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table job_routes, job_tracking, positions');
}
