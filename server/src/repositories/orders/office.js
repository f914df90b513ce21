import { getVisibilityFilter } from '../../domain/visibility.js';
import { queryVisibleDocuments } from '../documents/documents.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { filterDeliveries } from '../reports/deliveries.js';
import { queryUnsettledLoads } from './drafts.js';
import { IS_IN_TRANSIT_SQL, LOAD_WEIGHT_SQL } from './orderJobs.js';
import { queryVisibleOrders } from './orders.js';

/** The counts and weights of the contract's `OfficeSummary`. */
export function selectOfficeFigures(db, user, { date, expiryThresholdDate }) {
  const departedJobs = queryVisibleJobs(db, user)
    .whereRaw("jobs.segment = 'in_progress' and jobs.status <> 'accepted'")
    .select({
      inTransitWeightT: db.raw(`coalesce(sum(${LOAD_WEIGHT_SQL}) filter (where ${IS_IN_TRANSIT_SQL}), 0)`),
      vehicleCount: db.raw('count(distinct jobs.vehicle_reg collate "C")'),
    });
  return db.from(departedJobs.as('departed')).first('departed.*', {
    deliveredWeightT: queryVisibleJobs(db, user)
      .modify(filterDeliveries, user.timeZone, { startDate: date, endDate: date })
      .select(db.raw('coalesce(sum(jobs.delivered_weight_t), 0)')),
    hasOrders: db.raw('exists ?', [queryVisibleOrders(db, user)]),
    driverCount: db('users')
      .where({ ...getVisibilityFilter(user, 'users'), role: 'driver', active: true })
      .count(),
    expiringDocumentCount: queryVisibleDocuments(db, user)
      .whereIn('documents.scope', ['company', 'driver'])
      .where('documents.expiresOn', '<=', expiryThresholdDate)
      .count(),
    unsettledLoadCount: queryUnsettledLoads(db, user).count(),
  });
}
