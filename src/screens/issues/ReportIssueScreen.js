import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import IssueForm from './IssueForm';

const EMPTY_DRAFT = { category: 'breakdown', severity: 'high', text: '', photos: [] };

/** Params: `jobId`, and optionally `draft` (form values) and `capturedFile`. */
export default function ReportIssueScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, draft = EMPTY_DRAFT, capturedFile } = route.params;
  const photos = capturedFile ? [...draft.photos, capturedFile] : draft.photos;

  return (
    <JobLoader jobId={jobId} title={t('issues.form.title')}>
      {(job) => <IssueForm job={job} defaultValues={{ ...draft, photos }} />}
    </JobLoader>
  );
}
