import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import ProofForm from './ProofForm';

/** Params: `jobId`, and optionally `draft` (form values) and `capturedFile`. */
export default function AddProofScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, draft, capturedFile } = route.params;

  return (
    <JobLoader jobId={jobId} title={t('proofs.form.title')}>
      {(job) => <ProofForm job={job} draft={capturedFile ? { ...draft, file: capturedFile } : draft} />}
    </JobLoader>
  );
}
