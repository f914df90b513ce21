import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const TONE_BY_STATUS = { assigned: 'warning', delivered: 'success', cancelled: 'neutral' };

export default function JobStatusChip({ status, tone = TONE_BY_STATUS[status] }) {
  const { t } = useTranslation();
  return <Badge tone={tone} label={t(`jobs.status.${status}`)} />;
}
