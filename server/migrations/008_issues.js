export async function up(knex) {
  await knex.raw(`
    create type issue_severity as enum ('low', 'high', 'critical');

    create table issues (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      job_id uuid not null references jobs,
      category text not null check (category in (
        'breakdown', 'accident', 'delay', 'load_problem', 'road_closure', 'document_problem', 'other'
      )),
      severity issue_severity not null,
      text text not null check (char_length(text) <= 500),
      photo_keys uuid[] not null default '{}' check (cardinality(photo_keys) <= 3),
      lat latitude,
      lng longitude,
      status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
      created_by uuid not null references users,
      created_at timestamptz(3) not null,
      received_at timestamptz(3) not null,
      acknowledged_by uuid references users,
      acknowledged_at timestamptz(3),
      resolved_by uuid references users,
      resolved_at timestamptz(3),
      resolution_note text,
      -- One sortable value for keyset pagination: a digit for the severity, one for the status, then the arrival.
      urgency_key text not null generated always as (
        case
          when status = 'resolved' then '0'
          when severity = 'low' then '1'
          when severity = 'high' then '2'
          else '3'
        end
        || case when status = 'open' then '1' else '0' end
        || lpad(sequence_number::text, 19, '0')
      ) stored,
      check ((lat is null) = (lng is null)),
      check ((status = 'resolved') = (resolved_at is not null))
    );
    create index issues_by_job on issues (job_id);
    create index issues_unresolved on issues (urgency_key, id) where status <> 'resolved';
    create index issues_resolved on issues (resolved_at, id) where status = 'resolved';

    -- Both derive from the job's unresolved issues. open_issue is the category and severity of the most severe.
    alter table jobs
      add column open_issue_count integer not null default 0,
      add column open_issue jsonb,
      add check ((open_issue_count > 0) = (open_issue is not null));
    create index jobs_with_open_issues on jobs (org_id, transporter_id) where open_issue_count > 0;
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table jobs drop column open_issue, drop column open_issue_count;
    drop table issues;
    drop type issue_severity;
  `);
}
