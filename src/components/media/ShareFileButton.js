import { useTranslation } from 'react-i18next';
import { useShareFile } from '../../hooks/useMedia';
import { IconButton } from '../ui';

/** Opens the share sheet for a file reference. `title` names the file for its recipient. */
export default function ShareFileButton({ file, title }) {
  const { t } = useTranslation();
  const { mutate: shareFile } = useShareFile();
  return (
    <IconButton
      icon="share-outline"
      tone="info"
      label={t('common.share')}
      onPress={() => shareFile({ file, title })}
    />
  );
}
