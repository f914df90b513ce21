import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { EmptyState, ErrorState, RowGroupSkeleton } from '../../../components/ui';
import { MAX_PERIOD_DAYS } from '../../../domain/limits';
import { useOrganisationDate } from '../../../hooks/useOrganisationDate';
import { useCurrentUser } from '../../../hooks/useSession';
import { getDateAtOffset } from '../../../utils/dates';
import { clampValue } from '../../../utils/numbers';
import { getPresetPeriod } from '../../reports/reportPeriods';
import MatchResults from './MatchResults';
import MatchSetup from './MatchSetup';
import { useTicketMatch, useTicketSites } from './useTicketMatch';

/** From the start of the month of the site's oldest pending ticket, or else of this month, to today. */
function getDefaultPeriod({ firstPendingAt }, currentDate, utcOffsetMinutes) {
  if (!firstPendingAt) return getPresetPeriod('thisMonth', currentDate);
  const { startDate } = getPresetPeriod(
    'thisMonth',
    getDateAtOffset(Date.parse(firstPendingAt), utcOffsetMinutes),
  );
  const dayCount = clampValue(dayjs(currentDate).diff(startDate, 'day'), 0, MAX_PERIOD_DAYS - 1);
  return { startDate, endDate: dayjs(startDate).add(dayCount, 'day').format('YYYY-MM-DD') };
}

function TicketMatch({ sites, onRestart }) {
  const currentDate = useOrganisationDate();
  const { utcOffsetMinutes } = useCurrentUser();
  const getSelection = (site) => ({
    type: site.type,
    siteName: site.siteName,
    ...getDefaultPeriod(site, currentDate, utcOffsetMinutes),
  });
  const [selection, setSelection] = useState(() => getSelection(sites[0]));
  const match = useTicketMatch(selection);

  if (match.rows) return <MatchResults selection={selection} match={match} onRestart={onRestart} />;
  return (
    <MatchSetup
      key={selection.type + selection.siteName}
      sites={sites}
      selection={selection}
      spreadsheet={match.spreadsheet}
      onSelectSite={(site) => setSelection(getSelection(site))}
      onChangePeriod={(period) => setSelection({ ...selection, ...period })}
    />
  );
}

function TicketSitesLoader({ matchNumber, onRestart }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useTicketSites(matchNumber);
  if (data?.items.length > 0) return <TicketMatch sites={data.items} onRestart={onRestart} />;

  return (
    <Screen header={<NavigationBar isForm title={t('tickets.title')} />}>
      <ScrollBody>
        {data && (
          <EmptyState
            icon="receipt-outline"
            title={t('tickets.empty.title')}
            message={t('tickets.empty.message')}
          />
        )}
        {!data &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <RowGroupSkeleton rowCount={3} />)}
      </ScrollBody>
    </Screen>
  );
}

export default function MatchTicketsScreen() {
  const [matchNumber, setMatchNumber] = useState(1);
  return (
    <TicketSitesLoader
      key={matchNumber}
      matchNumber={matchNumber}
      onRestart={() => setMatchNumber(matchNumber + 1)}
    />
  );
}
