import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import NavigationBar from '../../../components/NavigationBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import {
  EmptyState,
  GroupedRow,
  Row,
  RowGroupSkeleton,
  SegmentTabs,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatMoney } from '../../../domain/money';
import { formatWeight } from '../../../domain/weights';
import { spacing } from '../../../theme/tokens';
import { formatDay } from '../../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { formatMinutes } from '../orderText';
import StatementLineSheet from './StatementLineSheet';
import { formatEndDate } from './statementText';
import { useStatementLines } from './useStatements';

function LineRow({ line, currencyFields, onPress }) {
  const { t } = useTranslation();
  const ticketNumbers = [line.loadingTicketNo, line.offloadingTicketNo].filter(Boolean);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row justify="space-between" canWrap>
        <Text variant="bodyStrong">{line.jobRef}</Text>
        <Text variant="mono">{formatMoney(line.amount, currencyFields)}</Text>
      </Row>
      <Text variant="small" color="textMuted">
        {joinDetails(
          formatDay(line.deliveredAt),
          line.vehicleReg,
          preventLineBreaks(formatWeight(line.paidWeightT)),
          line.paidStandingMinutes > 0 &&
            preventLineBreaks(
              t('statements.standing', { duration: formatMinutes(line.paidStandingMinutes) }),
            ),
        )}
        {ticketNumbers.length > 0 &&
          `\n${t('statements.tickets', { count: ticketNumbers.length, numbers: ticketNumbers.join(', ') })}`}
      </Text>
    </Touchable>
  );
}

/** Params: `transporterId`, `transporterName`, `endDate`, `currency`, `currencySymbol`, and `statementId` unless it is a draft. */
export default function StatementLinesScreen({ route }) {
  const { t } = useTranslation();
  const { statementId, transporterId, transporterName, endDate, ...currencyFields } = route.params;
  const [segment, setSegment] = useState('all');
  const [openLineId, setOpenLineId] = useState(null);
  const source = statementId ? { statementId } : { transporterId, endDate };
  const list = useStatementLines(segment === 'standing' ? { ...source, hasStandingTime: true } : source);
  const openLine = list.items?.find(({ id }) => id === openLineId);

  const header = (
    <NavigationBar title={transporterName} subtitle={formatEndDate({ endDate })}>
      <SegmentTabs
        tabs={['all', 'standing'].map((value) => ({ value, label: t(`statements.lines.${value}.tab`) }))}
        value={segment}
        onChange={setSegment}
      />
    </NavigationBar>
  );

  return (
    <Screen header={header}>
      <PagedList
        key={segment}
        list={list}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === list.items.length - 1}>
            <LineRow line={item} currencyFields={currencyFields} onPress={() => setOpenLineId(item.id)} />
          </GroupedRow>
        )}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="list"
            title={t(`statements.lines.${segment}.emptyTitle`)}
            message={t(`statements.lines.${segment}.emptyMessage`)}
          />
        }
      />
      {openLine && (
        <StatementLineSheet
          line={openLine}
          currencyFields={currencyFields}
          isDraft={!statementId}
          onClose={() => setOpenLineId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
});
