import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmActions, Sheet } from '../../components/ui';
import { formatRoleAndTransporter } from '../../domain/users';
import { useFeedback } from '../../hooks/useFeedback';
import InvitationDetails from './InvitationDetails';
import SignInCodePanel from './SignInCodePanel';
import { useIssueInvitationCode, useRevokeInvitation } from './useAccountActions';

function RevokeConfirmation({ invitation, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: revokeInvitation, isPending, error } = useRevokeInvitation();

  function handleRevoked() {
    showSuccess(t('users.invitation.revoked'));
    onClose();
  }

  return (
    <ConfirmActions
      confirmButton={{
        variant: 'danger',
        icon: 'close-circle',
        label: t('users.invitation.revoke'),
        isLoading: isPending,
        onPress: () => revokeInvitation(invitation.id, { onSuccess: handleRevoked }),
      }}
      cancelLabel={t('users.invitation.keep')}
      error={error}
      onCancel={onClose}
    />
  );
}

export default function InvitationSheet({ invitation: listedInvitation, onClose }) {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState(listedInvitation);
  const [step, setStep] = useState('details');
  const issuance = useIssueInvitationCode(invitation.id);

  if (step === 'code') {
    return (
      <Sheet title={t('users.code.title', { name: invitation.name })} onClose={onClose}>
        <SignInCodePanel phone={invitation.phone} issuance={issuance} onClose={onClose} />
      </Sheet>
    );
  }
  if (step === 'revoke') {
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
      <InvitationDetails
        invitation={invitation}
        onChange={setInvitation}
        onGiveCode={() => setStep('code')}
        onRevoke={() => setStep('revoke')}
      />
    </Sheet>
  );
}
