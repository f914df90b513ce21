export async function up(knex) {
  await knex.raw(`
    alter table invitations
      -- An invitation is valid for 30 days from renewed_at, or else from created_at.
      add renewed_at timestamptz(3),
      add sms_sent_at timestamptz(3),
      add vehicle_reg text,
      add trailer_reg text,
      add licence_no text,
      add licence_expiry date,
      add last_code_issued_by uuid references users,
      add last_code_issued_at timestamptz(3);
    update invitations set renewed_at = now() where status = 'pending';
    create index invitations_by_phone on invitations (phone);
    create index invitations_by_transporter on invitations (transporter_id);

    alter table users
      add first_vehicle_reg text,
      add first_trailer_reg text,
      -- Kept so that the user's deletion can erase them from invitations and texts.
      add previous_phones text[] not null default '{}',
      add last_code_issued_by uuid references users,
      add last_code_issued_at timestamptz(3);
    create index users_by_phone on users (phone);
    create index users_deleted on users (org_id, deleted_at) where deleted_at is not null;

    -- Sign-in codes that staff issued. They are apart from the codes sent by SMS, so that neither replaces the other.
    create table staff_codes (
      phone phone_number primary key,
      -- The ID of a user or of an invitation.
      account_id uuid not null,
      issued_by uuid not null references users,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );
    alter table sessions add code_issued_by uuid references users;
    alter table status_events add code_issued_by uuid references users;
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table status_events drop code_issued_by;
    alter table sessions drop code_issued_by;
    drop table staff_codes;
    drop index invitations_by_phone, invitations_by_transporter, users_by_phone, users_deleted;
    alter table users
      drop first_vehicle_reg, drop first_trailer_reg, drop previous_phones,
      drop last_code_issued_by, drop last_code_issued_at;
    alter table invitations
      drop renewed_at, drop sms_sent_at, drop vehicle_reg, drop trailer_reg, drop licence_no, drop licence_expiry,
      drop last_code_issued_by, drop last_code_issued_at;
  `);
}
