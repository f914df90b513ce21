function toColumnArrays(rows, fieldNames) {
  return fieldNames.map((fieldName) => rows.map((row) => row[fieldName]));
}

export async function findGazetteerScope(db) {
  const lastImport = await db('gazetteerImports').first('scope');
  return lastImport?.scope;
}

export async function replaceGazetteer(transaction, { scope, towns, names }) {
  await transaction.raw('truncate gazetteer_imports, town_names, towns');
  await transaction.raw(
    `insert into towns (id, name, region, country, lat, lng, population)
     select * from unnest(?::int[], ?::text[], ?::text[], ?::text[], ?::float8[], ?::float8[], ?::int[])`,
    toColumnArrays(towns, ['id', 'name', 'region', 'country', 'lat', 'lng', 'population']),
  );
  await transaction.raw(
    `insert into town_names (search_key, country, town_id, is_current)
     select * from unnest(?::text[], ?::text[], ?::int[], ?::boolean[])`,
    toColumnArrays(names, ['searchKey', 'country', 'townId', 'isCurrent']),
  );
  await transaction.raw('refresh materialized view country_centres');
  await transaction.raw('analyze towns, town_names');
  await transaction('gazetteerImports').insert({ scope });
}
