import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/ui';
import { formatRoute } from '../../../domain/jobText';
import { formatWeight } from '../../../domain/weights';
import { joinDetails } from '../../../utils/text';
import { useRecentRoutes } from '../useDispatch';
import FormSection from './FormSection';
import { getRepeatedLoadValues, setFormValues } from './jobValues';

function getRouteKey({ cargo, plannedWeightT, loading, offloading }) {
  const siteKeys = [loading, offloading].map((site) => [site?.name, site?.town]);
  return JSON.stringify([cargo, String(plannedWeightT), siteKeys]);
}

function listRouteDetails({ cargo, plannedWeightT, loading, offloading }) {
  return [cargo, formatWeight(plannedWeightT), loading.name, offloading.name];
}

/** Names the towns, and the details that differ from another route between the same towns. */
function formatRouteLabel(route, routes) {
  const similarRoutes = routes.filter((other) => formatRoute(other) === formatRoute(route));
  const distinctDetails = listRouteDetails(route).filter((detail, index) =>
    similarRoutes.some((other) => listRouteDetails(other)[index] !== detail),
  );
  return joinDetails(formatRoute(route), ...distinctDetails);
}

export default function RecentRoutesSection() {
  const { t } = useTranslation();
  const form = useFormContext();
  const routes = useRecentRoutes();
  const [cargo, plannedWeightT, loading, offloading] = useWatch({
    name: ['cargo', 'plannedWeightT', 'loading', 'offloading'],
  });
  const selectedKey = getRouteKey({ cargo, plannedWeightT, loading, offloading });
  if (routes.length === 0) return null;

  return (
    <FormSection title={t('dispatch.form.recentRoutes')}>
      <ChipRow label={t('dispatch.form.recentRoutes')}>
        {routes.map((route, index) => (
          <Chip
            key={index}
            variant="suggestion"
            icon="repeat"
            label={formatRouteLabel(route, routes)}
            isSelected={getRouteKey(route) === selectedKey}
            onPress={() => setFormValues(form, getRepeatedLoadValues(route, new Date()))}
          />
        ))}
      </ChipRow>
    </FormSection>
  );
}
