import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import NavigationBar from '../../../components/NavigationBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import ColumnsCard from '../../../components/spreadsheets/ColumnsCard';
import {
  Button,
  Chip,
  ChipRow,
  ErrorNotice,
  GroupedRow,
  Notice,
  ProgressBar,
  Text,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { joinDetails } from '../../../utils/text';
import DifferenceCard from './DifferenceCard';
import MatchSummary from './MatchSummary';
import TicketRow from './TicketRow';
import { groupRowsByStatus, hasRequiredColumns, TICKET_STATUSES } from './ticketRows';

const COLUMN_FIELDS = ['ticketNo', 'weightT', 'vehicleReg', 'firstWeightT', 'secondWeightT'];
const EXPLAINED_STATUSES = ['only_in_file', 'only_in_app'];

function MatchFooter({ pendingRows, acceptance, onRestart }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, variables, sentFraction, error } = acceptance;

  if (pendingRows.length === 0 && !isPending) {
    return (
      <Button
        variant="secondary"
        icon="document-attach-outline"
        label={t('tickets.restart')}
        onPress={onRestart}
      />
    );
  }
  const label = t('tickets.accept', { count: (isPending ? variables : pendingRows).length });
  return (
    <>
      <ErrorNotice error={error} />
      {isPending && <ProgressBar label={label} fraction={sentFraction} />}
      <Button
        icon="checkmark-done"
        label={label}
        isLoading={isPending}
        onPress={() =>
          mutate(pendingRows, { onSuccess: (count) => showSuccess(t('tickets.accepted', { count })) })
        }
      />
    </>
  );
}

/** `match` comes from useTicketMatch. */
export default function MatchResults({ selection, match, onRestart }) {
  const { t } = useTranslation();
  const { spreadsheet, rows } = match;
  const discardGuard = useDiscardGuard(false, { isSaving: match.acceptance.isPending });
  const [chosenStatus, setChosenStatus] = useState(null);
  const rowsByStatus = useMemo(() => groupRowsByStatus(rows), [rows]);
  const statuses = TICKET_STATUSES.filter((value) => rowsByStatus[value].length > 0);
  const status = statuses.includes(chosenStatus) ? chosenStatus : statuses[0];
  const { columns } = spreadsheet.preview;
  const isReadable = hasRequiredColumns(columns);

  const requiredFields =
    columns.firstWeightT && columns.secondWeightT ? ['ticketNo'] : ['ticketNo', 'weightT'];
  const columnsCard = (
    <ColumnsCard
      fields={COLUMN_FIELDS.map((name) => ({
        name,
        label: t(`tickets.field.${name}`),
        isRequired: requiredFields.includes(name),
      }))}
      spreadsheet={spreadsheet}
    />
  );
  const listHeader = (
    <>
      <MatchSummary rowsByStatus={rowsByStatus} hasVehicleColumn={Boolean(columns.vehicleReg)} />
      <ChipRow label={t('tickets.outcome')}>
        {statuses.map((value) => (
          <Chip
            key={value}
            variant="filter"
            label={t(`tickets.status.${value}`, { rowCount: rowsByStatus[value].length })}
            isSelected={value === status}
            onPress={() => setChosenStatus(value)}
          />
        ))}
      </ChipRow>
      {EXPLAINED_STATUSES.includes(status) && (
        <Text variant="small" color="textMuted">
          {t(`tickets.statusHint.${status}`)}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      header={
        <NavigationBar
          isForm
          title={t('tickets.title')}
          subtitle={joinDetails(spreadsheet.fileName, selection.siteName)}
        />
      }
      footer={
        <MatchFooter
          pendingRows={rowsByStatus.matched.filter(({ proof }) => proof.review === 'pending')}
          acceptance={match.acceptance}
          onRestart={onRestart}
        />
      }
    >
      {isReadable && status ? (
        <PagedList
          list={{ items: rowsByStatus[status], refetch: spreadsheet.readAgain }}
          header={listHeader}
          keyExtractor={(row) => String(row.rowNumber ?? row.proofId)}
          getItemType={(row) => row.status}
          renderItem={({ item, index }) =>
            item.status === 'different' ? (
              <DifferenceCard row={item} onOpen={match.watchRow} onWeightChanged={match.recordWeight} />
            ) : (
              <GroupedRow isFirst={index === 0} isLast={index === rowsByStatus[status].length - 1}>
                <TicketRow row={item} onOpen={match.watchRow} />
              </GroupedRow>
            )
          }
          ListFooterComponent={columnsCard}
        />
      ) : (
        <ScrollBody>
          {isReadable && <Notice tone="warning" text={t('spreadsheets.fileErrors.spreadsheet_empty')} />}
          {columnsCard}
        </ScrollBody>
      )}
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
