import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, RowGroup, Sheet, ValueRow } from '../../components/ui';
import { canManageUser, formatRoleAndTransporter } from '../../domain/users';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useRevokeInvitation } from '../../hooks/useUsers';
import { formatDay } from '../../utils/dates';
import { formatPhone } from '../../utils/phoneNumbers';
import { useInvitationSms } from './useInvitationSms';

function InvitationDetails({ invitation, onRevoke }) {
  const { t } = useTranslation();
  const composeInvitationSms = useInvitationSms();
  const canRevoke = canManageUser(useCurrentUser(), invitation);

  return (
    <>
      <RowGroup>
        <ValueRow label={t('users.phone')} value={formatPhone(invitation.phone)} />
        <ValueRow
          label={t('users.group.invited')}
          value={formatDay(invitation.createdAt)}
          valueVariant="bodyStrong"
        />
      </RowGroup>
      <Button
        icon="chatbubble-outline"
        label={t('users.invitation.tell')}
        onPress={() => composeInvitationSms(invitation)}
      />
      {canRevoke && (
        <Button variant="dangerLink" size="medium" label={t('users.invitation.revoke')} onPress={onRevoke} />
      )}
    </>
  );
}

function RevokeConfirmation({ invitation, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: revokeInvitation, isPending, error } = useRevokeInvitation();

  function handleRevoked() {
    showSuccess(t('users.invitation.revoked'));
    onClose();
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        icon="close-circle"
        label={t('users.invitation.revoke')}
        isLoading={isPending}
        onPress={() => revokeInvitation(invitation.id, { onSuccess: handleRevoked })}
      />
      <Button variant="quiet" size="medium" label={t('users.invitation.keep')} onPress={onClose} />
    </>
  );
}

export default function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation();
  const [isRevoking, setIsRevoking] = useState(false);

  if (isRevoking) {
    return (
      <Sheet
        title={t('users.invitation.revokeTitle')}
        message={t('users.invitation.revokeMessage', { name: invitation.name })}
        onClose={onClose}
      >
        <RevokeConfirmation invitation={invitation} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={invitation.name} message={formatRoleAndTransporter(invitation)} onClose={onClose}>
      <InvitationDetails invitation={invitation} onRevoke={() => setIsRevoking(true)} />
    </Sheet>
  );
}
