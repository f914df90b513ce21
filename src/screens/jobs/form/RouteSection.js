import dayjs from 'dayjs';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import LaneWindowNotice from '../../../components/map/LaneWindowNotice';
import { RowGroup } from '../../../components/ui';
import { formatWindow } from '../../../utils/dates';
import FormSection from './FormSection';
import { setFormValues } from './jobValues';
import SiteRow from './SiteRow';

function formatSiteDetails(site) {
  return [site.town, formatWindow(site)].filter(Boolean).join('\n');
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
        <SiteRow
          siteField="loading"
          prompt={t('dispatch.site.loading.prompt')}
          formatDetails={formatSiteDetails}
        />
        <SiteRow
          siteField="offloading"
          prompt={t('dispatch.site.offloading.prompt')}
          formatDetails={formatSiteDetails}
          validate={validateWindowOrder}
        />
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
