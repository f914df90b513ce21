import { useTranslation } from 'react-i18next';
import { RowGroup, ValueRow } from '../../../components/ui';
import { formatWeight } from '../../../domain/weights';

export default function OrderDetailsCard({ order }) {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('orders.details')}>
      <ValueRow
        label={t('dispatch.site.loading.title')}
        value={order.loading.name}
        valueVariant="bodyStrong"
      />
      <ValueRow
        label={t('dispatch.site.offloading.title')}
        value={order.offloading.name}
        valueVariant="bodyStrong"
      />
      <ValueRow
        label={t('orders.eachLoad')}
        value={formatWeight(order.plannedWeightT)}
        valueVariant="bodyStrong"
      />
      <ValueRow
        label={t('orders.paidOn')}
        value={t(`orders.basis.${order.paidWeightBasis}`)}
        valueVariant="bodyStrong"
      />
    </RowGroup>
  );
}
