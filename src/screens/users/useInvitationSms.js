import { useTranslation } from 'react-i18next';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useCurrentUser } from '../../hooks/useSession';
import { formatPhone } from '../../utils/phoneNumbers';

/** An SMS from the inviter's own phone, which needs no gateway. */
export function useInvitationSms() {
  const { t } = useTranslation();
  const { composeSms } = useExternalApps();
  const inviterName = useCurrentUser().name;

  return function composeInvitationSms({ phone }) {
    composeSms(phone, t('users.invitation.sms', { inviterName, phone: formatPhone(phone) }));
  };
}
