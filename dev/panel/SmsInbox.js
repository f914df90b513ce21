import { useQuery } from '@tanstack/react-query';
import { formatTime } from '../../src/utils/dates';
import { formatPhone } from '../../src/utils/phoneNumbers';
import { fetchFromTools } from '../toolsApi';

const SHOWN_MESSAGE_COUNT = 3;

export default function SmsInbox() {
  const { data: messages = [] } = useQuery({
    queryKey: ['sms'],
    queryFn: () => fetchFromTools('/sms'),
    refetchInterval: 1000,
  });

  return (
    <section>
      <h2>Incoming SMS</h2>
      {messages.length === 0 && <p>Sign-in codes and alerts appear here.</p>}
      {messages
        .slice(-SHOWN_MESSAGE_COUNT)
        .reverse()
        .map(({ to, text, receivedAt }) => (
          <p key={to + receivedAt} className="message">
            <strong>
              {formatPhone(to)} · {formatTime(receivedAt)}
            </strong>
            {text}
          </p>
        ))}
    </section>
  );
}
