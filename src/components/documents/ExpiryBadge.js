import { useTranslation } from 'react-i18next';
import { getExpiryTone } from '../../domain/expiry';
import { Badge } from '../ui';

function getLabelKey(daysUntilExpiry) {
  if (daysUntilExpiry < 0) return 'documents.expiry.expired';
  return daysUntilExpiry === 0 ? 'documents.expiry.lastDay' : 'documents.expiry.days';
}

/** "Expired" or "21 days". It renders nothing outside the warning period. */
export default function ExpiryBadge({ daysUntilExpiry }) {
  const { t } = useTranslation();
  const tone = getExpiryTone(daysUntilExpiry);
  return tone && <Badge tone={tone} label={t(getLabelKey(daysUntilExpiry), { count: daysUntilExpiry })} />;
}
