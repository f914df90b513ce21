export async function up(knex) {
  await knex.raw(`
    create type user_role as enum ('admin', 'transporter', 'driver');
    create domain phone_number as text check (value ~ '^[+][1-9][0-9]{4,18}$');

    create table organisations (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> ''),
      country text not null check (country ~ '^[A-Z]{2}$'),
      time_zone text not null,
      last_job_number integer not null default 0,
      created_at timestamptz(3) not null
    );

    create table transporters (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      name text not null check (name <> ''),
      registration_no text not null default '',
      unique (id, org_id)
    );
    create unique index transporters_name on transporters (org_id, lower(name));

    create table users (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      transporter_id uuid,
      role user_role not null,
      name text not null check (name <> ''),
      phone phone_number,
      language text not null default 'en',
      licence_no text,
      licence_expiry date,
      active boolean not null default true,
      push_token text,
      deletion_requested_at timestamptz(3),
      deleted_at timestamptz(3),
      created_at timestamptz(3) not null,
      unique (id, transporter_id),
      foreign key (transporter_id, org_id) references transporters (id, org_id),
      check ((role = 'admin') = (transporter_id is null)),
      check ((phone is null) = (deleted_at is not null)),
      check (deleted_at is null or not active)
    );
    create unique index users_active_phone on users (phone) where active;
    create index users_by_organisation on users (org_id, name, id);
    create index users_by_transporter on users (transporter_id, role, created_at);

    create table invitations (
      id uuid primary key,
      org_id uuid not null references organisations,
      transporter_id uuid,
      role user_role not null,
      name text not null check (name <> ''),
      phone phone_number not null,
      status text not null default 'pending' check (status in ('pending', 'accepted', 'revoked')),
      invited_by uuid not null references users,
      created_at timestamptz(3) not null,
      foreign key (transporter_id, org_id) references transporters (id, org_id),
      check ((role = 'admin') = (transporter_id is null))
    );
    create unique index invitations_pending_phone on invitations (phone) where status = 'pending';
    create index invitations_pending on invitations (org_id, created_at, id) where status = 'pending';

    create table sign_in_codes (
      phone phone_number primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      token_hash text not null unique,
      last_used_at timestamptz(3) not null
    );
    create index sessions_by_user on sessions (user_id);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table sessions, sign_in_codes, invitations, users, transporters, organisations;
    drop domain phone_number;
    drop type user_role;
  `);
}
