import { i18n } from '../i18n';
import { normalizeDigits } from '../utils/text';
import { MAX_WEIGHT_T } from './limits';

const KG_PER_TONNE = 1000;
const WEIGHT_PATTERN = /^([\d.,]+)(t|tons?|tonnes?|kgs?)?$/;
// "34,180.5" and "34.180,5": the first separator groups thousands, and the other one is decimal.
const GROUPED_NUMBER_PATTERN = /^(\d{1,3})([.,])(\d{3}(?!\2)[.,]\d+)$/;
// "34,180 kg": nobody weighs a vehicle to the gram, so this separator groups thousands too.
const GROUPED_KILOGRAMS_PATTERN = /^(\d{1,3})[.,](\d{3}kg)/;
const WEIGHT_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 3 });

export function roundToKilogram(weightT) {
  return Math.round(weightT * KG_PER_TONNE) / KG_PER_TONNE;
}

/**
 * Reads a weight as users type it. A value of 1,000 or more is in kilograms.
 * @returns {{ weightT?: number, isKilograms?: true, errorCode?: 'invalid' | 'outOfRange' }}
 */
export function parseWeight(text) {
  const compactText = normalizeDigits(text).toLowerCase().replace(/\s/g, '');
  const [, numberText = '', unit = ''] =
    compactText.replace(GROUPED_KILOGRAMS_PATTERN, '$1$2').match(WEIGHT_PATTERN) ?? [];
  const value = Number(numberText.replace(GROUPED_NUMBER_PATTERN, '$1$3').replace(',', '.'));
  if (!numberText || Number.isNaN(value)) return { errorCode: 'invalid' };

  const isKilograms = unit.startsWith('kg') || value >= KG_PER_TONNE;
  const weightT = roundToKilogram(isKilograms ? value / KG_PER_TONNE : value);
  if (weightT <= 0 || weightT > MAX_WEIGHT_T) return { errorCode: 'outOfRange' };
  return isKilograms ? { weightT, isKilograms } : { weightT };
}

/** "34.18 t" */
export function formatWeight(weightT) {
  return i18n.t('units.tonnes', { value: WEIGHT_FORMAT.format(weightT) });
}

export function describeShortfall(loadedWeightT, deliveredWeightT) {
  return i18n.t('jobs.notice.shortfall', {
    shortfall: formatWeight(loadedWeightT - deliveredWeightT),
    loaded: formatWeight(loadedWeightT),
  });
}

/**
 * The weight that a proof's own weight is compared with.
 * @returns {{ name: 'planned' | 'loaded', weightT: number }}
 */
export function getReferenceWeight({ type, plannedWeightT, loadedWeightT }) {
  return type === 'offloading_receipt' && loadedWeightT
    ? { name: 'loaded', weightT: loadedWeightT }
    : { name: 'planned', weightT: plannedWeightT };
}

export function describeSurplus(loadedWeightT, deliveredWeightT) {
  return i18n.t('jobs.notice.surplus', {
    surplus: formatWeight(deliveredWeightT - loadedWeightT),
    loaded: formatWeight(loadedWeightT),
  });
}
