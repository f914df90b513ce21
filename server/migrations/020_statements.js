export async function up(knex) {
  await knex.raw(`
    -- A statement and its lines are copies, so that no later change alters them. They name no driver.
    create table statements (
      id uuid primary key,
      ref text not null,
      org_id uuid not null references organisations,
      transporter_id uuid not null references transporters,
      organisation_name text not null,
      transporter_name text not null,
      transporter_registration_no text not null,
      end_date date not null,
      currency text not null,
      load_count integer not null check (load_count > 0),
      paid_weight_t numeric not null,
      charges jsonb not null,
      total_amount money_amount not null,
      closed_at timestamptz(3) not null,
      closed_by uuid not null references users,
      voided_at timestamptz(3),
      voided_by uuid references users,
      void_reason text,
      unique (org_id, ref),
      check (num_nulls(voided_at, voided_by, void_reason) in (0, 3))
    );
    create index statements_by_org_id on statements (org_id, closed_at, id);
    create index statements_by_transporter_id on statements (transporter_id, closed_at, id);

    create table statement_lines (
      statement_id uuid not null references statements,
      -- The job's ID.
      id uuid not null references jobs,
      job_ref text not null,
      order_ref text not null,
      customer_name text not null,
      customer_ref text,
      cargo text not null,
      loading_name text not null,
      offloading_name text not null,
      vehicle_reg text not null,
      delivered_at timestamptz(3) not null,
      loading_ticket_no text,
      offloading_ticket_no text,
      loaded_weight_t weight_tonnes not null,
      delivered_weight_t weight_tonnes,
      paid_weight_basis text not null,
      paid_weight_t weight_tonnes not null,
      rate_per_t money_amount not null,
      standing_rate_per_hour money_amount,
      loading_standing_minutes integer not null,
      offloading_standing_minutes integer not null,
      is_loading_standing_waived boolean not null,
      is_offloading_standing_waived boolean not null,
      paid_standing_minutes integer not null,
      haulage_amount money_amount not null,
      standing_amount money_amount not null,
      amount money_amount not null check (amount = haulage_amount + standing_amount),
      primary key (statement_id, delivered_at, id)
    );

    -- statement_id is the one statement that pays the load. Voiding that statement clears it.
    alter table jobs
      add statement_id uuid references statements,
      add is_loading_standing_waived boolean not null default false,
      add is_offloading_standing_waived boolean not null default false,
      add check (statement_id is null or (order_id is not null and delivered_at is not null));
    create index jobs_unsettled on jobs (org_id, transporter_id, delivered_at, id)
      include (planned_weight_t, loaded_weight_t, delivered_weight_t)
      where order_id is not null and delivered_at is not null and statement_id is null;

    -- The proof arrived while its job was in a closed statement.
    alter table proofs add is_after_statement boolean not null default false;
    create index proofs_by_time on proofs (org_id, type, created_at);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index proofs_by_time;
    alter table proofs drop is_after_statement;
    alter table jobs drop statement_id, drop is_loading_standing_waived, drop is_offloading_standing_waived;
    drop table statement_lines, statements;
  `);
}
