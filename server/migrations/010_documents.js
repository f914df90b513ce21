export async function up(knex) {
  await knex.raw(`
    create table documents (
      id uuid primary key,
      org_id uuid not null references organisations,
      scope text not null check (scope in ('job', 'company', 'driver')),
      job_id uuid references jobs,
      transporter_id uuid,
      driver_id uuid references users,
      -- The transporter of the job, driver or company, so that one index serves its staff's list.
      managing_transporter_id uuid not null references transporters,
      title text not null check (title <> ''),
      type text not null check (type <> ''),
      -- Deferred, because the file and its row are stored last in the transaction.
      object_key uuid not null unique references media deferrable initially deferred,
      expires_on date,
      -- expires_on without nulls, which a keyset cursor cannot compare.
      expiry_sort_key timestamptz(3) not null generated always as (
        coalesce(expires_on, '3000-01-01')::timestamp at time zone 'UTC'
      ) stored,
      -- The expiry date and the threshold of the last expiry notice.
      notified_expires_on date,
      notified_threshold_days integer,
      uploaded_by uuid not null references users,
      created_at timestamptz(3) not null,
      foreign key (transporter_id, org_id) references transporters (id, org_id),
      check ((scope = 'job') = (job_id is not null)),
      check ((scope = 'company') = (transporter_id is not null)),
      check ((scope = 'driver') = (driver_id is not null))
    );
    create index documents_newest on documents (org_id, created_at, id);
    create index documents_by_expiry on documents (org_id, scope, expiry_sort_key, id);
    create index documents_managed_newest on documents (managing_transporter_id, created_at, id);
    create index documents_managed_by_expiry on documents (managing_transporter_id, scope, expiry_sort_key, id);
    create index documents_by_job on documents (job_id) where job_id is not null;
    create index documents_by_transporter on documents (transporter_id) where transporter_id is not null;
    create index documents_by_driver on documents (driver_id) where driver_id is not null;

    -- The last expiry notice for licence_expiry.
    alter table users add column notified_expires_on date, add column notified_threshold_days integer;
    create index users_awaiting_deletion on users (deletion_requested_at)
      where deletion_requested_at is not null and deleted_at is null;

    -- Files whose media row is deleted. A row stays until its file is removed, so that a crash leaves no file.
    create table pending_file_removals (object_key uuid primary key);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table pending_file_removals, documents;
    drop index users_awaiting_deletion;
    alter table users drop column notified_expires_on, drop column notified_threshold_days;
  `);
}
