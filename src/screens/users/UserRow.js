import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ItemRow } from '../../components/ui';
import UserStatusBadge from '../../components/users/UserStatusBadge';
import { getUserStatus } from '../../domain/users';
import { useCurrentUser } from '../../hooks/useSession';
import { formatPhone } from '../../utils/phoneNumbers';

export default function UserRow({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const status = getUserStatus(user);
  const hasOtherTransporter = user.transporterId !== currentUser.transporterId;

  return (
    <ItemRow
      leading={<Avatar name={user.name} tone={user.active ? 'info' : 'neutral'} />}
      title={user.id === currentUser.id ? t('users.you', { name: user.name }) : user.name}
      subtitle={hasOtherTransporter ? user.transporterName : formatPhone(user.phone)}
      trailing={status && <UserStatusBadge status={status} />}
      onPress={() => navigation.navigate('User', { userId: user.id })}
    />
  );
}
