import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useIsOnline } from '../hooks/useIsOnline';
import { useQueueItems } from '../hooks/useQueue';
import { Banner } from './ui';

// On a fast connection an item is sent sooner than this, and a banner would only flicker.
const SENDING_BANNER_DELAY_MS = 2000;

export default function ConnectionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useQueueItems();
  const count = items.length;
  const failedCount = items.filter((item) => item.uploadState === 'failed').length;
  const isSendingSlowly = useDebouncedValue(count > 0, SENDING_BANNER_DELAY_MS) && count > 0;
  const action =
    count > 0 ? { label: t('common.view'), onPress: () => navigation.navigate('UnsentItems') } : undefined;

  if (!isOnline) {
    const text = count > 0 ? t('queue.banner.offlineWithItems', { count }) : t('queue.banner.offline');
    return <Banner background="offlineBanner" icon="cloud-offline-outline" text={text} action={action} />;
  }
  if (failedCount > 0) {
    return (
      <Banner
        background="danger"
        icon="alert-circle-outline"
        text={t('queue.banner.failed', { count: failedCount })}
        action={action}
      />
    );
  }
  if (isSendingSlowly) {
    return (
      <Banner
        background="offlineBanner"
        icon="cloud-upload-outline"
        text={t('queue.banner.sending', { count })}
        action={action}
      />
    );
  }
  return null;
}
