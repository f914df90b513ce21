const STAFF_SCOPE_COLUMNS = ['org_id', 'transporter_id'];

export async function up(knex) {
  await knex.raw(String.raw`
    create extension if not exists pg_trgm;

    -- Removes letter case, accents, spaces and punctuation. The result holds no LIKE wildcard.
    create function to_search_key(value text) returns text language sql immutable parallel safe
      return lower(regexp_replace(normalize(value, nfkd), '[[:space:][:punct:]\u0300-\u036f]', '', 'g'));

    alter table jobs
      add has_weight_shortfall boolean not null default false,
      add has_pending_proof boolean not null default false,
      add search_text text not null generated always as (
        to_search_key(ref)
        || ' ' || to_search_key(vehicle_reg)
        || ' ' || to_search_key(coalesce(trailer_reg, ''))
        || ' ' || to_search_key(coalesce(loading ->> 'town', ''))
        || ' ' || to_search_key(coalesce(offloading ->> 'town', ''))
      ) stored;
    -- The planner needs a fine histogram to choose between the trigram index and a scan in list order.
    alter table jobs alter search_text set statistics 1000;
    create index jobs_search on jobs using gin (search_text gin_trgm_ops);
    create index jobs_search_newest on jobs (org_id, status_changed_at, id) include (driver_id, ref, search_text);
    create index users_search on users using gin (to_search_key(name) gin_trgm_ops);

    -- The latest version of each site on a transporter's jobs.
    create table sites (
      org_id uuid not null,
      transporter_id uuid not null,
      search_text text not null,
      site site not null,
      last_used_at timestamptz(3) not null,
      foreign key (transporter_id, org_id) references transporters (id, org_id)
    );
    create unique index sites_identity on sites (transporter_id, md5(search_text));
    create index sites_by_organisation on sites (org_id, last_used_at);

    -- org_id and file_sha256 repeat values of the job and the file, so that one index serves each query below.
    alter table proofs
      add org_id uuid not null references organisations,
      add file_sha256 text not null,
      add original_weight_t weight_tonnes,
      add weight_edited_by uuid references users,
      add check (original_weight_t is null or weight_edited_by is not null);
    create index proofs_pending on proofs (org_id, created_at, id) where review = 'pending';
    create index proofs_by_file on proofs (org_id, file_sha256, job_id);

    alter table notifications add proof_id uuid references proofs;
    create index notifications_by_proof on notifications (proof_id) where proof_id is not null;
  `);

  for (const column of STAFF_SCOPE_COLUMNS) {
    await knex.raw(`
      create index jobs_completed_by_${column} on jobs (${column}, status_changed_at, id)
        where segment = 'completed';
      create index jobs_rejected_proof_by_${column} on jobs (${column}, status_changed_at, id)
        where has_rejected_proof;
      create index jobs_weight_warning_by_${column} on jobs (${column}, status_changed_at, id)
        where has_weight_warning or has_weight_shortfall;
    `);
  }
}

export async function down(knex) {
  await knex.raw(`
    alter table notifications drop proof_id;
    alter table proofs drop org_id, drop file_sha256, drop original_weight_t, drop weight_edited_by;
    drop table sites;
    drop index users_search, jobs_rejected_proof_by_org_id, jobs_rejected_proof_by_transporter_id;
    drop index jobs_completed_by_org_id, jobs_completed_by_transporter_id;
    alter table jobs drop has_weight_shortfall, drop has_pending_proof, drop search_text;
    drop function to_search_key;
  `);
}
