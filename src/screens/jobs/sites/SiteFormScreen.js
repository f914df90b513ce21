import { useEffect } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button } from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCurrentUser } from '../../../hooks/useSession';
import { setFormValues } from '../form/jobValues';
import ContactSection from './ContactSection';
import LocationSection from './LocationSection';
import { buildSiteInput, getSiteValues, mergeFoundValues } from './siteValues';
import WindowSection from './WindowSection';

/**
 * Edits a copy of one site of the surrounding form. Params: `siteField`, `foundValues` and `isPinOnly` after a search, and
 * `hasWindow: false` for a site without a time window.
 */
export default function SiteFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { siteField, foundValues, isPinOnly, hasWindow = true } = route.params;
  const { country } = useCurrentUser();
  const jobForm = useFormContext();
  const form = useForm({
    defaultValues: mergeFoundValues(getSiteValues(jobForm.getValues(siteField)), foundValues, { isPinOnly }),
  });
  const { control, getValues, reset } = form;
  const discardGuard = useDiscardGuard(form.formState.isDirty || Boolean(foundValues));

  useEffect(() => {
    if (foundValues) reset(mergeFoundValues(getValues(), foundValues, { isPinOnly }));
  }, [foundValues, isPinOnly, getValues, reset]);

  const submitForm = form.handleSubmit(({ windowStart, windowEnd, ...otherValues }) => {
    const values = hasWindow ? { ...otherValues, windowStart, windowEnd } : otherValues;
    setFormValues(jobForm, { [siteField]: buildSiteInput(values, country) });
    discardGuard.allowExit();
    navigation.goBack();
  });

  return (
    <Screen
      header={<NavigationBar title={t(`dispatch.site.${siteField}.title`)} />}
      banners={null}
      footer={<Button icon="checkmark" label={t('dispatch.site.submit')} onPress={submitForm} />}
    >
      <ScrollBody>
        <LocationSection
          control={control}
          onSearch={() => navigation.navigate('SiteSearch', { siteField })}
        />
        {hasWindow && (
          <WindowSection
            form={form}
            loadingSite={siteField === 'offloading' ? jobForm.getValues('loading') : null}
          />
        )}
        <ContactSection control={control} />
      </ScrollBody>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
