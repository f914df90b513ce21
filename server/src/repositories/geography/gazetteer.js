const BATCH_ROW_COUNT = 20_000;

const INSERT_TOWNS_SQL = `
  insert into towns (id, name, region, country, lat, lng, population)
  select * from json_to_recordset(?)
    as batch (id int, name text, region text, country text, lat float8, lng float8, population int)`;

const INSERT_NAMES_SQL = `
  insert into town_names (search_key, country, town_id, is_current)
  select * from json_to_recordset(?)
    as batch ("searchKey" text, country text, "townId" int, "isCurrent" boolean)`;

async function insertInBatches(transaction, sql, rows) {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    await transaction.raw(sql, [JSON.stringify(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT))]);
  }
}

export async function findGazetteerScope(db) {
  const lastImport = await db('gazetteerImports').first('scope');
  return lastImport?.scope;
}

export async function replaceGazetteer(transaction, { scope, towns, names }) {
  await transaction.raw('truncate gazetteer_imports, town_names, towns');
  // Validating the foreign key once is much faster than validating it for each row.
  await transaction.raw('alter table town_names drop constraint town_names_town_id_fkey');
  await insertInBatches(transaction, INSERT_TOWNS_SQL, towns);
  await insertInBatches(transaction, INSERT_NAMES_SQL, names);
  await transaction.raw('alter table town_names add foreign key (town_id) references towns');

  await transaction.raw('refresh materialized view country_centres');
  await transaction.raw('analyze towns, town_names');
  await transaction('gazetteerImports').insert({ scope });
}
