import { useTranslation } from 'react-i18next';
import { useExternalApps } from '../../hooks/useExternalApps';
import { getErrorText } from '../../utils/errors';
import Notice from './Notice';

/**
 * Why an action failed, in the user's words. It renders nothing without an error.
 *
 *   <ErrorNotice error={mutation.error} />
 */
export default function ErrorNotice({ error }) {
  const { t } = useTranslation();
  const { openSettings } = useExternalApps();
  if (!error) return null;

  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <Notice
      tone="error"
      text={getErrorText(error)}
      action={error.code === 'camera_denied' ? settingsAction : undefined}
    />
  );
}
