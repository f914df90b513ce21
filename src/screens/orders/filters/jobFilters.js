/**
 * @typedef {object} JobFilters Each is optional.
 * @property {{ id: string, name: string }} [order]
 * @property {{ id: string, name: string }} [transporter]
 * @property {{ id: string, name: string }} [driver]
 * @property {{ startDate: string, endDate: string }} [period]
 */

export function toOrderFilter({ id, ref }) {
  return { id, name: ref };
}

/** The query parameters of the job list and the delivery report. @param {JobFilters} filters */
export function toFilterParams({ order, transporter, driver, period }) {
  return { ...period, orderId: order?.id, transporterId: transporter?.id, driverId: driver?.id };
}
