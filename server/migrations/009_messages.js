export async function up(knex) {
  await knex.raw(`
    create table messages (
      id uuid primary key,
      job_id uuid not null references jobs,
      -- The order of arrival within the job, from 1.
      sequence_number integer not null check (sequence_number > 0),
      -- Null once the sender's data is deleted.
      sender_id uuid references users,
      sender_role user_role not null,
      text text not null check (char_length(text) <= 2000),
      photo_key uuid references media,
      sent_at timestamptz(3) not null,
      received_at timestamptz(3) not null,
      -- With sender_id, unread counts come from the index alone.
      unique (job_id, sequence_number) include (sender_id),
      check (text <> '' or photo_key is not null)
    );
    create index messages_by_sender on messages (sender_id);
    create index messages_by_photo on messages (photo_key) where photo_key is not null;

    -- The user has read the job's messages up to and including sequence_number.
    create table read_cursors (
      job_id uuid not null references jobs,
      user_id uuid not null references users,
      sequence_number integer not null,
      primary key (job_id, user_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table read_cursors, messages');
}
