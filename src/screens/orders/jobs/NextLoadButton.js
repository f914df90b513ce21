import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useNextLoad } from './useOrderJobs';

/**
 * Lets a driver take the next load of their latest delivery's order, and opens the new job. It renders nothing when
 * there is none. Props go to the Button.
 *
 *   <NextLoadButton variant="inverse" />
 */
export default function NextLoadButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showSuccess } = useFeedback();

  function showJob(job) {
    showSuccess(t('orders.nextLoad.taken', { ref: job.ref }));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Jobs' }));
    navigation.navigate('JobDetail', { jobId: job.id });
  }

  const { previousJobId, takeNextLoad, isPending } = useNextLoad({ onTaken: showJob, onError: showError });
  if (!previousJobId) return null;
  return (
    <Button
      icon="repeat"
      label={t('orders.nextLoad.action')}
      isLoading={isPending}
      onPress={takeNextLoad}
      {...props}
    />
  );
}
