import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import JobLoader from '../../../components/jobs/JobLoader';
import MissingJobRecord from '../../../components/jobs/MissingJobRecord';
import FileViewer from '../../../components/media/FileViewer';
import ShareFileButton from '../../../components/media/ShareFileButton';
import NavigationBar from '../../../components/NavigationBar';
import ProofStateBadge from '../../../components/proofs/ProofStateBadge';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Card, ItemRow, Notice } from '../../../components/ui';
import { formatJobSubtitle } from '../../../domain/jobText';
import { translateReason } from '../../../domain/reasons';
import { formatWeight } from '../../../domain/weights';
import { useCanReviewProofs } from '../../../hooks/useProofReview';
import { useIsDriver } from '../../../hooks/useSession';
import { radii } from '../../../theme/tokens';
import { formatDayAndTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import UnsentProofActions from '../capture/UnsentProofActions';
import DecisionButtons from './DecisionButtons';
import ProofInspector from './ProofInspector';
import { useProofDecisions, useProofDetail } from './useProofDecisions';

function ProofHeader({ job, proof }) {
  const { t } = useTranslation();
  const title = t(`proofs.type.${proof.type}`);
  return (
    <NavigationBar
      title={title}
      subtitle={formatJobSubtitle(job)}
      actions={<ShareFileButton file={proof} title={joinDetails(job.ref, title)} />}
    />
  );
}

function ProofViewer({ job, proof }) {
  const { t } = useTranslation();
  const title = t(`proofs.type.${proof.type}`);

  const minViewerHeight = useWindowDimensions().height / 2;
  const facts = (
    <Card style={styles.facts}>
      <ItemRow
        title={proof.weightT ? formatWeight(proof.weightT) : title}
        subtitle={joinDetails(
          proof.ticketNo && t('proofs.ticket', { ticketNo: proof.ticketNo }),
          formatDayAndTime(proof.createdAt),
          proof.uploadedByName,
        )}
        trailing={<ProofStateBadge proof={proof} />}
      />
    </Card>
  );

  return (
    <Screen
      header={<ProofHeader job={job} proof={proof} />}
      footer={proof.queueItem && <UnsentProofActions proof={proof} />}
    >
      <ScrollBody alwaysBounceVertical={false}>
        {proof.rejectReason && <Notice tone="error" text={translateReason(proof.rejectReason)} />}
        <View style={[styles.viewer, { minHeight: minViewerHeight }]}>
          <FileViewer file={proof} label={title} />
        </View>
        {facts}
        {proof.note && <Notice tone="info" icon="chatbox-outline" text={proof.note} />}
      </ScrollBody>
    </Screen>
  );
}

function StaffProofViewer({ job, proof }) {
  const { ref: jobRef, driverName, vehicleReg, plannedWeightT, loadedWeightT } = job;
  const detail = useProofDetail({ ...proof, jobRef, driverName, vehicleReg, plannedWeightT, loadedWeightT });
  const { decideProof, failures, isPending } = useProofDecisions();
  const canReview = useCanReviewProofs() && !detail.isFrozen;
  const failure = failures[proof.id];

  const footer = canReview && (
    <DecisionButtons proof={detail} failure={failure} isDisabled={isPending} onDecide={decideProof} />
  );

  return (
    <Screen header={<ProofHeader job={job} proof={proof} />} footer={footer}>
      <ProofInspector proof={detail} failure={failure} hasFooter={canReview} />
    </Screen>
  );
}

/** Params: `jobId` and `proofId`. */
export default function ProofScreen({ route }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const { jobId, proofId } = route.params;

  function renderProof(job) {
    const proof = job.proofs.find(({ id }) => id === proofId);
    if (!proof) {
      return (
        <Screen header={<NavigationBar title={t('proofs.title')} />}>
          <ScrollBody>
            <MissingJobRecord jobId={jobId} icon="document-outline" title={t('proofs.missingTitle')} />
          </ScrollBody>
        </Screen>
      );
    }
    const Viewer = isDriver || proof.queueItem ? ProofViewer : StaffProofViewer;
    return <Viewer job={job} proof={proof} />;
  }

  return (
    <JobLoader jobId={jobId} title={t('proofs.title')}>
      {renderProof}
    </JobLoader>
  );
}

const styles = StyleSheet.create({
  viewer: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.card },
  facts: { paddingVertical: 0 },
});
