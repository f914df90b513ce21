import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/ui';
import { useRecentRoutes } from '../../../hooks/useDispatch';
import { formatRoute } from '../../../utils/jobText';
import { joinDetails } from '../../../utils/text';
import FormSection from './FormSection';
import { getRepeatedLoadValues, setFormValues } from './jobValues';

function getRouteKey({ cargo, loading, offloading }) {
  return JSON.stringify([cargo, loading?.name, loading?.town, offloading?.name, offloading?.town]);
}

/** Adds the cargo when another route joins the same towns. */
function formatRouteLabel(route, routes) {
  const hasSameTowns = routes.some((other) => other !== route && formatRoute(other) === formatRoute(route));
  return joinDetails(formatRoute(route), hasSameTowns && route.cargo);
}

export default function RecentRoutesSection() {
  const { t } = useTranslation();
  const form = useFormContext();
  const routes = useRecentRoutes();
  const [cargo, loading, offloading] = useWatch({ name: ['cargo', 'loading', 'offloading'] });
  const selectedKey = getRouteKey({ cargo, loading, offloading });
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
