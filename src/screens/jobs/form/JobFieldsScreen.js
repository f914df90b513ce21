import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../../components/NavigationBar';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, ErrorNotice } from '../../../components/ui';
import DriversSection from './DriversSection';
import LoadSection from './LoadSection';
import RecentRoutesSection from './RecentRoutesSection';
import RouteSection from './RouteSection';

export default function JobFieldsScreen({ mode, subtitle, mutation, onSubmit }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const jobCount = Math.max(1, useWatch({ control, name: 'drivers' }).length);
  const isEditing = mode === 'editJob';

  const footer = (
    <>
      {mutation.error ? <ErrorNotice error={mutation.error} /> : <OfflineNotice />}
      <Button
        icon={isEditing ? 'checkmark' : 'paper-plane'}
        label={isEditing ? t('dispatch.form.save') : t('dispatch.form.assign', { count: jobCount })}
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
        <LoadSection />
        <RouteSection />
        <DriversSection canSelectMany={!isEditing} />
      </ScrollBody>
    </Screen>
  );
}
