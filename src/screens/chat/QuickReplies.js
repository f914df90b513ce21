import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipRow } from '../../components/ui';

const DRIVING_REPLIES = ['onMyWay', 'runningLate', 'restStop'];
const REPLIES_BY_STATUS = {
  accepted: ['onMyWay', 'runningLate'],
  en_route_to_load: DRIVING_REPLIES,
  at_loading: ['inQueue', 'loadingNow'],
  loaded: DRIVING_REPLIES,
  en_route_to_offload: DRIVING_REPLIES,
  at_offloading: ['inQueue', 'offloadingNow'],
};
const DOUBLE_TAP_INTERVAL_MS = 1500;

/** One-tap messages that suit the job's `status`. `onSelect` receives the text. */
export default function QuickReplies({ status, onSelect }) {
  const { t } = useTranslation();
  const [recentReply, setRecentReply] = useState(null);
  const replies = ['ok', ...(REPLIES_BY_STATUS[status] ?? []), 'callMe'].map((key) =>
    t(`chat.quickReplies.${key}`),
  );

  useEffect(() => {
    if (!recentReply) return undefined;
    const timeoutId = setTimeout(() => setRecentReply(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [recentReply]);

  function selectReply(reply) {
    setRecentReply(reply);
    onSelect(reply);
  }

  return (
    <ChipRow role="group" label={t('chat.quickReplies.label')}>
      {replies.map((reply) => (
        <Button
          key={reply}
          variant="secondary"
          size="pill"
          label={reply}
          isDisabled={reply === recentReply}
          onPress={() => selectReply(reply)}
        />
      ))}
    </ChipRow>
  );
}
