import { formatReference } from '../../domain/jobs/fields.js';
import { getCountryCurrency } from '../../domain/orders/money.js';

export async function getOrganisationCurrency(db, orgId) {
  const { currency, country } = await db('organisations').where({ id: orgId }).first('currency', 'country');
  return currency ?? getCountryCurrency(country);
}

export async function setOrganisationCurrency(db, orgId, currency) {
  await db('organisations').where({ id: orgId, currency: null }).update({ currency });
}

/** Those of `transporterIds` that belong to the organisation. They cannot be removed until the transaction ends. */
export function lockTransporterIds(transaction, orgId, transporterIds) {
  return transaction('transporters').where({ orgId }).whereIn('id', transporterIds).forKeyShare().pluck('id');
}

/**
 * The reference of the organisation's next row in `table`, from which no row is ever deleted. The caller serialises
 * the inserts. A counter in `organisations` would block job creation until the commit.
 */
export async function getNextReference(transaction, orgId, { table, prefix }) {
  const { count } = await transaction(table).where({ orgId }).count().first();
  return formatReference(prefix, count + 1);
}
