import { useTranslation } from 'react-i18next';
import { SegmentTabs } from '../../../components/ui';
import { JOB_SEGMENTS } from '../../../domain/jobs';

export default function JobSegmentTabs({ segment, assignedCount, inProgressCount, onChange }) {
  const { t } = useTranslation();
  const counts = { assigned: assignedCount, in_progress: inProgressCount };
  const tabs = JOB_SEGMENTS.map((value) => ({
    value,
    label: t(`jobs.segment.${value}`),
    count: counts[value],
  }));
  return <SegmentTabs tabs={tabs} value={segment} onChange={onChange} />;
}
