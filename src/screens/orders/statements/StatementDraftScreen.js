import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../../components/forms/FormDateField';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StaleDataNotice from '../../../components/StaleDataNotice';
import {
  Badge,
  Button,
  ErrorState,
  IconTile,
  ItemRow,
  Notice,
  RowGroup,
  RowGroupSkeleton,
} from '../../../components/ui';
import { useOrganisationDate } from '../../../hooks/useOrganisationDate';
import { useIsAdmin } from '../../../hooks/useSession';
import MatchTicketsRow from '../tickets/MatchTicketsRow';
import CloseStatementSheet from './CloseStatementSheet';
import StatementFigures from './StatementFigures';
import StatementLinesRow from './StatementLinesRow';
import { formatLoadTotals } from './statementText';
import { useDraft } from './useStatements';

const EXCLUSION_ICONS = {
  no_order: 'layers-outline',
  no_rate: 'pricetag-outline',
  rejected_proof: 'close-circle-outline',
  unreviewed_proof: 'hourglass-outline',
  missing_proof: 'document-outline',
  missing_weight: 'scale-outline',
  duplicate_ticket: 'copy-outline',
  duplicate_file: 'images-outline',
};

function DraftBody({ query: { data: draft, error, refetch } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();

  if (!draft) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RowGroupSkeleton rowCount={4} />;
  }
  const { transporterId, transporterName, endDate, exclusions } = draft;

  return (
    <>
      <StatementFigures figures={draft} />
      {exclusions.length > 0 && (
        <RowGroup title={t('statements.excluded')}>
          {exclusions.map(({ reason, loadCount, weightT }) => (
            <ItemRow
              key={reason}
              leading={<IconTile icon={EXCLUSION_ICONS[reason]} tone="warning" />}
              title={t(`statements.reason.${reason}.title`)}
              subtitle={formatLoadTotals(loadCount, weightT)}
              onPress={() =>
                navigation.navigate('ExcludedLoads', { transporterId, transporterName, endDate, reason })
              }
            />
          ))}
        </RowGroup>
      )}
      {draft.loadCount > 0 && <StatementLinesRow figures={draft} />}
      {isAdmin && exclusions.some(({ reason }) => reason === 'unreviewed_proof') && <MatchTicketsRow />}
      {!isAdmin && <Notice tone="info" text={t('statements.draftNotice')} />}
    </>
  );
}

/** Params: `transporterId` and `transporterName`. */
export default function StatementDraftScreen({ route }) {
  const { t } = useTranslation();
  const { transporterId, transporterName } = route.params;
  const isAdmin = useIsAdmin();
  const { control } = useForm({ defaultValues: { endDate: useOrganisationDate() } });
  const query = useDraft({ transporterId, endDate: useWatch({ control, name: 'endDate' }) });
  // A copy, so that a refetch cannot change the total that the admin is confirming.
  const [confirmedDraft, setConfirmedDraft] = useState(null);

  const header = (
    <NavigationBar
      title={transporterName}
      subtitle={t('statements.next')}
      actions={<Badge tone="neutral" label={t('statements.status.draft')} />}
    />
  );
  const footer = isAdmin && (
    <Button
      icon="lock-closed"
      label={t('statements.close.action')}
      isDisabled={!query.data?.loadCount}
      onPress={() => setConfirmedDraft(query.data)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <FormDateField
          control={control}
          name="endDate"
          mode="date"
          label={t('statements.endDate')}
          requiredText={t('reports.period.required')}
        />
        <DraftBody query={query} />
      </ScrollBody>
      {confirmedDraft && (
        <CloseStatementSheet draft={confirmedDraft} onClose={() => setConfirmedDraft(null)} />
      )}
    </Screen>
  );
}
