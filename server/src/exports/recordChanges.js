import { normalizeLine } from '../domain/text.js';
import { COLORS } from './pdfLayout.js';
import { formatCoordinates, formatInstant, formatTonnes, formatWindow } from './recordText.js';

const FIELD_LABELS = {
  cargo: 'Cargo',
  plannedWeightT: 'Planned weight',
  vehicleReg: 'Truck',
  trailerReg: 'Trailer',
  manualDelivery: 'Counted as delivered',
  loading: 'Loading',
  offloading: 'Offloading',
  location: 'site',
  window: 'window',
  contactRole: 'contact',
  contactPhone: 'phone',
  instructions: 'instructions',
};

const VALUE_FORMATTERS = {
  plannedWeightT: formatTonnes,
  manualDelivery: formatInstant,
  window: formatWindow,
  location: (site) => `${site.name}, ${site.address} (${formatCoordinates(site)})`,
};

// A row must fit on one page.
const MAX_VALUE_LENGTH = 300;

function describeValue(value, unitName, timeZone) {
  if (!value) return '–';
  const codePoints = [...normalizeLine(VALUE_FORMATTERS[unitName]?.(value, timeZone) ?? value)];
  return codePoints.slice(0, MAX_VALUE_LENGTH).join('') + (codePoints.length > MAX_VALUE_LENGTH ? '…' : '');
}

/** The table cells of the contract's `JobChange`. */
export function describeChange({ field, oldValue, newValue, at, byUserName, isAfterDeparture }, timeZone) {
  const fieldNames = field.split('.');
  return [
    [
      { text: fieldNames.map((name) => FIELD_LABELS[name]).join(' '), variant: 'strong' },
      { text: `By ${byUserName}`, variant: 'caption' },
      {
        text: isAfterDeparture ? 'After the truck had left' : null,
        variant: 'caption',
        color: COLORS.warning,
      },
    ],
    [{ text: formatInstant(at, timeZone) }],
    [{ text: describeValue(oldValue, fieldNames.at(-1), timeZone), color: COLORS.textMuted }],
    [{ text: describeValue(newValue, fieldNames.at(-1), timeZone) }],
  ];
}
