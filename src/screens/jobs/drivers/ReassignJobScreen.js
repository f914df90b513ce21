import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import JobLoader from '../../../components/jobs/JobLoader';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import { Notice } from '../../../components/ui';
import { isBeforeDeparture } from '../../../domain/jobs';
import { formatJobSubtitle } from '../../../domain/jobText';
import { useIsAdmin } from '../../../hooks/useSession';
import DriverPicker from './DriverPicker';
import ReassignSheet from './ReassignSheet';

function JobReassignment({ job }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [newDriver, setNewDriver] = useState(null);
  const hasDeparted = !isBeforeDeparture(job);
  const transporterNotice = (
    <Notice tone="info" text={t('dispatch.reassign.sameTransporter', { name: job.transporterName })} />
  );

  return (
    <Screen
      header={<NavigationBar isForm title={t('dispatch.reassign.title')} subtitle={formatJobSubtitle(job)} />}
    >
      <DriverPicker
        selectedIds={[newDriver?.id ?? job.driverId]}
        transporterId={hasDeparted ? job.transporterId : undefined}
        header={hasDeparted && isAdmin ? transporterNotice : undefined}
        onPress={setNewDriver}
      />
      {newDriver && <ReassignSheet job={job} driver={newDriver} onClose={() => setNewDriver(null)} />}
    </Screen>
  );
}

export default function ReassignJobScreen({ route }) {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} title={t('dispatch.reassign.title')}>
      {(job) => <JobReassignment job={job} />}
    </JobLoader>
  );
}
