import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { formatRoleAndTransporter } from '../../domain/users';
import { useCurrentUser } from '../../hooks/useSession';
import { useUsers } from '../../hooks/useUsers';

/** Leads to the user whose phone made the API refuse `invitation`, when the current user can see them. */
export default function PhoneHolderNotice({ invitation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const transporterId = invitation.transporterId ?? currentUser.transporterId;
  const users = (useUsers({ query: invitation.phone }).items ?? []).filter(
    ({ phone }) => phone === invitation.phone,
  );
  const holder =
    users.find((user) => user.active) ??
    users.find((user) => user.role === invitation.role && user.transporterId === transporterId);
  if (!holder) return null;

  return (
    <Notice
      tone="info"
      text={t(holder.active ? 'users.invite.activeHolder' : 'users.invite.deactivatedHolder', {
        name: holder.name,
        details: formatRoleAndTransporter(holder),
      })}
      action={{
        label: t(holder.active ? 'common.view' : 'users.reactivate.action'),
        onPress: () => navigation.push('User', { userId: holder.id }),
      }}
    />
  );
}
