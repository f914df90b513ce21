const RECORD_TABLES = [
  { table: 'proofs', authorColumn: 'uploaded_by', timeColumn: 'received_at', hasAssignment: true },
  { table: 'issues', authorColumn: 'created_by', timeColumn: 'received_at', hasAssignment: true },
  { table: 'messages', authorColumn: 'sender_id', timeColumn: 'received_at', hasAssignment: false },
  { table: 'media', authorColumn: 'uploaded_by', timeColumn: 'created_at', hasAssignment: false },
];

const SCHEMA_SQL = `
  create table job_assignments (
    id uuid not null default gen_random_uuid(),
    job_id uuid not null,
    sequence_number integer not null,
    driver_id uuid not null,
    transporter_id uuid not null,
    -- Null when unknown.
    vehicle_reg text,
    trailer_reg text,
    started_at timestamptz(3) not null,
    ended_at timestamptz(3),
    -- The job's status at ended_at.
    end_status job_status,
    confirmed_at timestamptz(3),
    declined_at timestamptz(3),
    decline_reason text,
    -- The IDs of the driver's responses, which make a replay detectable.
    response_ids uuid[] not null default '{}',
    check ((ended_at is null) = (end_status is null)),
    check ((declined_at is null) = (decline_reason is null)),
    check (confirmed_at is null or declined_at is null)
  );

  create table job_changes (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    job_id uuid not null references jobs,
    -- Null when the values belong to two transporters, so that only admins see the row.
    transporter_id uuid references transporters,
    field text not null,
    old_value jsonb not null,
    new_value jsonb not null,
    by_user_id uuid not null references users,
    at timestamptz(3) not null,
    is_after_departure boolean not null default false
  );
  create index job_changes_by_job on job_changes (job_id, sequence_number);

  -- vehicle_reg is empty after a change of transporter, until the new vehicle is known.
  alter table jobs
    add created_by uuid references users,
    -- open_issue among the issues of the current transporter alone.
    add transporter_open_issue jsonb,
    add has_edit_after_departure boolean not null default false,
    drop constraint jobs_vehicle_reg_check;
  alter table status_events add assignment_id uuid;
  -- The contract lists the target types.
  alter table notifications drop constraint notifications_target_check;
  create index users_admins on users (org_id) where role = 'admin';`;

// A reassignment event names only the new driver. The first one is whichever driver acted or was notified before it.
const REBUILD_ASSIGNMENTS_SQL = `
  with reassignments as (
    select job_id, new_driver_id, received_at, to_status,
      row_number() over (partition by job_id order by sequence_number) as number
    from status_events
    where new_driver_id is not null
  ), driver_activity (job_id, user_id, at) as (
    select job_id, by_user_id, received_at from status_events
    union all select job_id, uploaded_by, created_at from media
    union all select job_id, created_by, received_at from issues
    union all select job_id, sender_id, received_at from messages
    union all select job_id, user_id, created_at from notifications where kind = 'assigned'
  ), first_drivers as (
    select distinct on (job_id) job_id, user_id
    from reassignments
    join driver_activity using (job_id)
    join users on users.id = user_id
    where number = 1 and users.role = 'driver' and driver_activity.at < reassignments.received_at
    order by job_id, driver_activity.at
  ), starts (job_id, sequence_number, driver_id, started_at) as (
    select jobs.id, 1, case when number is null then jobs.driver_id else first_drivers.user_id end, jobs.created_at
    from jobs
    left join reassignments on reassignments.job_id = jobs.id and number = 1
    left join first_drivers on first_drivers.job_id = jobs.id
    union all
    select job_id, number + 1, new_driver_id, received_at from reassignments
  )
  insert into job_assignments (
    job_id, sequence_number, driver_id, transporter_id, vehicle_reg, trailer_reg,
    started_at, confirmed_at, ended_at, end_status
  )
  select starts.job_id, starts.sequence_number, starts.driver_id, drivers.transporter_id,
    case when ends.job_id is null then jobs.vehicle_reg end, case when ends.job_id is null then jobs.trailer_reg end,
    started_at, started_at, ends.received_at, ends.to_status
  from starts
  join jobs on jobs.id = starts.job_id
  join users as drivers on drivers.id = starts.driver_id
  left join reassignments as ends on ends.job_id = starts.job_id and ends.number = starts.sequence_number;

  -- Building and validating these once is much faster than doing so for each row.
  alter table job_assignments
    add primary key (id),
    add unique (job_id, sequence_number),
    add foreign key (job_id) references jobs,
    add foreign key (driver_id) references users,
    add foreign key (transporter_id) references transporters;
  create unique index job_assignments_current on job_assignments (job_id) where ended_at is null;
  create index job_assignments_declined on job_assignments (job_id) where ended_at is null and declined_at is not null;
  create index job_assignments_by_driver on job_assignments (driver_id, started_at);
  analyze job_assignments;`;

