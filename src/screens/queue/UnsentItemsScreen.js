import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import DiscardItemSheet from '../../components/queue/DiscardItemSheet';
import Screen from '../../components/Screen';
import { EmptyState, Notice } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueActions, useQueueItems } from '../../hooks/useQueue';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import UnsentItemCard from './UnsentItemCard';

/** Positions are buffered outside the queue. */
function EmptyQueue() {
  const { t } = useTranslation();
  const { positionCount, description } = useUnsentWork();

  if (positionCount > 0) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        tone="warning"
        title={description}
        message={t('queue.positions.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-done-outline"
      tone="success"
      title={t('queue.empty.title')}
      message={t('queue.empty.message')}
    />
  );
}

export default function UnsentItemsScreen() {
  const { t } = useTranslation();
  const queueActions = useQueueActions();
  const items = useQueueItems();
  const isOnline = useIsOnline();
  const [discardItemId, setDiscardItemId] = useState(null);
  const itemToDiscard = items.find(({ id }) => id === discardItemId);

  function discardItem() {
    queueActions.discardItem(itemToDiscard);
    setDiscardItemId(null);
  }

  return (
    <Screen header={<NavigationBar title={t('queue.title')} />} banners={null}>
      <PagedList
        list={{ items, refetch: queueActions.flushQueue }}
        header={
          items.length > 0 ? (
            <Notice
              tone="info"
              icon="phone-portrait-outline"
              text={t(isOnline ? 'queue.onlineHint' : 'queue.offlineHint')}
            />
          ) : null
        }
        renderItem={({ item }) => <UnsentItemCard item={item} onDiscard={() => setDiscardItemId(item.id)} />}
        emptyState={<EmptyQueue />}
      />
      {itemToDiscard && (
        <DiscardItemSheet
          item={itemToDiscard}
          onDiscard={discardItem}
          onClose={() => setDiscardItemId(null)}
        />
      )}
    </Screen>
  );
}
