import { useTranslation } from 'react-i18next';
import DocumentsCard from '../../../components/documents/DocumentsCard';
import VehicleDocumentsRow from '../../../components/documents/VehicleDocumentsRow';
import { formatJobSubtitle } from '../../../domain/jobText';
import { useJobDocuments } from '../../../hooks/useDocuments';
import { useIsDriver } from '../../../hooks/useSession';

export default function JobDocuments({ job }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const list = useJobDocuments(job);
  if (isDriver && !list.items?.length) return null;

  return (
    <>
      <DocumentsCard
        list={list}
        scope="job"
        owner={{ id: job.id, name: formatJobSubtitle(job) }}
        emptyText={t('documents.noneForJob')}
      />
      {!isDriver && <VehicleDocumentsRow job={job} />}
    </>
  );
}
