import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, ItemRow, RowGroup, Sheet, ValueRow } from '../../../components/ui';
import { formatMoney } from '../../../domain/money';
import { useIsAdmin } from '../../../hooks/useSession';
import { useSheetLock } from '../../../hooks/useSheetLock';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatMinutes } from '../orderText';
import AmountRow from './AmountRow';
import { describeCharge } from './statementText';
import { useStandingWaiver } from './useStatements';

function listStandingSites(line) {
  return [
    { site: 'loading', minutes: line.loadingStandingMinutes, isWaived: line.isLoadingStandingWaived },
    {
      site: 'offloading',
      minutes: line.offloadingStandingMinutes,
      isWaived: line.isOffloadingStandingWaived,
    },
  ].filter(({ minutes }) => minutes > 0);
}

function StandingSites({ line, isDraft }) {
  const { t } = useTranslation();
  const canWaive = useIsAdmin() && isDraft;
  const { mutate: setWaiver, isPending, variables, error } = useStandingWaiver(line.id);
  useSheetLock(isPending);
  const standingSites = listStandingSites(line);
  if (standingSites.length === 0) return null;

  function renderStandingSite({ site, minutes, isWaived }) {
    const title = t(`statements.standingAt.${site}`, { duration: formatMinutes(minutes) });
    const label = t(isWaived ? 'statements.restore' : 'statements.waive');
    const button = canWaive && (
      <Button
        variant="secondary"
        size="pill"
        label={label}
        aria-label={`${label}: ${title}`}
        isLoading={isPending && variables.site === site}
        onPress={() => setWaiver({ site, isWaived: !isWaived })}
      />
    );
    return (
      <ItemRow
        key={site}
        title={title}
        subtitle={t(isWaived ? 'statements.waived' : 'statements.beyondFreeTime')}
        trailing={button}
      />
    );
  }

  return (
    <>
      <RowGroup title={t('statements.lines.standing.tab')}>{standingSites.map(renderStandingSite)}</RowGroup>
      <ErrorNotice error={error} />
    </>
  );
}

/** How a load's amount is made up. In a draft, an admin can waive its standing time. */
export default function StatementLineSheet({ line, currencyFields, isDraft, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const haulage = { kind: 'haulage', rate: line.ratePerT, weightT: line.paidWeightT };
  const standing = { kind: 'standing', rate: line.standingRatePerHour, minutes: line.paidStandingMinutes };

  function openJob() {
    onClose();
    navigation.navigate('JobDetail', { jobId: line.id });
  }

  return (
    <Sheet
      title={line.jobRef}
      message={joinDetails(line.orderRef, line.cargo, formatDate(line.deliveredAt))}
      onClose={onClose}
    >
      <RowGroup>
        <AmountRow
          label={describeCharge(haulage, currencyFields)}
          value={formatMoney(line.haulageAmount, currencyFields)}
        />
        {standing.minutes > 0 && (
          <AmountRow
            label={describeCharge(standing, currencyFields)}
            value={formatMoney(line.standingAmount, currencyFields)}
          />
        )}
        {standing.minutes > 0 && (
          <ValueRow label={t('statements.lineTotal')} value={formatMoney(line.amount, currencyFields)} />
        )}
        <ValueRow
          label={t('orders.paidOn')}
          value={t(`orders.basis.${line.paidWeightBasis}`)}
          valueVariant="bodyStrong"
        />
      </RowGroup>
      <StandingSites line={line} isDraft={isDraft} />
      <Button
        variant="secondary"
        size="medium"
        icon="cube-outline"
        label={t('statements.openJob')}
        onPress={openJob}
      />
    </Sheet>
  );
}
