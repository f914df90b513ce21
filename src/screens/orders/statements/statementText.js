import { formatRate } from '../../../domain/money';
import { formatWeight } from '../../../domain/weights';
import { i18n } from '../../../i18n';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatMinutes } from '../orderText';

/** "71 loads · 2,410.2 t" */
export function formatLoadTotals(loadCount, weightT) {
  return joinDetails(i18n.t('reports.loads', { count: loadCount }), formatWeight(weightT));
}

/** "Loads up to 31 Dec 2026" */
export function formatEndDate({ endDate }) {
  return i18n.t('statements.upTo', { date: formatDate(endDate) });
}

/** "2,410.2 t at R 410" or "18 h standing at R 350", for a StatementCharge. */
export function describeCharge({ kind, rate, weightT, minutes }, currencyFields) {
  const quantity = kind === 'haulage' ? formatWeight(weightT) : formatMinutes(minutes);
  return i18n.t(`statements.charge.${kind}`, { quantity, rate: formatRate(rate, currencyFields) });
}
