import { getAnonymousName } from '../../domain/accounts/deletion.js';

/** The name in the `users` row with alias `table`. A deleted user's placeholder is in the language of `reader`. */
export function selectUserName(db, reader, table) {
  return db.raw(
    `case
      when :table:.deleted_at is null then :table:.name
      when :table:.role = 'driver' then :driverName
      else :staffName
    end`,
    {
      table,
      driverName: getAnonymousName({ role: 'driver' }, reader.language),
      staffName: getAnonymousName({ role: 'admin' }, reader.language),
    },
  );
}

/** `selectUserName` for the user whose ID is in `idColumn`. Each join multiplies a query's planning time; this does not. */
export function selectUserNameById(db, reader, idColumn) {
  return db.raw('(select ? from users as named_users where named_users.id = ??)', [
    selectUserName(db, reader, 'namedUsers'),
    idColumn,
  ]);
}
