import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Notice, Row, Text, Touchable } from '../../../components/ui';
import { useIsShortWindow } from '../../../components/ui/useIsShortWindow';
import { WEIGHED_PROOF_TYPES } from '../../../domain/proofs';
import { sizes, spacing } from '../../../theme/tokens';
import { formatTimestamp } from '../../../utils/dates';
import { formatDistance, SITE_RADIUS_M } from '../../../utils/geography';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import ProofWeights from './ProofWeights';

function SiteDistanceBadge({ proof: { siteDistanceM, isFarFromSite } }) {
  const { t } = useTranslation();
  if (siteDistanceM === undefined) return null;
  if (siteDistanceM === null) return <Badge tone="neutral" label={t('jobs.timeline.noLocation')} />;
  if (siteDistanceM <= SITE_RADIUS_M) {
    return <Badge tone="success" icon="location" label={t('review.atSite')} />;
  }
  return (
    <Badge
      tone={isFarFromSite ? 'warning' : 'neutral'}
      icon="location"
      label={t('review.awayFromSite', { distance: formatDistance(siteDistanceM) })}
    />
  );
}

function TicketRow({ proof: { ticketNo, receivedBy }, onCorrect }) {
  const { t } = useTranslation();
  const text = joinDetails(
    ticketNo ? t('proofs.ticket', { ticketNo }) : t('review.ticket.missing'),
    receivedBy && t('proofs.receivedBy', { name: receivedBy }),
  );
  return (
    <Row justify="space-between" style={onCorrect && styles.editableRow}>
      <Text variant="small" color={ticketNo ? 'text' : 'textMuted'}>
        {text}
      </Text>
      {onCorrect && (
        <Button
          variant="link"
          size="inline"
          label={t(ticketNo ? 'review.ticket.action' : 'common.add')}
          aria-label={t('review.ticket.title')}
          onPress={onCorrect}
        />
      )}
    </Row>
  );
}

export default function ProofFacts({ proof, onCorrectWeight, onCorrectTicket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWeighed = WEIGHED_PROOF_TYPES.includes(proof.type);
  const weights = isWeighed && <ProofWeights proof={proof} onCorrect={onCorrectWeight} />;
  // A short window shows only the card's first row below the file.
  const areWeightsFirst = useIsShortWindow();

  return (
    <Card style={styles.card}>
      {areWeightsFirst && weights}
      <Touchable
        onPress={() => navigation.navigate('JobDetail', { jobId: proof.jobId }, { pop: true })}
        style={styles.heading}
      >
        <Row gap="xs" justify="space-between" canWrap>
          <Text variant="subheading">{t(`proofs.type.${proof.type}`)}</Text>
          <SiteDistanceBadge proof={proof} />
        </Row>
        <Text variant="small" color="textMuted">
          <Text variant="smallStrong" color="info">
            {proof.jobRef}
          </Text>
          {' · '}
          {joinDetails(
            proof.vehicleReg,
            preventLineBreaks(formatTimestamp(proof.createdAt)),
            proof.uploadedByName,
          )}
        </Text>
      </Touchable>
      {!areWeightsFirst && weights}
      {isWeighed && <TicketRow proof={proof} onCorrect={onCorrectTicket} />}
      {proof.note && <Notice icon="chatbox-outline" text={proof.note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  // The button's touch target overlaps the card's gap and padding.
  editableRow: { marginVertical: -spacing.sm },
  heading: { gap: spacing.xxs, minHeight: sizes.touchTarget },
});
