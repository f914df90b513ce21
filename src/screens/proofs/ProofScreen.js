import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import FileViewer from '../../components/media/FileViewer';
import NavigationBar from '../../components/NavigationBar';
import ProofStateBadge from '../../components/proofs/ProofStateBadge';
import Screen from '../../components/Screen';
import { EmptyState, IconButton, ItemRow, Notice } from '../../components/ui';
import { useShareFile } from '../../hooks/useMedia';
import { formatDayAndTime } from '../../utils/dates';
import { formatJobSubtitle } from '../../utils/jobText';
import { joinDetails } from '../../utils/text';
import { formatWeight } from '../../utils/weights';

function ProofViewer({ job, proof }) {
  const { t } = useTranslation();
  const { mutate: shareFile } = useShareFile();
  const title = t(`proofs.type.${proof.type}`);
  const shareButton = (
    <IconButton icon="share-outline" tone="info" label={t('common.share')} onPress={() => shareFile(proof)} />
  );

  const footer = (
    <>
      <ItemRow
        title={proof.weightT ? formatWeight(proof.weightT) : title}
        subtitle={joinDetails(formatDayAndTime(proof.createdAt), proof.uploadedByName)}
        trailing={<ProofStateBadge proof={proof} />}
      />
      {proof.note && <Notice icon="chatbox-outline" text={proof.note} />}
      {proof.rejectReason && <Notice tone="error" text={proof.rejectReason} />}
    </>
  );

  return (
    <Screen
      header={<NavigationBar title={title} subtitle={formatJobSubtitle(job)} actions={shareButton} />}
      footer={footer}
    >
      <FileViewer file={proof} label={title} />
    </Screen>
  );
}

/** Params: `jobId` and `proofId`. */
export default function ProofScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, proofId } = route.params;

  function renderProof(job) {
    const proof = job.proofs.find(({ id }) => id === proofId);
    if (proof) return <ProofViewer job={job} proof={proof} />;
    return (
      <Screen header={<NavigationBar title={t('proofs.title')} />}>
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t('proofs.missingTitle')}
          message={t('errors.not_found')}
        />
      </Screen>
    );
  }

  return (
    <JobLoader jobId={jobId} title={t('proofs.title')}>
      {renderProof}
    </JobLoader>
  );
}
