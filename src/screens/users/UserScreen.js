import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentsCard from '../../components/documents/DocumentsCard';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StaleDataNotice from '../../components/StaleDataNotice';
import { Button, Notice } from '../../components/ui';
import UserDetails from '../../components/users/UserDetails';
import { canManageUser } from '../../domain/users';
import { useDocumentList } from '../../hooks/useDocuments';
import { useCurrentUser } from '../../hooks/useSession';
import { formatDate } from '../../utils/dates';
import DeactivateSheet from './DeactivateSheet';
import DriverJobsCard from './DriverJobsCard';
import ReactivateButton from './ReactivateButton';
import SignInCodeRow from './SignInCodeRow';
import UserLoader from './UserLoader';
import UserSummary from './UserSummary';

function DriverDocumentsCard({ driver: { id, name } }) {
  const { t } = useTranslation();
  const list = useDocumentList({ scope: 'driver', driverId: id });
  return (
    <DocumentsCard list={list} scope="driver" owner={{ id, name }} emptyText={t('documents.noneForDriver')} />
  );
}

function UserOverview({ user, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const canManage = canManageUser(currentUser, user);
  const isCurrentUser = user.id === currentUser.id;

  const editButton = canManage && (
    <Button
      variant="secondary"
      size="pill"
      icon="create-outline"
      label={t('users.edit.action')}
      onPress={() => navigation.navigate('EditUser', { userId: user.id })}
    />
  );

  return (
    <Screen
      header={<NavigationBar title={t(`roles.${user.role}`)} actions={editButton} />}
      footer={canManage && !user.active && <ReactivateButton user={user} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <UserSummary user={user} canContact={!isCurrentUser} />
        {user.deletionScheduledAt && (
          <Notice
            tone="error"
            icon="trash-outline"
            text={t('users.detail.deletionNotice', { date: formatDate(user.deletionScheduledAt) })}
          />
        )}
        <UserDetails user={user} />
        {user.role === 'driver' && (
          <>
            {user.active && <SignInCodeRow driver={user} />}
            <DriverJobsCard driver={user} />
            <DriverDocumentsCard driver={user} />
          </>
        )}
        {canManage && user.active && !isCurrentUser && (
          <Button
            variant="dangerSecondary"
            size="medium"
            icon="person-remove-outline"
            label={t('users.deactivate.action')}
            onPress={() => setIsDeactivating(true)}
          />
        )}
        {!user.active && currentUser.role === 'admin' && (
          <Button
            variant="secondary"
            size="medium"
            icon="swap-horizontal"
            label={t('users.invite.elsewhere')}
            onPress={() =>
              navigation.navigate('Invite', { role: user.role, name: user.name, phone: user.phone })
            }
          />
        )}
      </ScrollBody>
      {isDeactivating && <DeactivateSheet user={user} onClose={() => setIsDeactivating(false)} />}
    </Screen>
  );
}

/** Params: `userId`. */
export default function UserScreen({ route }) {
  return (
    <UserLoader userId={route.params.userId}>
      {(user, query) => <UserOverview user={user} query={query} />}
    </UserLoader>
  );
}
