import { getDistanceKm } from '../geography/geometry.js';
import { hasWeightShortfall, hasWeightSurplus, hasWeightVariance } from './weights.js';

const MAX_SITE_DISTANCE_M = 1000;
const SITE_FIELD_BY_PROOF_TYPE = { weighbridge_bill: 'loading', offloading_receipt: 'offloading' };

/** A proof type that belongs to neither site is measured from the nearer one. */
function measureSiteDistance(proof, sites) {
  if (proof.lat === null) return { siteName: null, siteDistanceM: null, isFarFromSite: false };

  const siteField = SITE_FIELD_BY_PROOF_TYPE[proof.type];
  const [nearest] = (siteField ? [sites[siteField]] : Object.values(sites))
    .map((site) => ({
      siteName: site.name,
      siteDistanceM: Math.round(getDistanceKm(proof, site) * 1000),
    }))
    .sort((first, second) => first.siteDistanceM - second.siteDistanceM);
  return { ...nearest, isFarFromSite: nearest.siteDistanceM > MAX_SITE_DISTANCE_M };
}

/**
 * @param {object} proof A proof with its job's `plannedWeightT` and `loadedWeightT`.
 * @param {{ loading: object, offloading: object }} sites
 */
export function getProofWarnings(proof, sites) {
  const { type, weightT, plannedWeightT, loadedWeightT } = proof;
  return {
    ...measureSiteDistance(proof, sites),
    hasWeightWarning:
      type === 'weighbridge_bill' && hasWeightVariance({ plannedWeightT, loadedWeightT: weightT }),
    hasWeightShortfall:
      type === 'offloading_receipt' && hasWeightShortfall({ loadedWeightT, deliveredWeightT: weightT }),
    hasWeightSurplus:
      type === 'offloading_receipt' && hasWeightSurplus({ loadedWeightT, deliveredWeightT: weightT }),
  };
}
