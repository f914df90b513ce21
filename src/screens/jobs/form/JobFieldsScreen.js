import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button } from '../../../components/ui';
import JobFormExcessNotice from '../../orders/jobs/JobFormExcessNotice';
import JobFormOrderSection from '../../orders/jobs/JobFormOrderSection';
import DriversSection from './DriversSection';
import LoadSection from './LoadSection';
import RecentRoutesSection from './RecentRoutesSection';
import RouteSection from './RouteSection';
import SubmitNotice from './SubmitNotice';

export default function JobFieldsScreen({ mode, jobId, subtitle, mutation, conflictText, onSubmit }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const jobCount = Math.max(1, useWatch({ control, name: 'drivers' }).length);
  const isEditing = mode === 'editJob';

  const footer = (
    <>
      <JobFormExcessNotice isEditing={isEditing} />
      <SubmitNotice
        error={mutation.error}
        conflictText={conflictText}
        unreachableText={isEditing ? undefined : t('dispatch.form.unconfirmed')}
      />
      <Button
        icon={isEditing ? 'checkmark' : 'paper-plane'}
        label={
          isEditing
            ? t(conflictText ? 'dispatch.form.overwrite' : 'dispatch.form.save')
            : t('dispatch.form.assign', { count: jobCount })
        }
        isLoading={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationBar isForm title={t(`dispatch.${mode}`)} subtitle={subtitle} />}
      banners={null}
      footer={footer}
    >
      <ScrollBody>
        {mode === 'newJob' && <RecentRoutesSection />}
        <JobFormOrderSection isEditing={isEditing} />
        <LoadSection />
        <RouteSection />
        <DriversSection canSelectMany={!isEditing} jobId={jobId} />
      </ScrollBody>
    </Screen>
  );
}
