/**
 * Searches every column of every table as text, in any letter case, including the task queue's schema.
 * @returns {Promise<string[]>} Each match as `table.column`.
 */
export async function findColumnsContaining(server, text) {
  const { db } = server.dependencies;
  const { rows: queries } = await db.raw(
    `select format(
       'select %L as name from %I.%I where strpos(lower(%I::text), lower(%L)) > 0',
       table_name || '.' || column_name, table_schema, table_name, column_name, ?::text
     ) as sql
     from information_schema.columns
     where table_schema not in ('pg_catalog', 'information_schema')`,
    [text],
  );
  const { rows } = await db.raw(queries.map((query) => query.sql).join(' union '));
  return rows.map((row) => row.name).sort();
}
