import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { formatLocationDescription } from '../i18n/locationText.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const WEIGHT_FORMAT = new Intl.NumberFormat('en', { minimumFractionDigits: 2, maximumFractionDigits: 3 });

const UNKNOWN_VALUE = '–';

export const STATUS_TEXTS = {
  assigned: 'Assigned',
  accepted: 'Accepted',
  en_route_to_load: 'Driving to loading',
  at_loading: 'Arrived at loading',
  loaded: 'Loaded',
  en_route_to_offload: 'Driving to offloading',
  at_offloading: 'Arrived at offloading',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export function formatInstant(instant, timeZone) {
  return dayjs(instant).tz(timeZone).format('D MMM YYYY, HH:mm');
}

export function formatWindow({ windowStart, windowEnd }, timeZone) {
  const [startText, endText] = [windowStart, windowEnd].map((instant) => formatInstant(instant, timeZone));
  const [endDate, endTime] = endText.split(', ');
  return `${startText} to ${startText.startsWith(endDate) ? endTime : endText}`;
}

export function formatTonnes(weightT) {
  return weightT === null ? UNKNOWN_VALUE : `${WEIGHT_FORMAT.format(weightT)} t`;
}

export function formatMinutes(minutes) {
  if (minutes === null) return UNKNOWN_VALUE;
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatCoordinates({ lat, lng }) {
  return lat === null ? 'No location' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "18 km north of Ermelo", or null for a record without a location. */
export function formatLocation({ locationDescription }) {
  return locationDescription && formatLocationDescription('en', locationDescription);
}

/** Turns `load_problem` into "Load problem". */
export function formatEnumValue(value) {
  return value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function formatSiteDistance(distanceM) {
  return `${Math.round(distanceM / 1000)} km from the site`;
}
