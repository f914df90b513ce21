import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, ItemRow } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import StackedBar from '../StackedBar';

export default function MatchSummary({ rowsByStatus, hasVehicleColumn }) {
  const { t } = useTranslation();
  const matchedCount = rowsByStatus.matched.length;
  const differentCount = rowsByStatus.different.length;
  const unmatchedCount = rowsByStatus.only_in_file.length + rowsByStatus.invalid.length;
  const acceptedCount = rowsByStatus.matched.filter(({ proof }) => proof.review === 'accepted').length;
  const matchLines = [
    t(hasVehicleColumn ? 'tickets.sameWithVehicle' : 'tickets.same'),
    acceptedCount > 0 && t('tickets.acceptedCount', { acceptedCount }),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <ItemRow
        leading={
          matchedCount > 0 ? (
            <IconTile icon="checkmark-done" tone="success" />
          ) : (
            <IconTile icon="help" tone="warning" />
          )
        }
        title={t('tickets.summary', { matchedCount, count: matchedCount + differentCount + unmatchedCount })}
        subtitle={matchedCount > 0 ? matchLines.join('\n') : t('tickets.noMatchHint')}
      />
      <StackedBar
        parts={[
          { value: matchedCount, color: 'success' },
          { value: differentCount, color: 'accent' },
          { value: unmatchedCount, color: 'danger' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
});
