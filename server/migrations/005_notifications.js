export async function up(knex) {
  await knex.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      kind text not null check (kind in (
        'assigned', 'job_changed', 'cancelled', 'message', 'issue_update', 'doc_expiring', 'proof_rejected'
      )),
      job_id uuid references jobs,
      -- The user whom the parameters name, so that their deletion can remove the row.
      subject_user_id uuid references users,
      template text not null,
      parameters jsonb not null,
      read boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index notifications_by_user on notifications (user_id, created_at, id);
    create index notifications_by_subject on notifications (subject_user_id) where subject_user_id is not null;
  `);
}

export async function down(knex) {
  await knex.raw('drop table notifications');
}
