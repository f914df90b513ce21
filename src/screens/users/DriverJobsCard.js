import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../../components/ListCard';
import { Button, IconTile, ItemRow, Notice } from '../../components/ui';
import { formatRoute } from '../../domain/jobText';
import { useDriverJobs } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';

function DriverJobRow({ job, needsDriver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textProps = {
    title: formatRoute(job),
    subtitle: joinDetails(job.ref, t(`jobs.status.${job.status}`)),
  };

  if (!needsDriver) {
    return (
      <ItemRow
        {...textProps}
        leading={<IconTile icon="cube-outline" />}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      />
    );
  }
  return (
    <ItemRow
      {...textProps}
      trailing={
        <Button
          variant="secondary"
          size="pill"
          label={t('users.deactivate.reassign')}
          aria-label={t('users.deactivate.reassignJob', { ref: job.ref })}
          onPress={() => navigation.navigate('ReassignJob', { jobId: job.id })}
        />
      }
    />
  );
}

export default function DriverJobsCard({ driver }) {
  const { t } = useTranslation();
  const list = useDriverJobs(driver.id);
  const count = list.items?.length;

  return (
    <>
      {!driver.active && count > 0 && (
        <Notice tone="warning" text={t('users.deactivate.openJobs', { count })} />
      )}
      <ListCard
        title={t('users.detail.openJobs')}
        list={list}
        emptyText={t('users.detail.noOpenJobs')}
        renderRow={(job) => <DriverJobRow key={job.id} job={job} needsDriver={!driver.active} />}
      />
    </>
  );
}
