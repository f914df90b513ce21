import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getIssueWarning, getLateWarning, getNoSignalWarning } from '../../components/jobs/warningBadges';
import PunctualityBadge from '../../components/map/PunctualityBadge';
import VehicleStatus from '../../components/map/VehicleStatus';
import { Avatar, Button, Icon, IconButton, Row, Touchable } from '../../components/ui';
import { CONDITION_APPEARANCES, formatCondition, listVehicleConditions } from '../../domain/map/vehicles';
import { useExternalApps } from '../../hooks/useExternalApps';
import { sizes, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import DriverSummary from './DriverSummary';
import MapCard from './MapCard';
import VehicleLocationRow from './VehicleLocationRow';

function useCallAction({ driverPhone }) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();
  return { icon: 'call-outline', label: t('map.vehicles.call'), onPress: () => callPhone(driverPhone) };
}

function listOtherJobBadges(otherJobs = []) {
  return otherJobs.flatMap((job) =>
    listVehicleConditions(job).map((condition) => ({
      ...CONDITION_APPEARANCES[condition],
      label: joinDetails(job.ref, formatCondition(condition)),
    })),
  );
}

function ActionButton(props) {
  return <Button variant="secondary" size="medium" style={styles.action} {...props} />;
}

function CloseButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('common.close')}
      onPress={onPress}
      style={styles.close}
    />
  );
}

function RegularHeader({ job, onClose }) {
  return (
    <Row gap="md">
      <Avatar name={job.driverName} />
      <DriverSummary job={job}>
        <PunctualityBadge job={job} />
      </DriverSummary>
      {onClose && <CloseButton onPress={onClose} />}
    </Row>
  );
}

/** Replaces the row of actions: the summary opens the job, which has the chat. */
function CompactHeader({ job, onClose, onOpenJob }) {
  const { t } = useTranslation();
  const callAction = useCallAction(job);

  return (
    <Row gap="md">
      {onOpenJob ? (
        <Touchable
          aria-label={joinDetails(t('map.vehicles.openJob'), job.driverName)}
          onPress={onOpenJob}
          style={styles.summaryButton}
        >
          <DriverSummary job={job}>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </DriverSummary>
        </Touchable>
      ) : (
        <DriverSummary job={job} />
      )}
      {job.driverPhone && <IconButton tone="info" {...callAction} />}
      {onClose && <CloseButton onPress={onClose} />}
    </Row>
  );
}

function VehicleActions({ job, onOpenJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callAction = useCallAction(job);

  return (
    <Row canWrap>
      {job.driverPhone && <ActionButton {...callAction} />}
      <ActionButton
        icon="chatbubble-outline"
        label={t('map.vehicles.chat')}
        onPress={() => navigation.navigate('Chat', { jobId: job.id })}
      />
      {onOpenJob && <ActionButton variant="primary" label={t('map.vehicles.openJob')} onPress={onOpenJob} />}
    </Row>
  );
}

/** The staff's card for a live job in progress. The Map tab passes `otherJobs`, `onClose` and `onOpenJob`. */
export default function VehicleCard({ job, otherJobs, layers, isCompact, onClose, onOpenJob }) {
  const Header = isCompact ? CompactHeader : RegularHeader;
  const warnings = [
    getIssueWarning(job),
    getNoSignalWarning(job),
    isCompact ? getLateWarning(job) : null,
    ...listOtherJobBadges(otherJobs),
  ];

  return (
    <MapCard style={isCompact && styles.compactCard}>
      <Header job={job} onClose={onClose} onOpenJob={onOpenJob} />
      <VehicleLocationRow key={job.id} job={job} stops={layers.stops} />
      <VehicleStatus job={job} layers={layers} warnings={warnings} />
      {!isCompact && <VehicleActions job={job} onOpenJob={onOpenJob} />}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.md },
  summaryButton: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  close: { marginHorizontal: -spacing.md },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
