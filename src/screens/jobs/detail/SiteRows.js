import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Sheet, Text, Touchable } from '../../../components/ui';
import { formatJobStatus } from '../../../domain/jobText';
import { findValidProof, getRequiredProofType } from '../../../domain/proofs';
import { formatWeight } from '../../../domain/weights';
import { useTheme } from '../../../hooks/useTheme';
import { i18n } from '../../../i18n';
import { radii, spacing } from '../../../theme/tokens';
import { formatTimestamp, formatWindow } from '../../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import SiteDetails from './SiteDetails';

const SYMBOL_SIZE = 14;
const SYMBOL_OFFSET = spacing.md;

/** The step that ends the vehicle's visit to each site, and the weight that it records. */
const COMPLETIONS = {
  loading: { status: 'loaded', weightField: 'loadedWeightT' },
  offloading: { status: 'delivered', weightField: 'deliveredWeightT' },
};

/** The site's town and window, or what was loaded or delivered there. */
function describeVisit(job, siteField) {
  const { status, weightField } = COMPLETIONS[siteField];
  const completedAt =
    (status === 'delivered' && job.deliveredAt) || job.events.find((event) => event.to === status)?.at;
  if (!completedAt) return joinDetails(job[siteField].town, formatWindow(job[siteField]));

  const ticketNo = findValidProof(job.proofs, getRequiredProofType(status))?.ticketNo;
  return joinDetails(
    `${formatJobStatus({ status })} ${formatTimestamp(completedAt)}`,
    job[weightField] && formatWeight(job[weightField]),
    ticketNo && preventLineBreaks(i18n.t('proofs.ticket', { ticketNo })),
  );
}

/** The site's map symbol, with its half of the line that joins the two rows. */
function SiteRail({ isLoadingSite }) {
  const { colors } = useTheme();

  return (
    <View style={styles.rail}>
      <View
        style={[
          styles.line,
          isLoadingSite ? styles.lineDown : styles.lineUp,
          { backgroundColor: colors.track },
        ]}
      />
      <View
        style={[
          styles.symbol,
          isLoadingSite ? [styles.ring, { borderColor: colors.primary }] : { backgroundColor: colors.text },
        ]}
      />
    </View>
  );
}

/** Both sites in brief. A row opens its site's details. */
export default function SiteRows({ job }) {
  const { t } = useTranslation();
  const [openSiteField, setOpenSiteField] = useState(null);

  return (
    <Card style={styles.card}>
      {Object.keys(COMPLETIONS).map((siteField) => (
        <Touchable key={siteField} onPress={() => setOpenSiteField(siteField)} style={styles.row}>
          <SiteRail isLoadingSite={siteField === 'loading'} />
          <Column flex={1} gap="xxs" style={styles.text}>
            <Text variant="bodyStrong">{job[siteField].name}</Text>
            <Text variant="small" color="textMuted">
              {describeVisit(job, siteField)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
      ))}
      {openSiteField && (
        <Sheet title={t(`jobs.field.${openSiteField}.location`)} onClose={() => setOpenSiteField(null)}>
          <SiteDetails site={job[openSiteField]} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { paddingVertical: spacing.sm },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, marginTop: SYMBOL_OFFSET, borderRadius: spacing.xs },
  ring: { borderWidth: 4, borderRadius: radii.pill },
  line: { position: 'absolute', width: 2 },
  lineDown: { top: SYMBOL_OFFSET + SYMBOL_SIZE + spacing.xs, bottom: 0 },
  lineUp: { top: 0, height: SYMBOL_OFFSET - spacing.xs },
});
