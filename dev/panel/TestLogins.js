import { useMutation, useQuery } from '@tanstack/react-query';
import { formatPhone } from '../../src/utils/phoneNumbers';
import { fetchFromTools } from '../toolsApi';

/** The real sign-in flow, with the code read from the SMS stand-in. */
async function signInWithInbox({ api, session }, phone) {
  await session.endSession();
  await api.auth.requestCode({ phone });
  const { text } = (await fetchFromTools('/sms')).findLast((message) => message.to === phone);
  await session.beginSession(await api.auth.verifyCode({ phone, code: text.match(/\d{6}/)[0] }));
}

export default function TestLogins({ runtime }) {
  const { data: logins } = useQuery({
    queryKey: ['logins'],
    queryFn: () => fetchFromTools('/test-logins'),
    retry: true,
    retryDelay: 1000,
  });
  const {
    mutate: signIn,
    isPending,
    error,
  } = useMutation({ mutationFn: (phone) => signInWithInbox(runtime, phone) });

  return (
    <section>
      <h2>Sign in as</h2>
      {!logins && <p>Waiting for the development server…</p>}
      {logins?.map(({ role, name, phone }) => (
        <button key={phone} disabled={isPending} onClick={() => signIn(phone)}>
          <strong>
            {name}, {role}
          </strong>
          {formatPhone(phone)}
        </button>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
