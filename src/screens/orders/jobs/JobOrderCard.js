import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/useSession';
import { formatOrderIdentity, formatOrderTitle } from '../orderText';
import { useOrder } from '../useOrders';
import LinkOrderSheet from './LinkOrderSheet';
import { useLinkableOrders } from './useOrderJobs';

function LinkedOrder({ job, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: order } = useOrder(job.orderId);
  const changeButton = useIsAdmin() && !job.statementId && (
    <Button
      variant="link"
      size="inline"
      label={t('orders.link.change')}
      aria-label={t('orders.link.changeOrder')}
      onPress={onChange}
    />
  );

  return (
    <RowGroup title={t('orders.order')} action={changeButton}>
      <ItemRow
        leading={<IconTile icon="layers-outline" />}
        title={formatOrderTitle(order ?? job)}
        subtitle={order && formatOrderIdentity(order)}
        onPress={() => navigation.navigate('Order', { orderId: job.orderId })}
      />
      {job.statementId && (
        <ItemRow
          leading={<IconTile icon="lock-closed-outline" tone="success" />}
          title={t('orders.link.inStatement')}
          subtitle={t('orders.link.inStatementHint')}
          onPress={() => navigation.navigate('Statement', { statementId: job.statementId })}
        />
      )}
    </RowGroup>
  );
}

function LinkOffer({ job, onPress }) {
  const { t } = useTranslation();
  const orders = useLinkableOrders(job.id);
  if (orders.length === 0) return null;

  return (
    <RowGroup>
      <ItemRow
        leading={<IconTile icon="layers-outline" />}
        title={t('orders.link.action')}
        subtitle={t('orders.link.hint')}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** For staff on Job detail: the job's order and statement. Without an order it shows only when an admin could link one. */
export default function JobOrderCard({ job }) {
  const [isLinking, setIsLinking] = useState(false);
  const startLinking = () => setIsLinking(true);

  return (
    <>
      {job.orderId ? (
        <LinkedOrder job={job} onChange={startLinking} />
      ) : (
        <LinkOffer job={job} onPress={startLinking} />
      )}
      {isLinking && <LinkOrderSheet job={job} onClose={() => setIsLinking(false)} />}
    </>
  );
}
