import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, RowGroup, Sheet, ValueRow } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useRevokeInvitation } from '../../hooks/usePeople';
import { useCurrentUser } from '../../hooks/useSession';
import { formatDay } from '../../utils/dates';
import { canManagePerson, formatRoleAndCompany } from '../../utils/people';
import { formatPhone } from '../../utils/phoneNumbers';
import { useInvitationSms } from './useInvitationSms';

function InvitationDetails({ invitation, onRevoke }) {
  const { t } = useTranslation();
  const composeInvitationSms = useInvitationSms();
  const canRevoke = canManagePerson(useCurrentUser(), invitation);

  return (
    <>
      <RowGroup>
        <ValueRow label={t('people.phone')} value={formatPhone(invitation.phone)} />
        <ValueRow
          label={t('people.group.invited')}
          value={formatDay(invitation.createdAt)}
          valueVariant="bodyStrong"
        />
      </RowGroup>
      <Button
        icon="chatbubble-outline"
        label={t('people.invitation.tell')}
        onPress={() => composeInvitationSms(invitation)}
      />
      {canRevoke && (
        <Button variant="dangerLink" size="medium" label={t('people.invitation.revoke')} onPress={onRevoke} />
      )}
    </>
  );
}

function RevokeConfirmation({ invitation, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: revokeInvitation, isPending, error } = useRevokeInvitation();

  function handleRevoked() {
    showSuccess(t('people.invitation.revoked'));
    onClose();
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        icon="close-circle"
        label={t('people.invitation.revoke')}
        isLoading={isPending}
        onPress={() => revokeInvitation(invitation.id, { onSuccess: handleRevoked })}
      />
      <Button variant="quiet" size="medium" label={t('people.invitation.keep')} onPress={onClose} />
    </>
  );
}

export default function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation();
  const [isRevoking, setIsRevoking] = useState(false);

  if (isRevoking) {
    return (
      <Sheet
        title={t('people.invitation.revokeTitle')}
        message={t('people.invitation.revokeMessage', { name: invitation.name })}
        onClose={onClose}
      >
        <RevokeConfirmation invitation={invitation} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={invitation.name} message={formatRoleAndCompany(invitation)} onClose={onClose}>
      <InvitationDetails invitation={invitation} onRevoke={() => setIsRevoking(true)} />
    </Sheet>
  );
}
