const ASCII_DIGITS = '0123456789';
// The zeros of Arabic, Urdu, the nine Indic scripts, Thai, Lao, Burmese and Khmer.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0,
];
const OTHER_DIGITS = ZERO_CODE_POINTS.flatMap((zero) =>
  [...ASCII_DIGITS].map((_, index) => String.fromCharCode(zero + index)),
).join('');
// Accents, invisible characters and typographic punctuation, which [:punct:] lacks in some locales.
const IGNORED_RANGES = String.raw`\u00ad\u0300-\u036f\u061c\u200b-\u206f\ufeff`;

export async function up(knex) {
  await knex.raw(`
    drop index users_search;
    create or replace function to_search_key(value text) returns text language sql immutable parallel safe
      return lower(regexp_replace(
        -- ASCII text needs neither conversion, and they are most of the cost.
        case
          when octet_length(value) = length(value) then value
          else translate(normalize(value, nfkd), '${OTHER_DIGITS}', '${ASCII_DIGITS.repeat(ZERO_CODE_POINTS.length)}')
        end,
        '[[:space:][:punct:]${IGNORED_RANGES}]', '', 'g'
      ));

    drop index jobs_search, jobs_search_newest;
    -- Recomputes search_text, where the new function can give another value.
    update jobs set vehicle_reg = vehicle_reg where octet_length(search_text) > length(search_text);
    alter table jobs add site_search_text text not null generated always as (
      to_search_key(coalesce(loading ->> 'name', '')) || ' ' || to_search_key(coalesce(offloading ->> 'name', ''))
    ) stored;
    alter table jobs alter site_search_text set statistics 1000;
    create index jobs_search on jobs using gin (search_text gin_trgm_ops, site_search_text gin_trgm_ops);
    create index jobs_search_newest on jobs (org_id, status_changed_at, id)
      include (driver_id, ref, search_text, site_search_text);
    analyze jobs;

    alter table users add name_key text not null generated always as (to_search_key(name)) stored;
    create index users_search on users using gin (name_key gin_trgm_ops);
    alter table transporters add name_key text not null generated always as (to_search_key(name)) stored;

    alter table documents
      add vehicle_reg text check (vehicle_reg is null or scope = 'company'),
      add vehicle_key text generated always as (to_search_key(vehicle_reg)) stored,
      add search_text text not null generated always as (to_search_key(title) || ' ' || to_search_key(type)) stored,
      -- The expiry date and then the title, as one value for a keyset cursor.
      add sort_key text not null generated always as (
        lpad((coalesce(expires_on, '3000-01-01') - date '0001-01-01')::text, 7, '0') || lower(title)
      ) stored;
    drop index documents_by_expiry, documents_managed_by_expiry;
    create index documents_by_expiry on documents (org_id, scope, sort_key, id);
    create index documents_managed_by_expiry on documents (managing_transporter_id, scope, sort_key, id);
    create index documents_by_vehicle on documents (org_id, vehicle_key) where vehicle_key is not null;
    create index notifications_by_expiring_record on notifications ((target ->> 'id')) where kind = 'doc_expiring';
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index notifications_by_expiring_record;
    alter table documents
      drop sort_key, drop search_text, drop vehicle_key, drop vehicle_reg;
    create index documents_by_expiry on documents (org_id, scope, expiry_sort_key, id);
    create index documents_managed_by_expiry on documents (managing_transporter_id, scope, expiry_sort_key, id);
    alter table transporters drop name_key;
    alter table users drop name_key;

    create or replace function to_search_key(value text) returns text language sql immutable parallel safe
      return lower(regexp_replace(normalize(value, nfkd), '[[:space:][:punct:]\u0300-\u036f]', '', 'g'));
    create index users_search on users using gin (to_search_key(name) gin_trgm_ops);
    alter table jobs drop site_search_text;
    create index jobs_search on jobs using gin (search_text gin_trgm_ops);
    create index jobs_search_newest on jobs (org_id, status_changed_at, id) include (driver_id, ref, search_text);
  `);
}
