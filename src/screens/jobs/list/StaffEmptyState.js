import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui';
import { useNextSetupStep } from '../useDispatch';
import { useHasNoJobs } from './useHasNoJobs';

const SETUP_STEPS = {
  inviteTransporter: { icon: 'business-outline', routeName: 'Invite', params: { role: 'transporter' } },
  inviteDriver: { icon: 'person-add', routeName: 'Invite', params: { role: 'driver' } },
  createJob: { icon: 'add', routeName: 'JobForm' },
};

/** The empty Assigned segment leads to whatever the organisation needs next in order to have a job. */
function SetupEmptyState({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepName = useNextSetupStep();
  const step = SETUP_STEPS[stepName];
  const action = step && {
    icon: step.icon,
    label: t(`dispatch.setup.${stepName}.action`),
    onPress: () => navigation.navigate(step.routeName, step.params),
  };

  return (
    <EmptyState
      icon="cube-outline"
      title={title}
      message={t(step ? `dispatch.setup.${stepName}.message` : 'jobs.empty.staff.assigned')}
      action={action}
    />
  );
}

export default function StaffEmptyState({ segment, filter, onClearFilter }) {
  const { t } = useTranslation();

  const title = t(useHasNoJobs(segment) ? 'jobs.empty.title' : `jobs.empty.segment.${segment}`);

  if (filter) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('dispatch.filter.emptyTitle')}
        message={t('dispatch.filter.emptyMessage')}
        action={{
          variant: 'secondary',
          icon: 'list',
          label: t('dispatch.filter.clear'),
          onPress: onClearFilter,
        }}
      />
    );
  }
  if (segment === 'assigned') return <SetupEmptyState title={title} />;
  return <EmptyState icon="cube-outline" title={title} message={t(`jobs.empty.staff.${segment}`)} />;
}
