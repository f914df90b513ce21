import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { streamStatementCsv } from '../../exports/statementCsv.js';
import { createTicketsArchive } from '../../exports/ticketsArchive.js';
import { queryVisibleOrderJobIds } from '../../repositories/orders/orderJobs.js';
import { getVisibleOrderRow } from '../../repositories/orders/orders.js';
import { listAllStatementLines, queryStatementJobIds } from '../../repositories/orders/statements.js';
import { listArchivedTickets } from '../../repositories/orders/tickets.js';
import { getStatement } from './statements.js';

async function readStatement(dependencies, user, statementId) {
  const statement = await getStatement(dependencies, user, statementId);
  const lines = await listAllStatementLines(dependencies.longRunningDb, statementId);
  return { statement, lines, timeZone: user.timeZone };
}

function getBaseName({ ref, status }) {
  return status === 'void' ? `statement-${ref}-void` : `statement-${ref}`;
}

export async function exportStatementPdf(dependencies, user, statementId, signal) {
  const data = await readStatement(dependencies, user, statementId);
  return {
    fileName: `${getBaseName(data.statement)}.pdf`,
    content: await dependencies.pdfWorkers.renderPdf('renderStatement', data, signal),
  };
}

export async function exportStatementCsv(dependencies, user, statementId) {
  const data = await readStatement(dependencies, user, statementId);
  return { fileName: `${getBaseName(data.statement)}.csv`, content: streamStatementCsv(data) };
}

async function exportTickets({ longRunningDb, mediaStorage }, user, { ref, jobIdsQuery }, signal) {
  const tickets = [];
  for (const ticket of await listArchivedTickets(longRunningDb, jobIdsQuery)) {
    const hasFile = await mediaStorage.hasFile(ticket.objectKey);
    tickets.push({ ...ticket, filePath: hasFile ? mediaStorage.getFilePath(ticket.objectKey) : null });
  }
  return { fileName: `tickets-${ref}.zip`, ...(await createTicketsArchive(tickets, user.timeZone, signal)) };
}

export async function exportStatementTickets(dependencies, user, statementId, signal) {
  const { ref } = await getStatement(dependencies, user, statementId);
  const jobIdsQuery = queryStatementJobIds(dependencies.db, statementId);
  return exportTickets(dependencies, user, { ref, jobIdsQuery }, signal);
}

export async function exportOrderTickets(dependencies, user, orderId, signal) {
  assertRole(user, STAFF_ROLES);
  const { ref } = await getVisibleOrderRow(dependencies.db, user, orderId);
  const jobIdsQuery = queryVisibleOrderJobIds(dependencies.db, user, orderId);
  return exportTickets(dependencies, user, { ref, jobIdsQuery }, signal);
}
