export async function up(knex) {
  await knex.raw(`
    -- The token derives from id and AUTH_SECRET, so a copy of the database opens no link.
    create table tracking_links (
      id uuid primary key,
      job_id uuid not null unique references jobs,
      token_hash text not null unique
    );

    -- When the site's lat and lng were chosen. Using the same pin again does not change it.
    alter table sites add pinned_at timestamptz(3) not null default now();
    update sites set pinned_at = last_used_at;
    create index sites_by_search_text on sites (org_id, md5(search_text));

    create index jobs_by_loading_pin on jobs ((loading -> 'lat'), created_at);
    create index jobs_by_offloading_pin on jobs ((offloading -> 'lat'), created_at);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index jobs_by_loading_pin, jobs_by_offloading_pin;
    alter table sites drop pinned_at;
    drop table tracking_links;
  `);
}
