const SCOPE_COLUMNS = ['org_id', 'transporter_id', 'driver_id'];

export async function up(knex) {
  await knex.raw(`
    create type job_status as enum (
      'assigned', 'accepted', 'en_route_to_load', 'at_loading', 'loaded',
      'en_route_to_offload', 'at_offloading', 'delivered', 'cancelled'
    );
    create domain weight_tonnes as numeric(6, 3) check (value > 0 and value <= 200);
    create domain latitude as double precision check (value between -90 and 90);
    create domain longitude as double precision check (value between -180 and 180);

    -- Window times are ISO 8601 in UTC, so they compare as text.
    create domain site as jsonb check ((
      (value ->> 'name') <> ''
      and (value ->> 'lat')::double precision between -90 and 90
      and (value ->> 'lng')::double precision between -180 and 180
      and (value ->> 'windowStart') collate "C" <= (value ->> 'windowEnd')
    ) is true);

    create table jobs (
      id uuid primary key,
      ref text not null check (ref ~ '^J-[0-9]{6,}$'),
      org_id uuid not null references organisations,
      transporter_id uuid not null,
      driver_id uuid not null,
      cargo text not null check (cargo <> ''),
      planned_weight_t weight_tonnes not null,
      loaded_weight_t weight_tonnes,
      delivered_weight_t weight_tonnes,
      has_weight_warning boolean not null default false,
      has_rejected_proof boolean not null default false,
      vehicle_reg text not null check (vehicle_reg <> ''),
      trailer_reg text,
      loading site not null,
      offloading site not null,
      pickup_at timestamptz(3) not null,
      status job_status not null default 'assigned',
      segment text not null generated always as (
        case
          when status = 'assigned' then 'assigned'
          when status in ('delivered', 'cancelled') then 'completed'
          else 'in_progress'
        end
      ) stored,
      status_changed_at timestamptz(3) not null,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      unique (org_id, ref),
      foreign key (transporter_id, org_id) references transporters (id, org_id),
      foreign key (driver_id, transporter_id) references users (id, transporter_id)
    );

    -- A row with new_driver_id records a reassignment, which keeps the status.
    create table status_events (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      job_id uuid not null references jobs,
      from_status job_status not null,
      to_status job_status not null,
      new_driver_id uuid references users,
      by_user_id uuid not null references users,
      at timestamptz(3) not null,
      received_at timestamptz(3) not null,
      lat latitude,
      lng longitude,
      note text,
      check ((lat is null) = (lng is null)),
      check ((from_status = to_status) = (new_driver_id is not null))
    );
    create index status_events_by_job on status_events (job_id, sequence_number);
    create unique index status_events_step on status_events (job_id, to_status) where new_driver_id is null;
  `);

  for (const column of SCOPE_COLUMNS) {
    await knex.raw(`
      create index jobs_open_by_${column} on jobs (${column}, segment, pickup_at, id) where segment <> 'completed';
      create index jobs_newest_by_${column} on jobs (${column}, status_changed_at, id);
    `);
  }
}

export async function down(knex) {
  await knex.raw(`
    drop table status_events, jobs;
    drop domain site, longitude, latitude, weight_tonnes;
    drop type job_status;
  `);
}
