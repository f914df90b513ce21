export async function up(knex) {
  await knex.raw(`
    create table media (
      object_key uuid primary key,
      job_id uuid references jobs,
      mime text not null,
      size_bytes integer not null check (size_bytes > 0),
      sha256 text not null,
      uploaded_by uuid not null references users,
      created_at timestamptz(3) not null
    );

    create table proofs (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      job_id uuid not null references jobs,
      type text not null check (
        type in ('weighbridge_bill', 'offloading_receipt', 'delivery_note', 'seal_photo', 'other')
      ),
      -- Deferred, because the file and its row are stored last in the transaction.
      object_key uuid not null unique references media deferrable initially deferred,
      weight_t weight_tonnes,
      note text,
      lat latitude,
      lng longitude,
      uploaded_by uuid not null references users,
      review text not null default 'pending' check (review in ('pending', 'accepted', 'rejected')),
      reject_reason text,
      reviewed_by uuid references users,
      reviewed_at timestamptz(3),
      created_at timestamptz(3) not null,
      received_at timestamptz(3) not null,
      check ((lat is null) = (lng is null)),
      check (type <> 'weighbridge_bill' or weight_t is not null),
      check ((review = 'rejected') = (reject_reason is not null))
    );
    create index proofs_by_job on proofs (job_id, created_at);
  `);
}

export async function down(knex) {
  await knex.raw('drop table proofs, media');
}
