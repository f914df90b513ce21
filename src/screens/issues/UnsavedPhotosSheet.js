import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ui';

/** Shown when an issue is queued but the phone has no space for its photos. `report` comes from useReportIssue. */
export default function UnsavedPhotosSheet({ report }) {
  const { t } = useTranslation();
  if (!report.unsavedPhotos) return null;
  const count = report.unsavedPhotos.files.length;

  return (
    <ConfirmSheet
      icon="images-outline"
      tone="warning"
      title={t('issues.unsavedPhotos.title', { count })}
      message={t('issues.unsavedPhotos.message')}
      confirmButton={{
        icon: 'refresh',
        label: t('common.retry'),
        isLoading: report.isSaving,
        onPress: report.retryPhotos,
      }}
      cancelLabel={t('issues.unsavedPhotos.skip', { count })}
      onClose={report.skipPhotos}
    />
  );
}