// "alter … type … using" fills a column by rewriting its table. Unlike "update", that builds each index once and
// leaves no dead rows. It allows no subquery, hence the functions.
const ASSIGN_EVENTS_SQL = `
  create temporary table reassignment_events on commit drop as
    select job_id, sequence_number from status_events where new_driver_id is not null;
  create index on reassignment_events (job_id);
  analyze reassignment_events;

  create or replace function pg_temp.find_event_assignment_id(event_job_id uuid, event_number bigint)
  returns uuid language sql stable as $$
    select id from job_assignments
    where job_id = event_job_id and sequence_number > (
      select count(*) from reassignment_events where job_id = event_job_id and sequence_number <= event_number
    )
    order by sequence_number limit 1
  $$;
  alter table status_events
    alter assignment_id type uuid using pg_temp.find_event_assignment_id(job_id, sequence_number),
    alter assignment_id set not null;
  alter table status_events add foreign key (assignment_id) references job_assignments;`;

const RECORD_OWNER_FUNCTION_SQL = `
  create or replace function pg_temp.find_record_owner(
    record_job_id uuid, author_id uuid, arrived_at timestamptz, out assignment_id uuid, out transporter_id uuid
  ) language sql stable as $$
    select id, coalesce((select transporter_id from users where id = author_id), transporter_id)
    from job_assignments
    where job_id = record_job_id and (ended_at is null or ended_at > arrived_at)
    order by sequence_number limit 1
  $$`;

/** A record belongs to the assignment during which it arrived, and to its author's transporter if they have one. */
async function assignRecords(knex, { table, authorColumn, timeColumn, hasAssignment }) {
  const ownerSql = `pg_temp.find_record_owner(job_id, ${authorColumn}, ${timeColumn})`;
  const columns = hasAssignment ? ['assignment_id', 'transporter_id'] : ['transporter_id'];
  const additions = columns.map((column) => `add ${column} uuid`);
  const rewrites = columns.map((column) => `alter ${column} type uuid using (${ownerSql}).${column}`);
  await knex.raw(`
    alter table ${table} ${additions.join()};
    alter table ${table} ${rewrites.join()};
    alter table ${table}
      add foreign key (transporter_id) references transporters,
      add check ((job_id is null) = (transporter_id is null));
  `);
  if (!hasAssignment) return;
  await knex.raw(
    `alter table ${table} alter assignment_id set not null, add foreign key (assignment_id) references job_assignments`,
  );
}

const SEPARATE_TRANSPORTERS_SQL = `
  create index issues_by_transporter on issues (transporter_id, status);

  update documents
  set managing_transporter_id = uploaders.transporter_id
  from users as uploaders
  where scope = 'job' and uploaders.id = uploaded_by and uploaders.transporter_id <> managing_transporter_id;

  update jobs
  set transporter_open_issue = (
    select jsonb_build_object('category', category, 'severity', severity)
    from issues
    where job_id = jobs.id and transporter_id = jobs.transporter_id and status <> 'resolved'
    order by urgency_key desc limit 1
  )
  where open_issue_count > 0;`;

export async function up(knex) {
  // A table with a pending deferred check cannot be altered.
  await knex.raw('set constraints all immediate');
  await knex.raw(SCHEMA_SQL);
  await knex.raw(REBUILD_ASSIGNMENTS_SQL);
  await knex.raw(ASSIGN_EVENTS_SQL);
  await knex.raw(RECORD_OWNER_FUNCTION_SQL);
  for (const recordTable of RECORD_TABLES) await assignRecords(knex, recordTable);
  await knex.raw(SEPARATE_TRANSPORTERS_SQL);
}

export async function down(knex) {
  for (const { table } of RECORD_TABLES) {
    await knex.raw(`alter table ${table} drop if exists assignment_id, drop transporter_id`);
  }
  await knex.raw(`
    drop index users_admins;
    alter table status_events drop assignment_id;
    alter table jobs drop created_by, drop transporter_open_issue,
      drop has_edit_after_departure, add check (vehicle_reg <> '') not valid;
    drop table job_changes, job_assignments;
  `);
}
