import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../ui';
import JobStatusChip from './JobStatusChip';

export default function JobCardHeader({ job, isOnFill = false }) {
  const { t } = useTranslation();
  const count = job.unreadMessageCount;

  return (
    <Row canWrap>
      <Text variant="mono" color={isOnFill ? 'onFillMuted' : 'textMuted'} style={{ flexGrow: 1 }}>
        {job.ref}
      </Text>
      {count > 0 && (
        <Badge
          role="img"
          aria-label={t('chat.unreadCount', { count })}
          tone={isOnFill ? 'inverse' : 'primary'}
          icon="chatbubble"
          label={count}
        />
      )}
      <JobStatusChip
        status={job.status}
        isManuallyDelivered={job.isManuallyDelivered}
        tone={isOnFill ? 'shaded' : undefined}
      />
    </Row>
  );
}
