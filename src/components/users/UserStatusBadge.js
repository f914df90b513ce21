import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const STATUS_TONES = {
  pending: 'warning',
  expired: 'error',
  deleting: 'error',
  deactivated: 'neutral',
  onJob: 'info',
  assigned: 'info',
  free: 'success',
};

export default function UserStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`users.status.${status}`)} />;
}
