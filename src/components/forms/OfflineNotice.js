import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../ui';

/** Tells the user of a form that is not queued that it needs a connection. It renders nothing while online. */
export default function OfflineNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" text={t('forms.needsConnection')} />;
}
