import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findDistantSite } from '../../domain/jobs';
import { formatJobSubtitle } from '../../domain/jobText';
import { findValidProof, PROOF_ICONS } from '../../domain/proofs';
import { formatWeight } from '../../domain/weights';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocatedWrite } from '../../hooks/useLocatedWrite';
import { useOwnPosition } from '../../hooks/useTracking';
import { i18n } from '../../i18n';
import { formatTime } from '../../utils/dates';
import { formatDistance, getDistanceM, SITE_RADIUS_M } from '../../utils/geography';
import { joinDetails } from '../../utils/text';
import { ConfirmSheet, Divider, IconTile, ItemRow, Notice } from '../ui';

function describePosition(position, job) {
  if (position === undefined) return i18n.t('steps.position.pending');
  if (position === null) return i18n.t('steps.position.missing');

  const nearbySite = [job.loading, job.offloading].find(
    (site) => getDistanceM(position, site) <= SITE_RADIUS_M,
  );
  return nearbySite
    ? i18n.t('steps.position.atSite', { siteName: nearbySite.name })
    : i18n.t('steps.position.found');
}

export default function StepConfirmationSheet({ job, step, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, signalSuccess } = useFeedback();
  const currentTime = useCurrentTime(1000);
  const { position, submitWrite, isSaving, error } = useLocatedWrite();
  const ownPosition = useOwnPosition();
  const distantSite = findDistantSite(job, step.status, position ?? ownPosition);
  const proof = findValidProof(job.proofs, step.requiredProofType);

  function reportSavedStep() {
    onClose();
    if (step.status === 'delivered') {
      signalSuccess();
      navigation.navigate('DeliveryComplete', { jobId: job.id });
    } else {
      showSuccess(t(`steps.${step.status}.saved`));
    }
  }

  return (
    <ConfirmSheet
      title={t(`steps.${step.status}.question`)}
      message={formatJobSubtitle(job)}
      confirmButton={{
        icon: 'checkmark',
        label: t('common.confirm'),
        isLoading: isSaving,
        onPress: () => submitWrite({ kind: 'status', job, payload: { to: step.status } }, reportSavedStep),
      }}
      cancelLabel={t('steps.notYet')}
      error={error}
      onClose={onClose}
    >
      <View>
        {proof && (
          <>
            <ItemRow
              leading={<IconTile icon={PROOF_ICONS[proof.type]} tone="success" />}
              title={t(`proofs.gate.added.${proof.type}`)}
              subtitle={proof.weightT && formatWeight(proof.weightT)}
            />
            <Divider />
          </>
        )}
        <ItemRow
          leading={<IconTile icon={position === null ? 'time-outline' : 'location-outline'} />}
          title={t(position === null ? 'steps.timeRecorded' : 'steps.timeAndLocationRecorded')}
          subtitle={joinDetails(formatTime(currentTime), describePosition(position, job))}
        />
      </View>
      {distantSite && (
        <Notice
          tone="warning"
          text={t('steps.position.distant', {
            siteName: distantSite.siteName,
            distance: formatDistance(distantSite.distanceM),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
