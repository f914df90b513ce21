import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  hasInactiveDriver,
  isBeforeDeparture,
  isDeclined,
  isDelivered,
  isJobOpen,
} from '../../../domain/jobs';
import { isProofMissing } from '../../../domain/proofs';
import { useCurrentUser } from '../../../hooks/useSession';

function getMainActionName(job, user) {
  if (isDeclined(job) || hasInactiveDriver(job)) return 'reassign';
  if (job.status === 'assigned') return 'edit';
  if (isJobOpen(job)) return 'trackingLink';

  const hasUncountedReceipt = !isDelivered(job) && !isProofMissing(job, 'offloading_receipt');
  return hasUncountedReceipt && user.role === 'admin' ? 'manualDelivery' : 'repeat';
}

/**
 * The actions of the header's menu, and the likeliest one for the job's state. Each is `{ icon, label, onPress }`.
 * `openSheet` receives 'trackingLink', 'manualDelivery' or 'cancel'.
 */
export function useStaffActions(job, openSheet) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  const actions = {
    edit: {
      icon: 'create-outline',
      label: t('dispatch.editJob'),
      onPress: () => navigation.navigate('JobForm', { jobId: job.id }),
    },
    reassign: {
      icon: 'people-outline',
      label: t('dispatch.reassign.action'),
      onPress: () => navigation.navigate('ReassignJob', { jobId: job.id }),
    },
    repeat: {
      icon: 'repeat',
      label: t('dispatch.repeatJob'),
      onPress: () => navigation.navigate('JobForm', { repeatJobId: job.id }),
    },
    trackingLink: {
      icon: 'share-outline',
      label: t('trackingLink.share'),
      onPress: () => openSheet('trackingLink'),
    },
    manualDelivery: {
      icon: 'checkmark-done',
      label: t('jobs.manualDelivery.action'),
      onPress: () => openSheet('manualDelivery'),
    },
    cancel: {
      icon: 'close-circle-outline',
      tone: 'error',
      label: t('jobs.cancel.action'),
      onPress: () => openSheet('cancel'),
    },
  };

  return {
    mainAction: actions[getMainActionName(job, user)],
    menuActions: [
      isBeforeDeparture(job) && actions.edit,
      isJobOpen(job) && actions.reassign,
      actions.repeat,
      actions.trackingLink,
      isJobOpen(job) && actions.cancel,
    ].filter(Boolean),
  };
}
