const STAFF_SCOPE_COLUMNS = ['org_id', 'transporter_id'];

const SCHEMA_SQL = String.raw`
  alter table proofs
    -- Uploaded by a driver who had already lost the job.
    add is_handed_in boolean not null default false,
    add ticket_no text,
    -- ticket_no without letter case, spaces, punctuation and leading zeros.
    add ticket_key text,
    -- ticket_key without its leading letters, for search.
    add ticket_serial text generated always as (regexp_replace(ticket_key, '^\D+', '')) stored,
    add ticket_set_at timestamptz(3),
    add duplicate_cleared_at timestamptz(3),
    add received_by text,
    add is_replacement_required boolean not null default true,
    -- The highest sequence_number among the job's proofs at the time of the rejection.
    add rejected_after_number bigint,
    -- The rejected proof that the uploader retook. It has no foreign key, because an unknown ID is ignored.
    add replaces_proof_id uuid,
    add is_awaiting_replacement boolean not null default false;
  create index proofs_by_ticket on proofs (org_id, ticket_serial, created_at) where ticket_serial is not null;

  alter table status_events add site_distance_m integer;

  alter table jobs
    -- The proofs that supply the job's weights and ticket numbers.
    add loading_proof_id uuid references proofs,
    add offloading_proof_id uuid references proofs,
    -- The arrival of the newest receipt that is not rejected.
    add receipt_received_at timestamptz(3),
    add has_weight_surplus boolean not null default false,
    add has_distant_step boolean not null default false,
    add manual_delivery_at timestamptz(3),
    add manual_delivery_note text,
    add manual_delivery_by uuid references users,
    -- Not null exactly for the loads that count as delivered.
    add delivered_at timestamptz(3) generated always as (
      case when status = 'delivered' then status_changed_at else manual_delivery_at end
    ) stored,
    add check (num_nulls(manual_delivery_at, manual_delivery_note, manual_delivery_by) in (0, 3)),
    add check (manual_delivery_at is null or status = 'cancelled');`;

// Pairs each rejection, oldest first, with the first unpaired proof of its type that arrived after it.
const REPLACEMENTS_SQL = `
  update proofs
  set rejected_after_number = (
    select max(sequence_number) from proofs as others
    where others.job_id = proofs.job_id and (others.id = proofs.id or others.received_at <= proofs.reviewed_at)
  )
  where review = 'rejected';

  with recursive rejections as (
    select id, job_id, transporter_id, type, rejected_after_number,
      row_number() over (partition by job_id, transporter_id, type order by rejected_after_number, sequence_number) as number
    from proofs
    where review = 'rejected'
  ), pairs (id, job_id, transporter_id, type, number, replacement_number) as (
    select null::uuid, job_id, transporter_id, type, 0::bigint, 0::bigint from rejections where number = 1
    union all
    select rejections.id, job_id, transporter_id, type, rejections.number, (
      select min(sequence_number) from proofs
      where (proofs.job_id, proofs.transporter_id, proofs.type) = (pairs.job_id, pairs.transporter_id, pairs.type)
        and sequence_number > rejections.rejected_after_number and sequence_number > pairs.replacement_number
    )
    from pairs
    join rejections using (job_id, transporter_id, type)
    where rejections.number = pairs.number + 1
  )
  update proofs set is_awaiting_replacement = true from pairs where pairs.id = proofs.id and replacement_number is null;`;

const STEP_DISTANCES_SQL = `
  update status_events
  set site_distance_m = round(2 * 6371008.8 * asin(least(1, sqrt(
    sind((lat - site_lat) / 2) ^ 2 + cosd(lat) * cosd(site_lat) * sind((lng - site_lng) / 2) ^ 2
  ))))
  from jobs,
    lateral (values ('at_loading', loading), ('loaded', loading), ('at_offloading', offloading), ('delivered', offloading))
      as steps (step, site),
    lateral (select (site ->> 'lat')::float8, (site ->> 'lng')::float8) as pins (site_lat, site_lng)
  where jobs.id = job_id and step::job_status = to_status and lat is not null;`;

function selectCountedProof(type) {
  return `
    select id, weight_t from proofs
    where job_id = jobs.id and transporter_id = jobs.transporter_id and type = '${type}' and review <> 'rejected'
    order by weight_t is not null desc, review = 'accepted' desc, sequence_number desc
    limit 1`;
}

const JOB_SUMMARIES_SQL = `
  update jobs
  set (
    loading_proof_id, loaded_weight_t, offloading_proof_id, delivered_weight_t,
    has_weight_warning, has_weight_shortfall, has_weight_surplus, has_pending_proof, has_rejected_proof, receipt_received_at
  ) = (
    select bill.id, bill.weight_t, receipt.id, receipt.weight_t,
      (abs(bill.weight_t - jobs.planned_weight_t) > jobs.planned_weight_t * 0.1) is true,
      (receipt.weight_t < bill.weight_t * 0.995) is true,
      (receipt.weight_t > bill.weight_t * 1.005) is true,
      flags.*
    from (
      select bool_or(review = 'pending') is true as has_pending, bool_or(is_awaiting_replacement) is true as has_rejected,
        max(received_at) filter (where type = 'offloading_receipt' and review <> 'rejected')
      from proofs
      where job_id = jobs.id and transporter_id = jobs.transporter_id
    ) as flags
    left join (${selectCountedProof('weighbridge_bill')}) as bill on true
    left join (${selectCountedProof('offloading_receipt')}) as receipt on true
  )
  where id in (select job_id from proofs);

  update jobs set has_distant_step = true where id in (select job_id from status_events where site_distance_m > 5000);`;

export async function up(knex) {
  // A table with a pending deferred check cannot be altered.
  await knex.raw('set constraints all immediate');
  for (const sql of [SCHEMA_SQL, REPLACEMENTS_SQL, STEP_DISTANCES_SQL, JOB_SUMMARIES_SQL]) {
    await knex.raw(sql);
  }
  for (const column of STAFF_SCOPE_COLUMNS) {
    await knex.raw(`
      drop index jobs_weight_warning_by_${column};
      create index jobs_weight_warning_by_${column} on jobs (${column}, status_changed_at, id)
        where has_weight_warning or has_weight_shortfall or has_weight_surplus;
      create index jobs_route_warning_by_${column} on jobs (${column}, status_changed_at, id)
        where has_distant_step or has_edit_after_departure;
      create index jobs_delivered_by_${column} on jobs (${column}, delivered_at, id) where delivered_at is not null;
      create index jobs_cancelled_with_receipt_by_${column} on jobs (${column}, status_changed_at, id)
        where status = 'cancelled' and delivered_at is null and receipt_received_at is not null;
    `);
  }
  await knex.raw('analyze jobs, proofs');
}

export async function down(knex) {
  await knex.raw(`
    alter table jobs
      drop delivered_at, drop loading_proof_id, drop offloading_proof_id, drop receipt_received_at,
      drop has_weight_surplus, drop has_distant_step,
      drop manual_delivery_at, drop manual_delivery_note, drop manual_delivery_by;
    alter table status_events drop site_distance_m;
    alter table proofs
      drop is_handed_in, drop ticket_no, drop ticket_serial, drop ticket_key, drop ticket_set_at,
      drop duplicate_cleared_at, drop received_by, drop is_replacement_required, drop rejected_after_number,
      drop replaces_proof_id, drop is_awaiting_replacement;
  `);
  for (const column of STAFF_SCOPE_COLUMNS) {
    await knex.raw(`
      create index jobs_weight_warning_by_${column} on jobs (${column}, status_changed_at, id)
        where has_weight_warning or has_weight_shortfall
    `);
  }
}
