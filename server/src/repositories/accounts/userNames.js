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
