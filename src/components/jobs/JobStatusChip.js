import { formatJobStatus } from '../../domain/jobText';
import { Badge } from '../ui';

const TONE_BY_STATUS = { assigned: 'warning', delivered: 'success', cancelled: 'neutral' };

export default function JobStatusChip({ status, isManuallyDelivered, tone }) {
  const statusTone = TONE_BY_STATUS[isManuallyDelivered ? 'delivered' : status];
  return <Badge tone={tone ?? statusTone} label={formatJobStatus({ status, isManuallyDelivered })} />;
}
