import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListCard from '../../../components/ListCard';
import NavigationBar from '../../../components/NavigationBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import {
  Badge,
  Column,
  EmptyState,
  GroupedRow,
  GroupTitle,
  IconTile,
  ItemRow,
  RowGroupSkeleton,
} from '../../../components/ui';
import { formatMoney } from '../../../domain/money';
import { useCurrentUser } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import { formatDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatEndDate, formatLoadTotals } from './statementText';
import { useDrafts, useStatements } from './useStatements';

// Fits an amount in the millions on one line at 130% text size.
const MIN_AMOUNT_WIDTH = 144;

function DraftsCard({ list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderDraft({ transporterId, transporterName, loadCount, weightT, firstDeliveredAt }) {
    const waitingText = t('statements.since', { day: formatDay(firstDeliveredAt, { isInline: true }) });
    return (
      <ItemRow
        key={transporterId}
        leading={<IconTile icon="create-outline" />}
        title={transporterName}
        subtitle={`${formatLoadTotals(loadCount, weightT)}\n${waitingText}`}
        onPress={() => navigation.navigate('StatementDraft', { transporterId, transporterName })}
      />
    );
  }

  return (
    <Column gap="md" style={styles.drafts}>
      <GroupTitle>{t('statements.drafts')}</GroupTitle>
      <ListCard list={list} emptyText={t('statements.noDrafts')} renderRow={renderDraft} />
    </Column>
  );
}

function StatementRow({ statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVoid = statement.status === 'void';

  return (
    <ItemRow
      leading={
        isVoid ? (
          <IconTile icon="ban-outline" tone="neutral" />
        ) : (
          <IconTile icon="lock-closed-outline" tone="success" />
        )
      }
      title={formatMoney(statement.totalAmount, statement)}
      subtitle={`${joinDetails(statement.ref, statement.transporterName)}\n${formatEndDate(statement)}`}
      minTextWidth={MIN_AMOUNT_WIDTH}
      trailing={isVoid ? <Badge tone="error" label={t('statements.status.void')} /> : undefined}
      onPress={() => navigation.navigate('Statement', { statementId: statement.id })}
    />
  );
}

export default function StatementListScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const drafts = useDrafts();
  const statements = useStatements();
  const list = {
    ...statements,
    staleSince: drafts.staleSince ?? statements.staleSince,
    refetch: () => Promise.all([drafts.refetch(), statements.refetch()]),
  };

  return (
    <Screen header={<NavigationBar title={t('statements.title')} />}>
      <PagedList
        list={list}
        header={list.items && <DraftsCard list={drafts} />}
        renderItem={({ item, index }) => (
          <GroupedRow
            title={t('statements.status.closed')}
            isFirst={index === 0}
            isLast={index === list.items.length - 1}
          >
            <StatementRow statement={item} />
          </GroupedRow>
        )}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="cash-outline"
            title={t('statements.empty.title')}
            message={t(`statements.empty.${role}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  drafts: { marginBottom: spacing.sm },
});
