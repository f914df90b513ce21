// scripts/importGazetteer.js fills these tables.
export async function up(knex) {
  await knex.raw(`
    create extension if not exists fuzzystrmatch;

    create table towns (
      id integer primary key,
      name text not null,
      region text,
      country text not null,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      population integer not null
    );
    create index towns_by_location on towns using spgist (point(lng, lat));
    create index towns_by_population on towns (population);

    -- One row for each current, former or translated name of a town.
    create table town_names (
      search_key text collate "C" not null,
      country text collate "C" not null,
      town_id integer not null references towns,
      is_current boolean not null
    );
    create index town_names_by_key on town_names (search_key, country);
    create index town_names_by_initial on town_names (country, left(search_key, 1), length(search_key));

    create materialized view country_centres as
      select country, point(avg(lng), avg(lat)) as centre from towns group by country;

    -- What the last import covered: "world", or a list of country codes.
    create table gazetteer_imports (scope text primary key);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop materialized view country_centres;
    drop table gazetteer_imports, town_names, towns;
  `);
}
