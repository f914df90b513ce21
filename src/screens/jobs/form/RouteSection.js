import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import LaneWindowNotice from '../../../components/map/LaneWindowNotice';
import { IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { formatWindow } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import FormSection from './FormSection';
import { setFormValues } from './jobValues';
import RowError from './RowError';

const SITE_ICONS = { loading: 'arrow-up-circle-outline', offloading: 'arrow-down-circle-outline' };

function SiteRow({ siteField, validate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = { required: t(`dispatch.site.${siteField}.required`), validate };
  const { field, fieldState } = useController({ name: siteField, rules });
  const site = field.value;

  return (
    <>
      <ItemRow
        leading={<IconTile icon={SITE_ICONS[siteField]} />}
        title={site ? site.name : t(`dispatch.site.${siteField}.title`)}
        subtitle={site ? joinDetails(site.town, formatWindow(site)) : t(`dispatch.site.${siteField}.prompt`)}
        onPress={() => navigation.navigate(site ? 'SiteForm' : 'SiteSearch', { siteField })}
      />
      <RowError error={fieldState.error} />
    </>
  );
}

export default function RouteSection() {
  const { t } = useTranslation();
  const form = useFormContext();
  const [loadingSite, offloadingSite] = useWatch({ name: ['loading', 'offloading'] });

  function validateWindowOrder(offloading, { loading }) {
    const endsBeforeLoading = loading && dayjs(offloading.windowEnd).isBefore(loading.windowStart);
    return endsBeforeLoading ? t('dispatch.form.offloadingTooEarly') : undefined;
  }

  return (
    <FormSection title={t('dispatch.form.route')}>
      <RowGroup>
        <SiteRow siteField="loading" />
        <SiteRow siteField="offloading" validate={validateWindowOrder} />
      </RowGroup>
      <LaneWindowNotice
        loading={loadingSite}
        offloading={offloadingSite}
        isWarningOnly
        onApply={(timeWindow) => setFormValues(form, { offloading: { ...offloadingSite, ...timeWindow } })}
      />
    </FormSection>
  );
}
