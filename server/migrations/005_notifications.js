export async function up(knex) {
  await knex.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      kind text not null check (kind in (
        'assigned', 'job_changed', 'cancelled', 'message', 'issue_update', 'doc_expiring', 'proof_rejected'
      )),
      job_id uuid references jobs,
      -- What a tap opens: { type, id }. It has no foreign key, because a notification outlives its target.
      target jsonb not null check (
        (target ->> 'type' in ('job', 'chat', 'issue', 'document', 'licence') and target ->> 'id' <> '') is true
      ),
      -- The user whom the parameters name, so that their deletion can remove the row.
      subject_user_id uuid references users,
      template text not null,
      parameters jsonb not null,
      is_urgent boolean not null default false,
      read boolean not null default false,
      acknowledged_at timestamptz(3),
      sms_sent_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    create index notifications_by_user on notifications (user_id, created_at, id);
    create index notifications_unread on notifications (user_id) where not read;
    create unique index notifications_by_thread on notifications (user_id, job_id) where kind = 'message';
    create index notifications_by_subject on notifications (subject_user_id) where subject_user_id is not null;
  `);
}

export async function down(knex) {
  await knex.raw('drop table notifications');
}
