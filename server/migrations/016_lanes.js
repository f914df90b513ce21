// Lanes start from the trips that are already stored. A new database has neither trips nor the task schema.
const ENQUEUE_STORED_TRIPS_SQL = `
  select graphile_worker.add_job('recordLaneTrip', json_build_object('jobId', id), max_attempts => 5, priority => 100)
  from (
    select id, row_number() over (
      partition by org_id, loading -> 'lat', loading -> 'lng', offloading -> 'lat', offloading -> 'lng'
      order by status_changed_at desc
    ) as recency_rank
    from jobs
    where status in ('at_offloading', 'delivered') and status_changed_at > now() - interval '90 days'
  ) as trips
  where recency_rank <= 10`;

export async function up(knex) {
  await knex.raw(`
    -- The sites are those of the lane's first trip. The other columns derive from lane_trips.
    create table lanes (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      loading_lat latitude not null,
      loading_lng longitude not null,
      offloading_lat latitude not null,
      offloading_lng longitude not null,
      trip_count integer not null default 0,
      polyline text,
      duration_seconds integer,
      -- Changes with every rebuild, so that a process can cache the model.
      model_id uuid unique,
      model json,
      check (num_nulls(polyline, duration_seconds, model_id, model) = case trip_count when 0 then 4 else 0 end)
    );
    create index lanes_by_loading_site on lanes (org_id, loading_lat);

    create table lane_trips (
      job_id uuid primary key references jobs,
      lane_id uuid not null references lanes,
      driver_id uuid not null references users,
      arrived_at timestamptz(3) not null,
      summary json not null
    );
    create index lane_trips_by_lane on lane_trips (lane_id, arrived_at);
    create index lane_trips_by_driver on lane_trips (driver_id);

    -- A null track is rebuilt from the positions.
    alter table job_tracking
      add track json,
      add lane_id uuid references lanes,
      add is_approximate boolean not null default false,
      add eta_source text check (eta_source in ('lane', 'provider', 'formula')),
      add eta_earliest_at timestamptz(3),
      add eta_latest_at timestamptz(3),
      -- The ETA without the current stop. It decides lateness while is_moving is false.
      add eta_before_stop_at timestamptz(3);
    update job_tracking set eta_source = 'formula' where eta_at is not null;

    -- What remains of a driver's positions on a job after POSITION_RETENTION_DAYS.
    create table retained_trails (
      id bigint primary key generated always as identity,
      job_id uuid not null references jobs,
      driver_id uuid not null references users,
      summary json not null
    );
    create index retained_trails_by_job on retained_trails (job_id);
    create index retained_trails_by_driver on retained_trails (driver_id);

    -- True for a position from another phone of the driver than the one in the vehicle.
    alter table positions add is_ignored boolean not null default false;
  `);
  if (await knex.schema.withSchema('graphile_worker').hasTable('migrations')) {
    await knex.raw(ENQUEUE_STORED_TRIPS_SQL);
  }
}

export async function down(knex) {
  await knex.raw(`
    alter table positions drop is_ignored;
    alter table job_tracking drop track, drop lane_id, drop is_approximate, drop eta_source, drop eta_earliest_at,
      drop eta_latest_at, drop eta_before_stop_at;
    drop table retained_trails, lane_trips, lanes;
  `);
}
