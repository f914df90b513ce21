import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, ProgressBar, Row, RowGroup, Text } from '../../components/ui';
import { formatWeight } from '../../domain/weights';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { formatOnTimeShare, formatSiteTime } from './deliveryText';

const PAGE_SIZE = 20;

function BreakdownRow({ totals, maxWeightT }) {
  const { t } = useTranslation();
  const { name, deliveredWeightT, jobCount, missingWeightCount, unreviewedProofCount, shortfallT } = totals;
  const caveats = joinDetails(
    shortfallT > 0 && t('reports.breakdown.shortfall', { weight: formatWeight(shortfallT) }),
    missingWeightCount > 0 && t('reports.breakdown.missingWeight', { count: missingWeightCount }),
    unreviewedProofCount > 0 && t('reports.breakdown.unreviewed', { count: unreviewedProofCount }),
  );

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md" justify="space-between">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="mono" style={styles.weight}>
          {formatWeight(deliveredWeightT)}
        </Text>
      </Row>
      <ProgressBar label={name} fraction={maxWeightT > 0 ? deliveredWeightT / maxWeightT : 0} />
      <Text variant="small" color="textMuted">
        {joinDetails(
          t('reports.loads', { count: jobCount }),
          t('reports.breakdown.onTime', { share: formatOnTimeShare(totals) }),
          t('reports.breakdown.siteTime', { duration: formatSiteTime(totals) }),
        )}
        {caveats && `\n${caveats}`}
      </Text>
    </Column>
  );
}

/** Totals by transporter for an admin and by driver for a transporter, heaviest first. */
export default function DeliveryBreakdown({ report: { breakdown, breakdownBy } }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <RowGroup title={t(`reports.breakdown.${breakdownBy}`)}>
      {breakdown.slice(0, rowCount).map((totals) => (
        <BreakdownRow key={totals.id} totals={totals} maxWeightT={breakdown[0].deliveredWeightT} />
      ))}
      {breakdown.length > rowCount && (
        <Button
          variant="link"
          size="medium"
          icon="chevron-down"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  weight: { flexShrink: 0 },
});
