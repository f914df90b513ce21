import { useTranslation } from 'react-i18next';
import { Icon, Notice, Row, Text } from '../../components/ui';
import { useOfflineFiles } from './useOfflineFiles';

/** Shows whether all of `files` open offline. */
export default function OfflineFilesStatus({ files }) {
  const { t } = useTranslation();
  const { missingCount, isDownloading, retryDownloads } = useOfflineFiles(files);
  const isSaved = missingCount === 0;

  if (!isSaved && !isDownloading) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text={t('documents.offline.missing', { count: missingCount })}
        action={{ label: t('common.retry'), onPress: retryDownloads }}
      />
    );
  }
  return (
    <Row>
      <Icon
        name={isSaved ? 'checkmark-circle' : 'cloud-download-outline'}
        size={18}
        color={isSaved ? 'success' : 'textMuted'}
      />
      <Text variant="small" color="textMuted">
        {isSaved ? t('documents.offline.saved') : t('documents.offline.saving', { count: missingCount })}
      </Text>
    </Row>
  );
}
