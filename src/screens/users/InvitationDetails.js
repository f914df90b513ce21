import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, RowGroup, ValueRow } from '../../components/ui';
import { canManageUser, formatLastCode } from '../../domain/users';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useSheetLock } from '../../hooks/useSheetLock';
import { formatDate, formatDay, formatDayAndTime } from '../../utils/dates';
import { formatPhone } from '../../utils/phoneNumbers';
import { useRenewInvitation, useSendInvitationSms } from './useAccountActions';
import { useInvitationSms } from './useInvitationSms';

function InvitationActions({ invitation, onChange, onGiveCode }) {
  const { t } = useTranslation();
  const { signalSuccess } = useFeedback();
  const renewal = useRenewInvitation(invitation.id);
  const sms = useSendInvitationSms(invitation.id);
  useSheetLock(renewal.isPending || sms.isPending);

  function showChange(changedInvitation) {
    signalSuccess();
    onChange(changedInvitation);
  }

  if (invitation.isExpired) {
    return (
      <>
        <Notice tone="warning" text={t('users.invitation.expiredNotice')} />
        <ErrorNotice error={renewal.error} />
        <Button
          icon="refresh"
          label={t('users.invitation.renew')}
          isLoading={renewal.isPending}
          onPress={() => renewal.mutate(undefined, { onSuccess: showChange })}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={sms.error} />
      <Button
        icon="paper-plane"
        label={t('users.invitation.sendSms')}
        isLoading={sms.isPending}
        isDisabled={sms.isSuccess}
        onPress={() => sms.mutate(undefined, { onSuccess: showChange })}
      />
      {invitation.role === 'driver' && (
        <Button
          variant="secondary"
          size="medium"
          icon="key-outline"
          label={t('users.code.action')}
          onPress={onGiveCode}
        />
      )}
    </>
  );
}

/** The first step of InvitationSheet. `onChange` receives the invitation after a renewal or an SMS. */
export default function InvitationDetails({ invitation, onChange, onGiveCode, onRevoke }) {
  const { t } = useTranslation();
  const composeInvitationSms = useInvitationSms();
  const canManage = canManageUser(useCurrentUser(), invitation);
  const { phone, createdAt, expiresAt, smsSentAt, lastCodeIssuedAt, isExpired } = invitation;

  return (
    <>
      <RowGroup>
        <ValueRow label={t('users.phone')} value={formatPhone(phone)} />
        <ValueRow label={t('users.group.invited')} value={formatDay(createdAt)} valueVariant="bodyStrong" />
        {expiresAt && (
          <ValueRow
            label={t(isExpired ? 'users.status.expired' : 'users.invitation.expires')}
            value={formatDate(expiresAt)}
            valueVariant="bodyStrong"
          />
        )}
        {smsSentAt && (
          <ValueRow
            label={t('users.invitation.texted')}
            value={formatDayAndTime(smsSentAt)}
            valueVariant="bodyStrong"
          />
        )}
      </RowGroup>
      {lastCodeIssuedAt && <Notice icon="key-outline" text={formatLastCode(invitation)} />}
      {canManage && <InvitationActions invitation={invitation} onChange={onChange} onGiveCode={onGiveCode} />}
      {!isExpired && (
        <Button
          variant="secondary"
          size="medium"
          icon="chatbubble-outline"
          label={t('users.invitation.tell')}
          onPress={() => composeInvitationSms(invitation)}
        />
      )}
      {canManage && (
        <Button variant="dangerLink" size="medium" label={t('users.invitation.revoke')} onPress={onRevoke} />
      )}
    </>
  );
}
