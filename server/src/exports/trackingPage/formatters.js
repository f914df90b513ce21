import { translateText } from '../../i18n/index.js';

const LOCALE_BY_LANGUAGE = { en: 'en-GB', hi: 'hi-IN' };
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAY_MS = 24 * 60 * 60 * 1000;

export function createTranslator(language) {
  return (key, parameters) => translateText(language, `trackingPage.${key}`, parameters);
}

/** Functions that format an instant in `timeZone`, whatever the zone of the server or the reader. */
export function createTimeFormatter(language, timeZone, currentTime) {
  const createFormat = (options) =>
    new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], { timeZone, ...options });
  const timeFormat = createFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const dayFormat = createFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const zoneParts = createFormat({ timeZoneName: 'shortGeneric' }).formatToParts(currentTime);
  // Canadian English writes YYYY-MM-DD.
  const isoDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
  const t = createTranslator(language);

  function getDayNumber(instant) {
    return Date.parse(isoDateFormat.format(new Date(instant))) / DAY_MS;
  }

  /** "16:20" */
  function formatTime(instant) {
    return timeFormat.format(new Date(instant));
  }

  /** "today" or "Sat 9 Jan" */
  function formatDay(instant) {
    const key = RELATIVE_DAY_KEYS[getDayNumber(instant) - getDayNumber(currentTime)];
    return key ? t(`days.${key}`) : dayFormat.format(new Date(instant));
  }

  function formatDayAndTime(instant) {
    return `${formatDay(instant)} ${formatTime(instant)}`;
  }

  /** Omits the day when it is that of `referenceInstant`. */
  function formatInstant(instant, referenceInstant = currentTime) {
    return getDayNumber(instant) === getDayNumber(referenceInstant)
      ? formatTime(instant)
      : formatDayAndTime(instant);
  }

  const zoneName = zoneParts.find(({ type }) => type === 'timeZoneName').value;
  return { zoneName, formatTime, formatDay, formatDayAndTime, formatInstant };
}
