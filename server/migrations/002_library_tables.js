// The tables that rate-limiter-flexible and @socket.io/postgres-adapter expect.
export async function up(knex) {
  await knex.raw(`
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table socket_io_attachments, rate_limits');
}
