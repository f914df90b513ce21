import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const APPEARANCES = {
  queued: { tone: 'neutral', icon: 'time-outline' },
  uploading: { tone: 'info', icon: 'arrow-up' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  done: { tone: 'success', icon: 'checkmark' },
};

export default function UploadStateBadge({ uploadState }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[uploadState]} label={t(`queue.state.${uploadState}`)} />;
}
