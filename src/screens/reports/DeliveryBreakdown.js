import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, ProgressBar, Row, RowGroup, Text, Touchable } from '../../components/ui';
import { formatWeight } from '../../domain/weights';
import { spacing } from '../../theme/tokens';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { formatOnTimeShare, formatSiteTime } from './deliveryText';

const PAGE_SIZE = 20;

function BreakdownRow({ totals, maxWeightT, onPress }) {
  const { t } = useTranslation();
  const { name, deliveredWeightT, jobCount, missingWeightCount, unreviewedProofCount, shortfallT } = totals;
  const caveats = joinDetails(
    shortfallT > 0 && t('reports.breakdown.shortfall', { weight: formatWeight(shortfallT) }),
    missingWeightCount > 0 && t('reports.breakdown.missingWeight', { count: missingWeightCount }),
    unreviewedProofCount > 0 && t('reports.breakdown.unreviewed', { count: unreviewedProofCount }),
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="mono" style={styles.weight}>
          {formatWeight(deliveredWeightT)}
        </Text>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <ProgressBar label={name} fraction={maxWeightT > 0 ? deliveredWeightT / maxWeightT : 0} />
      <Text variant="small" color="textMuted">
        {joinDetails(
          t('reports.loads', { count: jobCount }),
          t('reports.breakdown.onTime', { share: formatOnTimeShare(totals) }),
          t('reports.breakdown.siteTime', { duration: preventLineBreaks(formatSiteTime(totals)) }),
        )}
        {caveats && `\n${caveats}`}
      </Text>
    </Touchable>
  );
}

/** Totals by transporter for an admin and by driver for a transporter, heaviest first. A row opens its loads. */
export default function DeliveryBreakdown({ report: { breakdown, breakdownBy }, onOpenLoads }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <RowGroup title={t(`reports.breakdown.${breakdownBy}`)}>
      {breakdown.slice(0, rowCount).map((totals) => (
        <BreakdownRow
          key={totals.id}
          totals={totals}
          maxWeightT={breakdown[0].deliveredWeightT}
          onPress={() => onOpenLoads({ [breakdownBy]: { id: totals.id, name: totals.name } })}
        />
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
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  name: { flex: 1 },
  weight: { flexShrink: 0 },
});
