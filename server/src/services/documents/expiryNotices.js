import { addDays, getExpiryState, getLocalDate } from '../../domain/expiry.js';
import { listOrganisations } from '../../repositories/accounts/organisations.js';
import { listTransporterUserIds } from '../../repositories/accounts/users.js';
import {
  claimExpiryNotice,
  listDueDocuments,
  listDueLicences,
} from '../../repositories/documents/expiryNotices.js';
import { notifyUsers } from '../notifications/notifications.js';

// A notice is due from `thresholdDays` down to `minDaysUntilExpiry`, so that it is still sent after downtime.
const NOTICE_STAGES = [
  { thresholdDays: 30, minDaysUntilExpiry: 8 },
  { thresholdDays: 7, minDaysUntilExpiry: -30 },
];

const TARGET_TYPES = [
  { type: 'document', table: 'documents', listDueRows: listDueDocuments },
  { type: 'licence', table: 'users', listDueRows: listDueLicences },
];

/** The range of expiry dates that each stage covers on the organisation's current date. */
function listNoticePeriods(organisation, currentTime) {
  const currentDate = getLocalDate(currentTime, organisation.timeZone);
  return NOTICE_STAGES.map(({ thresholdDays, minDaysUntilExpiry }) => ({
    orgId: organisation.id,
    currentDate,
    thresholdDays,
    firstDate: addDays(currentDate, minDaysUntilExpiry),
    lastDate: addDays(currentDate, thresholdDays),
  }));
}

function getTemplateVariant(daysUntilExpiry) {
  if (daysUntilExpiry < 0) return 'expired';
  if (daysUntilExpiry === 0) return 'today';
  return daysUntilExpiry === 1 ? 'tomorrow' : 'later';
}

function sendExpiryNotice(dependencies, { type, table }, row, period) {
  const { daysUntilExpiry } = getExpiryState(row.expiresOn, period.currentDate);

  return dependencies.db.transaction(async (transaction) => {
    if (!(await claimExpiryNotice(transaction, table, row, period))) return;

    const staffIds = await listTransporterUserIds(transaction, row.transporterId, 'transporter');
    await notifyUsers(dependencies, transaction, [row.driverId, row.adminId, ...staffIds].filter(Boolean), {
      kind: 'doc_expiring',
      target: { type, id: row.id },
      template: `${type}Expiry.${getTemplateVariant(daysUntilExpiry)}`,
      parameters: { title: row.title, ownerName: row.ownerName, dayCount: daysUntilExpiry },
      jobId: row.jobId,
      subjectUserId: row.subjectUserId,
    });
  });
}

export async function sendExpiryNotices(dependencies) {
  const { db, clock } = dependencies;
  const organisations = await listOrganisations(db);
  const periods = organisations.flatMap((organisation) =>
    listNoticePeriods(organisation, clock.getCurrentTime()),
  );

  for (const period of periods) {
    for (const targetType of TARGET_TYPES) {
      const dueRows = await targetType.listDueRows(db, period);
      for (const row of dueRows) await sendExpiryNotice(dependencies, targetType, row, period);
    }
  }
}
