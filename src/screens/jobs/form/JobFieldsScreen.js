import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, ErrorNotice, Notice } from '../../../components/ui';
import JobFormExcessNotice from '../../orders/jobs/JobFormExcessNotice';
import JobFormOrderSection from '../../orders/jobs/JobFormOrderSection';
import DriversSection from './DriversSection';
import LoadSection from './LoadSection';
import RecentRoutesSection from './RecentRoutesSection';
import RouteSection from './RouteSection';

/** Why the form cannot be saved. It is in the footer because the field at fault may be scrolled out of view. */
function SubmitNotice({ error, conflictText, isEditing }) {
  const { t } = useTranslation();
  const { errors } = useFormContext().formState;

  if (conflictText) return <Notice tone="warning" text={conflictText} />;
  if (Object.keys(errors).length > 0) return <Notice tone="error" text={t('dispatch.form.hasErrors')} />;
  if (error?.code === 'unreachable' && !isEditing) {
    return <Notice tone="error" text={t('dispatch.form.unconfirmed')} />;
  }
  return error ? <ErrorNotice error={error} /> : <OfflineNotice />;
}

export default function JobFieldsScreen({ mode, jobId, subtitle, mutation, conflictText, onSubmit }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const jobCount = Math.max(1, useWatch({ control, name: 'drivers' }).length);
  const isEditing = mode === 'editJob';

  const footer = (
    <>
      <JobFormExcessNotice isEditing={isEditing} />
      <SubmitNotice error={mutation.error} conflictText={conflictText} isEditing={isEditing} />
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
