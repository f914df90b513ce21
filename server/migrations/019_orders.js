export async function up(knex) {
  await knex.raw(`
    -- currency is set with the first order, so that stored rates keep their meaning.
    alter table organisations add currency text;

    create domain money_amount as numeric check (value >= 0);

    create table orders (
      id uuid primary key,
      ref text not null,
      org_id uuid not null references organisations,
      customer_name text not null check (customer_name <> ''),
      customer_ref text,
      cargo text not null check (cargo <> ''),
      target_weight_t numeric(11, 3) not null check (target_weight_t > 0),
      planned_weight_t weight_tonnes not null,
      paid_weight_basis text not null check (paid_weight_basis in ('loaded', 'delivered')),
      start_date date not null,
      end_date date not null check (end_date >= start_date),
      -- As a job's sites, without their windows.
      loading jsonb not null,
      offloading jsonb not null,
      closed_at timestamptz(3),
      created_at timestamptz(3) not null,
      unique (org_id, ref)
    );
    create index orders_newest on orders (org_id, created_at, id);
    create index orders_open on orders (org_id, end_date, id) where closed_at is null;

    create table order_allocations (
      order_id uuid not null references orders,
      transporter_id uuid not null references transporters,
      target_weight_t numeric(11, 3) not null check (target_weight_t > 0),
      rate_per_t money_amount,
      free_site_minutes integer check (free_site_minutes >= 0),
      standing_rate_per_hour money_amount,
      can_self_assign boolean not null,
      primary key (order_id, transporter_id)
    );
    create index order_allocations_by_transporter on order_allocations (transporter_id);

    -- Every version of an allocation's rates. The last row repeats the allocation's current values.
    create table allocation_rates (
      sequence_number bigint generated always as identity,
      order_id uuid not null,
      transporter_id uuid not null,
      rate_per_t money_amount,
      free_site_minutes integer,
      standing_rate_per_hour money_amount,
      -- Null for the current version.
      replaced_at timestamptz(3),
      primary key (order_id, transporter_id, sequence_number),
      foreign key (order_id, transporter_id) references order_allocations on delete cascade
    );

    alter table jobs add order_id uuid, add foreign key (order_id, transporter_id) references order_allocations;
    create index jobs_by_order on jobs (order_id, transporter_id)
      include (status, delivered_at, planned_weight_t, loaded_weight_t, delivered_weight_t)
      where order_id is not null;
    create index jobs_newest_by_order on jobs (order_id, status_changed_at, id) where order_id is not null;
    create index jobs_by_pickup on jobs (org_id, pickup_at);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index jobs_by_pickup;
    alter table jobs drop order_id;
    drop table allocation_rates, order_allocations, orders;
    drop domain money_amount;
    alter table organisations drop currency;
  `);
}
