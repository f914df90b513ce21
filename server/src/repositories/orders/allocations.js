/** The allocations of the orders, largest first. Rates are read as text, so that they never become floats. */
export function listAllocations(db, orderIds) {
  return db('orderAllocations')
    .join('transporters', 'transporters.id', 'transporterId')
    .whereIn('orderId', orderIds)
    .orderBy([{ column: 'targetWeightT', order: 'desc' }, 'transporters.name'])
    .select('orderId', 'transporterId', 'targetWeightT', 'freeSiteMinutes', 'canSelfAssign')
    .select({
      transporterName: 'transporters.name',
      ratePerT: db.raw('rate_per_t::text'),
      standingRatePerHour: db.raw('standing_rate_per_hour::text'),
    });
}

/** `order` with its `allocations`. */
export async function addAllocations(db, order) {
  return { ...order, allocations: await listAllocations(db, [order.id]) };
}

export async function upsertAllocation(db, orderId, allocation) {
  await db('orderAllocations')
    .insert({ orderId, ...allocation })
    .onConflict(['orderId', 'transporterId'])
    .merge();
}

export async function updateAllocation(db, orderId, transporterId, changes) {
  await db('orderAllocations').where({ orderId, transporterId }).update(changes);
}

export async function deleteAllocation(db, orderId, transporterId) {
  await db('orderAllocations').where({ orderId, transporterId }).delete();
}

/** Makes the allocation's rates the current version from `startedAt`, or, when that is null, the only version. */
export async function insertRateVersion(db, orderId, allocation, startedAt) {
  const { transporterId, ratePerT, freeSiteMinutes, standingRatePerHour } = allocation;
  const versions = db('allocationRates').where({ orderId, transporterId });
  await (startedAt ? versions.whereNull('replacedAt').update({ replacedAt: startedAt }) : versions.delete());
  await db('allocationRates').insert({
    orderId,
    transporterId,
    ratePerT,
    freeSiteMinutes,
    standingRatePerHour,
  });
}
