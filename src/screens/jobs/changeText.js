import { formatWeight } from '../../domain/weights';
import { i18n } from '../../i18n';
import { formatWindow } from '../../utils/dates';
import { formatCoordinates } from '../../utils/geography';
import { formatPhone } from '../../utils/phoneNumbers';

const VALUE_FORMATTERS = {
  plannedWeightT: formatWeight,
  window: formatWindow,
  contactPhone: formatPhone,
  location: ({ name, town }) => `${name}, ${town}`,
};

/** A value of the API's JobChange, whose `field` is such as "cargo" or "loading.window". */
export function formatFieldValue(field, value) {
  if (!value) return i18n.t('jobs.field.empty');
  return VALUE_FORMATTERS[field.split('.').at(-1)]?.(value) ?? value;
}

/** "Coal → Chrome". A site that kept its name and town is described by its address or pin. */
export function formatValueChange({ field, oldValue, newValue }) {
  const values = [oldValue, newValue];
  const texts = values.map((value) => formatFieldValue(field, value));
  if (texts[0] !== texts[1] || !field.endsWith('.location')) return texts.join(' → ');
  return values
    .map((site) => (oldValue.address === newValue.address ? formatCoordinates(site) : site.address))
    .join(' → ');
}
