export async function up(knex) {
  await knex.raw(`
    create index notifications_unread_issues on notifications (job_id) where kind = 'issue_update' and not read
  `);
}

export async function down(knex) {
  await knex.raw('drop index notifications_unread_issues');
}
