import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';

/** "UTC+5:30" or "UTC−3" */
function formatUtcOffset(offsetMinutes) {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** "08:00", or null when the operating system does not list `timeZone`, for which Intl on Hermes throws. */
function formatTimeInZone(instant, timeZone) {
  try {
    return new Date(instant).toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  } catch {
    return null;
  }
}

/** Names both time zones when the phone's, in which a window is typed, differs from the organisation's. */
export default function TimeZoneNotice({ windowStart }) {
  const { t } = useTranslation();
  const { organisationName, timeZone, utcOffsetMinutes } = useCurrentUser();
  const phoneOffsetMinutes = dayjs().utcOffset();
  if (phoneOffsetMinutes === utcOffsetMinutes) return null;

  const startTime = windowStart && formatTimeInZone(windowStart, timeZone);
  const sentences = [
    t('sites.timeZone.difference', {
      organisationName,
      zoneName: timeZone.split('/').at(-1).replaceAll('_', ' '),
      phoneOffset: formatUtcOffset(phoneOffsetMinutes),
      organisationOffset: formatUtcOffset(utcOffsetMinutes),
    }),
    startTime && t('sites.timeZone.windowStart', { time: startTime }),
  ];
  return <Notice tone="warning" icon="globe-outline" text={sentences.filter(Boolean).join(' ')} />;
}
